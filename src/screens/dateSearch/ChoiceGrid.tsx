import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../../i18n/strings/common';
import { RADIUS } from '../../theme/metrics';
import { getFittingFontSize, getFontSize } from '../../theme/typography';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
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

const GAP = 8;
const CELL_PADDING = 4;
const COLUMN_COUNTS = [4, 3, 2];

/** Equal cells that fill a Card, in as many columns as their longest word allows. */
export function ChoiceGrid({ choices }: { choices: readonly Choice[] }): ReactNode {
  const { joinPhrases } = useStrings(commonStrings);
  const { colors, borderWidth, textScale } = useTheme();
  const { tintStyle } = useTone('ink');
  const titleVariant = useLanguage() === 'en' ? 'caption' : 'body';
  const gridWidth = useCardContentWidth();

  function getCellWidth(columnCount: number): number {
    return Math.floor((gridWidth - GAP * (columnCount - 1)) / columnCount);
  }

  function doTitlesFit(columnCount: number): boolean {
    const textWidth = getCellWidth(columnCount) - 2 * (CELL_PADDING + borderWidth);
    const fontSize = getFontSize(titleVariant, textScale);
    return choices.every(({ title }) => getFittingFontSize(title, textWidth) >= fontSize);
  }

  const width = getCellWidth(
    COLUMN_COUNTS.find((count) => count <= choices.length && doTitlesFit(count)) ?? 1,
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
            { width },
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
