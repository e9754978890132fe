import { useCardContentWidth } from '../../ui/useContentWidth';
import { useTheme } from '../../ui/useTheme';

/** The card width, at text scale 1, that side-by-side content on Today needs. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Returns true when the width and text size leave no room for side-by-side content. */
export function useIsDayStacked(): boolean {
  const { textScale } = useTheme();
  return useCardContentWidth() < MIN_SIDE_BY_SIDE_WIDTH * Math.max(textScale, 1);
}
