import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './useTheme';
import { CARD_PADDING, MAX_COLUMN_WIDTH, SCREEN_MARGIN } from '../theme/metrics';

/** Returns the width of the screen's content column. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right - 2 * SCREEN_MARGIN, MAX_COLUMN_WIDTH);
}

/** Returns the width inside the border and padding of a Card. */
export function useCardContentWidth(): number {
  const { borderWidth } = useTheme();
  return useContentWidth() - 2 * (CARD_PADDING + borderWidth);
}
