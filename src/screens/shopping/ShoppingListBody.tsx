import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RiteHeading } from './RiteHeading';
import type { Rite } from './rites';
import { ShoppingRow } from './ShoppingRow';
import type { ShoppingList } from './useShoppingList';
import type { OfferingItem } from '../../store/offeringItems';
import { getOfferingKey } from '../../store/offerings';
import { SECTION_GAP } from '../../theme/metrics';
import { StorageBanner } from '../../ui/StorageBanner';
import { useContentWidth } from '../../ui/useContentWidth';
import { useScrollingHeader } from '../../ui/useScrollingHeader';
import { useScrollReset } from '../../ui/useScrollReset';

interface ShoppingListBodyProps {
  list: ShoppingList;
  /** Scrolls above the first row. */
  header: ReactNode;
  /** Scrolls below the last row. */
  footer: ReactNode;
}

type Row = { item: OfferingItem } | { rite: Rite; isEmpty: boolean };

/** Covers a phone's screen twice. */
const INITIAL_ROW_COUNT = 20;

function listRows({ sections, items }: ShoppingList): Row[] {
  if (sections.length === 0) return items.map((item) => ({ item }));
  return sections.flatMap((rite) => {
    const riteItems = items.filter(({ guideId }) => guideId === rite.guideId);
    return [{ rite, isEmpty: riteItems.length === 0 }, ...riteItems.map((item) => ({ item }))];
  });
}

function getRowKey(row: Row): string {
  return 'item' in row ? getOfferingKey(row.item) : row.rite.guideId;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  return (
    <View style={styles.row}>
      {'item' in row ? (
        <ShoppingRow item={row.item} />
      ) : (
        <RiteHeading {...row.rite} isEmpty={row.isEmpty} />
      )}
    </View>
  );
}

/** The virtualised list. Unlike in ListBody, each row is its own card and headings are large. */
export function ShoppingListBody({ list, header, footer }: ShoppingListBodyProps): ReactNode {
  const width = useContentWidth();
  const screenHeader = useScrollingHeader();
  const listRef = useScrollReset<FlatList<Row>>(undefined, (flatList) =>
    flatList.scrollToOffset({ offset: 0, animated: false }),
  );
  return (
    <FlatList
      ref={listRef}
      data={listRows(list)}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={
        <View style={styles.header}>
          {screenHeader}
          <StorageBanner />
          {header}
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={[styles.content, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', paddingBottom: SECTION_GAP },
  header: { gap: SECTION_GAP },
  row: { paddingTop: 8 },
  footer: { gap: SECTION_GAP, paddingTop: SECTION_GAP },
});
