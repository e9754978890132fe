import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { formatTableItem } from './formatTableItem';
import { TABLE_ITEM_SHAPES } from './tableItemShapes';
import type { TableItem } from '../../content/guide';
import { Text } from '../../ui/Text';
import { useLanguage } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface TableItemCellProps {
  item: TableItem;
  width: number;
  maxFontSize: number;
}

const DRAWING_SIZE = 52;

/** One item on the red table: its drawing above its label and count. */
export function TableItemCell({ item, width, maxFontSize }: TableItemCellProps): ReactNode {
  const { primary, secondary, onPrimary } = useTheme().colors;
  const language = useLanguage();
  const { line, cream, gold, cut } = TABLE_ITEM_SHAPES[item.kind];
  return (
    <View style={[styles.cell, { width }]}>
      <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox="0 0 48 48">
        <G fill="none" stroke={primary} strokeLinecap="round" strokeLinejoin="round">
          {line && <Path d={line} stroke={secondary} strokeWidth={1.8} />}
          {cream && <Path d={cream} fill={onPrimary} />}
          {gold && <Path d={gold} fill={secondary} />}
          {cut && <Path d={cut} strokeWidth={1.5} />}
        </G>
      </Svg>
      <Text variant="label" color="onPrimary" isCentered maxFontSize={maxFontSize}>
        {formatTableItem(item, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 2, paddingHorizontal: 2 } });
