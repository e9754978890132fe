import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="sectionTitle" role="heading" style={{ marginTop: 8, marginBottom: -4 }}>
      {text}
    </Text>
  );
}
