import Check from 'lucide-react-native/icons/check';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { commonStrings } from '../i18n/strings/common';
import { offeringStrings } from '../i18n/strings/offerings';
import type { OfferingItem } from '../store/offeringItems';

interface OfferingCheckboxProps extends PropsWithChildren {
  item: OfferingItem;
  isChecked: boolean;
  onToggle: () => void;
  boxSize: number;
  renderDetail: (text: string) => ReactNode;
  style: StyleProp<ViewStyle>;
}

export const CHECKBOX_GAP = 12;

/** A row that is one checkbox: the tick box, the name (`children`), the papers and the quantity. */
export function OfferingCheckbox(props: OfferingCheckboxProps): ReactNode {
  const { item, isChecked, onToggle, boxSize, renderDetail, style, children } = props;
  const { name, quantity, paperNames } = item;
  const { colors } = useTheme();
  const { joinItems, joinPhrases } = useStrings(commonStrings);
  const { paperSeparator } = useStrings(offeringStrings);
  const phrases = [name, quantity, paperNames && joinItems(paperNames)].filter(
    (text) => text !== undefined,
  );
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
      <View style={styles.texts}>
        <View style={paperNames ? styles.nameAbovePapers : styles.name}>{children}</View>
        {/* One text for each paper, so that a line never breaks inside a Chinese name. */}
        {paperNames && (
          <View style={styles.papers}>
            {paperNames.map((paperName, index) => (
              <Fragment key={paperName}>
                {renderDetail(
                  index < paperNames.length - 1 ? paperName + paperSeparator : paperName,
                )}
              </Fragment>
            ))}
          </View>
        )}
        {quantity !== undefined && renderDetail(quantity)}
      </View>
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
  name: { maxWidth: '100%' },
  nameAbovePapers: { width: '100%' },
  papers: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
