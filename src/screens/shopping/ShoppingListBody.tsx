import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RiteHeading } from './RiteHeading';
import type { Rite } from './rites';
import { ShoppingRow } from './ShoppingRow';
import type { ShoppingList } from './useShoppingList';
import type { OfferingItem } from '../../store/offeringItems';
import { getOfferingKey } from '../../store/offerings';
import { VirtualBody } from '../../ui/VirtualBody';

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

function renderRow(row: Row): ReactElement {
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

/** Unlike in ListBody, each row is its own card and headings are large. */
export function ShoppingListBody({ list, header, footer }: ShoppingListBodyProps): ReactNode {
  return (
    <VirtualBody
      rows={listRows(list)}
      getRowKey={getRowKey}
      renderRow={renderRow}
      initialRowCount={INITIAL_ROW_COUNT}
      header={header}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 8 } });
