import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { StorageBanner } from './StorageBanner';
import { useContentWidth } from './useContentWidth';
import { useScrollingHeader } from './useScrollingHeader';
import { useScrollReset } from './useScrollReset';
import { useTheme } from './useTheme';
import { CARD_PADDING, RADIUS, SECTION_GAP } from '../theme/metrics';

export interface ListSection<Item> {
  title: string;
  items: readonly Item[];
}

interface ListBodyProps<Item> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls above the first section. */
  header?: ReactNode;
  /** Replaces the sections when they have no items. */
  emptyState?: ReactNode;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

interface Row<Item> {
  item: Item;
  /** Set on the first row of a section. */
  sectionTitle: string | null;
  isLast: boolean;
}

/** FlatList's default of 21 re-renders hundreds of rows on each keystroke of a search. */
const WINDOW_SCREEN_COUNT = 5;

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Row<Item>[] {
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      sectionTitle: index === 0 ? title : null,
      isLast: index === items.length - 1,
    })),
  );
}

/** The virtualised content of a Screen. Each section looks like a titled ListCard. */
export function ListBody<Item>(props: ListBodyProps<Item>): ReactNode {
  const { sections, getItemKey, renderItem, header, emptyState, scrollResetKey } = props;
  const { colors, borderWidth } = useTheme();
  const width = useContentWidth();
  const screenHeader = useScrollingHeader();
  const listRef = useScrollReset<FlatList<Row<Item>>>(scrollResetKey, (list) =>
    list.scrollToOffset({ offset: 0, animated: false }),
  );

  function renderRow({ item, sectionTitle, isLast }: Row<Item>): ReactElement {
    const isFirst = sectionTitle !== null;
    return (
      <View style={[styles.row, isLast && styles.sectionEnd]}>
        {isFirst && <SectionTitle text={sectionTitle} />}
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface, borderColor: colors.border },
            { borderLeftWidth: borderWidth, borderRightWidth: borderWidth },
            isFirst && [styles.firstCell, { borderTopWidth: borderWidth }],
            isLast && [styles.lastCell, { borderBottomWidth: borderWidth }],
          ]}
        >
          {!isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={flattenSections(sections)}
      keyExtractor={(row) => getItemKey(row.item)}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={
        <View style={styles.header}>
          {screenHeader}
          <StorageBanner />
          {header}
        </View>
      }
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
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
  emptyState: { paddingTop: SECTION_GAP },
  row: { gap: SECTION_GAP },
  sectionEnd: { paddingBottom: SECTION_GAP },
  cell: { paddingHorizontal: CARD_PADDING },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
