import { useCardContentWidth } from './useContentWidth';
import { useTheme } from './useTheme';

/** At text scale 1. A card on a 320-point phone is just wider. */
const MIN_SIDE_BY_SIDE_WIDTH = 250;

/** Returns true when a card is too narrow, at this text size, for a row's parts side by side. */
export function useIsRowStacked(): boolean {
  const { textScale } = useTheme();
  return useCardContentWidth() < MIN_SIDE_BY_SIDE_WIDTH * textScale;
}
