import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './useTheme';
import { CARD_PADDING, MAX_COLUMN_WIDTH, SCREEN_MARGIN } from '../theme/metrics';

/** Returns the width of the screen's content column, which clears the side insets when centred. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(insets.left, insets.right) + SCREEN_MARGIN;
  return Math.min(width - 2 * sideMargin, MAX_COLUMN_WIDTH);
}

/** Returns the width inside the border and padding of a Card. */
export function useCardContentWidth(): number {
  const { borderWidth } = useTheme();
  return useContentWidth() - 2 * (CARD_PADDING + borderWidth);
}
