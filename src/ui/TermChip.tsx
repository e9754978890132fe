import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { useTone, type Tone } from './useTone';
import { commonStrings } from '../i18n/strings/common';
import { RADIUS } from '../theme/metrics';

interface TermChipProps {
  title: string;
  gloss: string;
  tone: Tone;
  onPress: () => void;
  /** Draws only a border, for a chip that is not an activity. */
  isOutlined?: boolean;
  /** Defaults to the title and the gloss. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function TermChip(props: TermChipProps): ReactNode {
  const { title, gloss, tone, onPress, isOutlined = false, label, style } = props;
  const { colors, borderWidth } = useTheme();
  const { tintStyle, contentColor } = useTone(tone);
  const { joinPhrases } = useStrings(commonStrings);
  const isEnglish = useLanguage() === 'en';
  return (
    <Pressable
      label={label ?? joinPhrases([title, gloss])}
      onPress={onPress}
      style={[
        styles.chip,
        isEnglish && styles.englishChip,
        isOutlined ? { borderColor: colors.border, borderWidth } : tintStyle,
        style,
      ]}
    >
      <Text variant={isEnglish ? 'caption' : 'body'} color={contentColor} isBold isCentered>
        {title}
      </Text>
      <Text variant="small" color="textSecondary" isCentered style={styles.gloss}>
        {gloss}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    paddingHorizontal: 1,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  englishChip: { paddingHorizontal: 4 },
  gloss: { marginTop: -2 },
});
