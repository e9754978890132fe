import type { ViewStyle } from 'react-native';

import { useTheme } from './useTheme';
import type { ColorName } from '../theme/colors';

/** `accent` marks what is auspicious or current, and `ink` everything else. */
export type Tone = 'accent' | 'ink';

interface ToneStyle {
  /** A tinted fill, or a border in high contrast. */
  tintStyle: ViewStyle;
  contentColor: ColorName;
}

export function useTone(tone: Tone): ToneStyle {
  const { colors, tintBorderWidth } = useTheme();
  const contentColor = tone === 'accent' ? 'accent' : 'text';
  return {
    tintStyle: {
      backgroundColor: tone === 'accent' ? colors.surfaceAccent : colors.surfaceMuted,
      borderColor: colors[contentColor],
      borderWidth: tintBorderWidth,
    },
    contentColor,
  };
}
