import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../i18n/strings/common';
import { RADIUS } from '../../theme/metrics';
import { getFittingFontSize, getFontSize, type TextVariant } from '../../theme/typography';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';
import { useTone } from '../../ui/useTone';

export interface Choice {
  title: string;
  detail?: string;
  role: 'radio' | 'checkbox' | 'button';
  isChecked?: boolean;
  onPress: () => void;
}

interface ChoiceGridProps {
  choices: readonly Choice[];
  width: number;
  /** The titles' variant in Chinese. English titles are longer, and always use `caption`. */
  chineseVariant?: TextVariant;
}

const GAP = 8;
const CELL_PADDING = 4;
const COLUMN_COUNTS = [4, 3, 2];

/** Full rows of equal cells, in as many columns as their longest word allows. */
export function ChoiceGrid({
  choices,
  width,
  chineseVariant = 'body',
}: ChoiceGridProps): ReactNode {
  const { joinPhrases } = useStrings(commonStrings);
  const { colors, borderWidth, textScale } = useTheme();
  const { tintStyle } = useTone('ink');
  const titleVariant = useLanguage() === 'en' ? 'caption' : chineseVariant;

  function getCellWidth(columnCount: number): number {
    return Math.floor((width - GAP * (columnCount - 1)) / columnCount);
  }

  function doTitlesFit(columnCount: number): boolean {
    const textWidth = getCellWidth(columnCount) - 2 * (CELL_PADDING + borderWidth);
    const fontSize = getFontSize(titleVariant, textScale);
    return choices.every(({ title }) => getFittingFontSize(title, textWidth) >= fontSize);
  }

  const cellWidth = getCellWidth(
    COLUMN_COUNTS.find((count) => choices.length % count === 0 && doTitlesFit(count)) ?? 1,
  );
  const outlinedStyle = { borderColor: colors.border, borderWidth };
  return (
    <View style={styles.grid}>
      {choices.map(({ title, detail, role, isChecked, onPress }) => (
        <Pressable
          key={title}
          role={role}
          label={detail === undefined ? title : joinPhrases([title, detail])}
          aria-checked={isChecked}
          onPress={onPress}
          style={[
            styles.cell,
            role === 'button' ? outlinedStyle : tintStyle,
            isChecked && { backgroundColor: colors.accent, borderColor: colors.accent },
            { width: cellWidth },
          ]}
        >
          <Text variant={titleVariant} color={isChecked ? 'onAccent' : 'text'} isBold isCentered>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="small" color={isChecked ? 'onAccent' : 'textSecondary'} isCentered>
              {detail}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { alignItems: 'center', padding: CELL_PADDING, borderRadius: RADIUS.chip },
});
