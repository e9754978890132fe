import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHECKBOX_GAP, OfferingCheckbox } from './OfferingCheckbox';
import { Text } from './Text';
import { useCardContentWidth } from './useContentWidth';
import { useOfferingCheck } from '../store/offeringChecks';
import type { OfferingItem } from '../store/offeringItems';
import { getFittingFontSize } from '../theme/typography';

const BOX_SIZE = 30;
/** A custom name can be one long word, which then breaks instead of shrinking further. */
const MIN_NAME_FONT_SIZE = 18;

export function OfferingChecklistRow({ item }: { item: OfferingItem }): ReactNode {
  const { isChecked, toggleCheck } = useOfferingCheck(item);
  const textWidth = useCardContentWidth() - BOX_SIZE - CHECKBOX_GAP;
  return (
    <OfferingCheckbox
      item={item}
      isChecked={isChecked}
      onToggle={toggleCheck}
      boxSize={BOX_SIZE}
      renderDetail={(text) => <Text color="textSecondary">{text}</Text>}
      style={styles.row}
    >
      <Text
        isBold
        color={isChecked ? 'textSecondary' : 'text'}
        maxFontSize={Math.max(getFittingFontSize(item.name, textWidth), MIN_NAME_FONT_SIZE)}
        style={isChecked && styles.checkedName}
      >
        {item.name}
      </Text>
    </OfferingCheckbox>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  checkedName: { textDecorationLine: 'line-through' },
});
