import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { StorageBanner } from './StorageBanner';
import { useContentWidth } from './useContentWidth';
import { useScrollingHeader } from './useScrollingHeader';
import { useScrollReset } from './useScrollReset';
import { SECTION_GAP } from '../theme/metrics';

interface VirtualBodyProps<Row> {
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The number of rows in the first render. Defaults to FlatList's 10. */
  initialRowCount?: number;
  /** Scrolls above the first row. */
  header?: ReactNode;
  /** Scrolls below the last row. */
  footer?: ReactNode;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** FlatList's default of 21 re-renders hundreds of rows on each keystroke of a search. */
const WINDOW_SCREEN_COUNT = 5;

/** The virtualised content of a Screen. */
export function VirtualBody<Row>(props: VirtualBodyProps<Row>): ReactNode {
  const { rows, getRowKey, renderRow, initialRowCount, header, footer, scrollResetKey } = props;
  const width = useContentWidth();
  const screenHeader = useScrollingHeader();
  const listRef = useScrollReset<FlatList<Row>>(scrollResetKey, (list) =>
    list.scrollToOffset({ offset: 0, animated: false }),
  );
  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={initialRowCount}
      ListHeaderComponent={
        <View style={styles.header}>
          {screenHeader}
          <StorageBanner />
          {header}
        </View>
      }
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      contentContainerStyle={[styles.content, { width }]}
      windowSize={WINDOW_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', paddingBottom: SECTION_GAP },
  header: { gap: SECTION_GAP },
  footer: { gap: SECTION_GAP, paddingTop: SECTION_GAP },
});
