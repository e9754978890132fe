import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { useTheme } from './useTheme';
import { VirtualBody } from './VirtualBody';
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

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Row<Item>[] {
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      sectionTitle: index === 0 ? title : null,
      isLast: index === items.length - 1,
    })),
  );
}

/** A VirtualBody in which each section looks like a titled ListCard. */
export function ListBody<Item>(props: ListBodyProps<Item>): ReactNode {
  const { sections, getItemKey, renderItem, header, emptyState, scrollResetKey } = props;
  const { colors, borderWidth } = useTheme();
  const rows = flattenSections(sections);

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
    <VirtualBody
      rows={rows}
      getRowKey={(row) => getItemKey(row.item)}
      renderRow={renderRow}
      header={header}
      footer={rows.length === 0 && emptyState}
      scrollResetKey={scrollResetKey}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SECTION_GAP },
  sectionEnd: { paddingBottom: SECTION_GAP },
  cell: { paddingHorizontal: CARD_PADDING },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
