import type { ComponentProps, ReactNode } from 'react';

import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { getFittingFontSize } from '../theme/typography';

interface CardTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'maxFontSize'> {
  text: string;
  /** The width that other content takes from the line. */
  indent?: number;
}

/** Text in a Card, limited to the size at which its longest word fits on a line. */
export function CardText({ text, indent = 0, ...textProps }: CardTextProps): ReactNode {
  const width = useCardContentWidth() - indent;
  return (
    <Text {...textProps} maxFontSize={getFittingFontSize(text, width)}>
      {text}
    </Text>
  );
}
