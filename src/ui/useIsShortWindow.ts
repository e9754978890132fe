import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** At text scale 1. */
const MIN_TALL_WINDOW_HEIGHT = 450;

/** Returns true when the window holds few lines, as in landscape or at a large text size. */
export function useIsShortWindow(): boolean {
  const { textScale } = useTheme();
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT * textScale;
}
