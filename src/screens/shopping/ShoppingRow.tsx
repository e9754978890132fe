import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ShoppingText } from './ShoppingText';
import { useOfferingCheck } from '../../store/offeringChecks';
import type { OfferingItem } from '../../store/offeringItems';
import { RADIUS } from '../../theme/metrics';
import { CHECKBOX_GAP, OfferingCheckbox } from '../../ui/OfferingCheckbox';
import { useContentWidth } from '../../ui/useContentWidth';
import { useTheme } from '../../ui/useTheme';

const BOX_SIZE = 44;
const HORIZONTAL_PADDING = 14;

/** A tick changes only colours and line styles, so that no row moves. */
export function ShoppingRow({ item }: { item: OfferingItem }): ReactNode {
  const { colors, borderWidth } = useTheme();
  const { isChecked, toggleCheck } = useOfferingCheck(item);
  const textWidth =
    useContentWidth() - 2 * (HORIZONTAL_PADDING + borderWidth) - BOX_SIZE - CHECKBOX_GAP;
  const textColor = isChecked ? 'textSecondary' : 'text';
  return (
    <OfferingCheckbox
      item={item}
      isChecked={isChecked}
      onToggle={toggleCheck}
      boxSize={BOX_SIZE}
      renderDetail={(text) => (
        <ShoppingText text={text} availableWidth={textWidth} color={textColor} />
      )}
      style={[
        styles.row,
        { borderColor: colors.border, borderWidth },
        isChecked ? styles.checkedRow : { backgroundColor: colors.surface },
      ]}
    >
      <ShoppingText
        text={item.name}
        availableWidth={textWidth}
        color={textColor}
        isItemName
        style={isChecked && styles.checkedName}
      />
    </OfferingCheckbox>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 84,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  checkedRow: { borderStyle: 'dashed' },
  checkedName: { textDecorationLine: 'line-through' },
});
