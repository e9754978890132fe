import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { commonStrings } from '../i18n/strings/common';
import type { OfferingItem } from '../store/offeringItems';

interface OfferingCheckboxProps extends PropsWithChildren {
  item: OfferingItem;
  isChecked: boolean;
  onToggle: () => void;
  boxSize: number;
  style: StyleProp<ViewStyle>;
}

export const CHECKBOX_GAP = 12;

/** A row that is one checkbox: the tick box, then `children`, which display `item`. */
export function OfferingCheckbox(props: OfferingCheckboxProps): ReactNode {
  const { item, isChecked, onToggle, boxSize, style, children } = props;
  const { colors } = useTheme();
  const { joinPhrases } = useStrings(commonStrings);
  const phrases = [item.name, item.quantity, item.paperNames].filter((text) => text !== undefined);
  return (
    <Pressable
      role="checkbox"
      label={joinPhrases(phrases)}
      aria-checked={isChecked}
      onPress={onToggle}
      style={[styles.row, style]}
    >
      <View
        aria-hidden
        style={[
          styles.box,
          { width: boxSize, height: boxSize, borderRadius: boxSize * 0.28 },
          isChecked
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { borderColor: colors.textSecondary },
        ]}
      >
        {isChecked && <Check color={colors.onAccent} size={boxSize * 0.7} strokeWidth={3} />}
      </View>
      <View style={styles.texts}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CHECKBOX_GAP },
  box: { alignItems: 'center', justifyContent: 'center', borderWidth: 2.5 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
