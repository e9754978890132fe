import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatTableItem } from './formatTableItem';
import { TableItemCell } from './TableItemCell';
import type { OfferingTable, TableItem } from '../../content/guide';
import { preventLineBreak } from '../../i18n/preventLineBreak';
import { commonStrings } from '../../i18n/strings/common';
import { guideStrings } from '../../i18n/strings/guide';
import { speechStrings } from '../../i18n/strings/speech';
import { CARD_PADDING, RADIUS } from '../../theme/metrics';
import { getFittingFontSize } from '../../theme/typography';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Icon } from '../../ui/Icon';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

/** How far the table extends into the card's padding on each side. */
const TABLE_OVERHANG = CARD_PADDING / 2;
/** The table's padding and frame on each side. */
const TABLE_INSET = 7;
const MIN_COLUMN_COUNT = 3;
const ICON_INDENT = 32;
/** The apron and legs, in a box of 320 × 24 that stretches to the table's width. */
const TABLE_FRONT = 'M14 0h292v24h-12q0-15-16-15h-92q-12 0-26 7-14-7-26-7H42q-16 0-16 15H14z';

const MAX_LABEL_FONT_SIZE = 18;
const MIN_LEGIBLE_FONT_SIZE = 14;

/**
 * Draws an offering table as the worshipper sees it. The labels cannot grow beyond their cells,
 * so the text alternative is shown too at a large text size, and when a label is too small to read.
 */
export function TableDiagram({ table }: { table: OfferingTable }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const { joinItems } = useStrings(commonStrings);
  const { joinSentences } = useStrings(speechStrings);
  const { colors, isLargeText } = useTheme();
  const { title, facing, rows } = table;

  const tableWidth = useCardContentWidth() + 2 * TABLE_OVERHANG;
  const getCellWidth = (row: TableItem[]): number =>
    Math.floor((tableWidth - 2 * TABLE_INSET) / Math.max(row.length, MIN_COLUMN_COUNT));
  const getMaxFontSize = (row: TableItem[]): number =>
    Math.min(
      MAX_LABEL_FONT_SIZE,
      ...row.map(({ label }) =>
        getFittingFontSize(label[language], getCellWidth(row) - 4, 'system'),
      ),
    );

  function getRowName(rowIndex: number): string {
    if (rowIndex === 0) return strings.tableRows.far;
    return rowIndex === rows.length - 1
      ? strings.tableRows.near
      : strings.formatTableRow(rowIndex + 1);
  }

  function describeRow(items: string[], rowIndex: number): string {
    return strings.formatLabelledText(getRowName(rowIndex), joinItems(items));
  }

  const hasSmallLabel = rows.some((row) => getMaxFontSize(row) < MIN_LEGIBLE_FONT_SIZE);
  const itemTextRows = rows.map((row) => row.map((item) => formatTableItem(item, language)));
  const rowDescriptions = itemTextRows.map(describeRow);
  return (
    <Card style={styles.card}>
      {title && <CardText text={title[language]} variant="rowTitle" role="heading" isCentered />}
      <View
        accessible
        role="img"
        aria-label={joinSentences([facing[language], strings.tableOrder, ...rowDescriptions])}
        style={styles.diagram}
      >
        <View style={styles.caption}>
          <Icon source={ArrowUp} color="accent" />
          <CardText text={facing[language]} indent={ICON_INDENT} color="accent" isBold />
        </View>
        <View style={{ width: tableWidth }}>
          <View style={[styles.tabletop, { backgroundColor: colors.primary }]}>
            <View style={[styles.frame, { borderColor: colors.secondary }]} />
            {rows.map((row, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                {row.map((item, index) => (
                  <TableItemCell
                    key={index}
                    item={item}
                    width={getCellWidth(row)}
                    maxFontSize={getMaxFontSize(row)}
                  />
                ))}
              </View>
            ))}
          </View>
          <Svg width={tableWidth} height={24} viewBox="0 0 320 24" preserveAspectRatio="none">
            <Path d={TABLE_FRONT} fill={colors.primary} />
            <Path d="M14 0h292v3H14z" fill={colors.onSecondary} />
          </Svg>
        </View>
        <View style={styles.caption}>
          <Icon source={Footprints} color="textSecondary" />
          <CardText text={strings.standHere} indent={ICON_INDENT} color="textSecondary" isBold />
        </View>
      </View>
      {(isLargeText || hasSmallLabel) && (
        <View aria-hidden style={styles.card}>
          {itemTextRows.map((items, rowIndex) => (
            <CardText key={rowIndex} text={describeRow(items.map(preventLineBreak), rowIndex)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  diagram: { alignItems: 'center', gap: 4, marginHorizontal: -TABLE_OVERHANG },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  tabletop: { gap: 12, paddingVertical: 20, borderRadius: RADIUS.button },
  frame: {
    position: 'absolute',
    inset: 5,
    borderWidth: 1,
    borderRadius: RADIUS.button - 5,
    opacity: 0.6,
  },
  row: { flexDirection: 'row', justifyContent: 'center' },
});
