import type { ComponentRef, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from './Column';
import { StorageBanner } from './StorageBanner';
import { useScrollingHeader } from './useScrollingHeader';
import { useScrollReset } from './useScrollReset';
import { SECTION_GAP } from '../theme/metrics';

interface ScrollBodyProps extends PropsWithChildren {
  /** The content scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** The scrolling content of a Screen. */
export function ScrollBody({ scrollResetKey, children }: ScrollBodyProps): ReactNode {
  const screenHeader = useScrollingHeader();
  const scrollViewRef = useScrollReset<ComponentRef<typeof ScrollView>>(scrollResetKey, (view) =>
    view.scrollTo({ y: 0, animated: false }),
  );
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <Column style={styles.content}>
        {screenHeader}
        <StorageBanner />
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SECTION_GAP, paddingBottom: 24 },
});
