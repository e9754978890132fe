import type { Language } from '../../domain/language';
import { estimateEmWidth } from '../../theme/textWidth';
import { getFontSize } from '../../theme/typography';

export const CHIP_GAP = 6;

/** Horizontal room for a chip's border and padding. */
const CHIP_INSET = 6;
const MAX_ENGLISH_WORD_EM_WIDTH = 7.5;

/** Returns how many chips fit in `width`: a four-character gloss, or the longest English word. */
export function countChipColumns(width: number, textScale: number, language: Language): number {
  const minChipWidth =
    language === 'en'
      ? getFontSize('caption', textScale) * MAX_ENGLISH_WORD_EM_WIDTH + CHIP_INSET
      : getFontSize('small', textScale) * 4 + CHIP_INSET;
  return Math.max(1, Math.floor((width + CHIP_GAP) / (minChipWidth + CHIP_GAP)));
}

export function getChipWidth(width: number, columnCount: number, columnSpan: number): number {
  return Math.floor(((width + CHIP_GAP) / columnCount) * columnSpan - CHIP_GAP);
}

/** Returns 2 for a Chinese label that is wider than one column, because it must not wrap. */
export function getChipColumnSpan(
  label: string,
  columnWidth: number,
  textScale: number,
  language: Language,
): number {
  if (language === 'en') return 1;
  return estimateEmWidth(label) * getFontSize('body', textScale) + CHIP_INSET > columnWidth ? 2 : 1;
}

/**
 * Returns how many of the chips with `columnSpans` to show in `rowCount` rows. When not all fit,
 * the last column is left for the chip that shows the rest.
 */
export function countVisibleChips(
  columnSpans: number[],
  columnCount: number,
  rowCount: number,
): number {
  let usedCellCount = 0;
  const endCellCounts = columnSpans.map((span) => {
    const freeColumnCount = columnCount - (usedCellCount % columnCount);
    usedCellCount += span > freeColumnCount ? freeColumnCount + span : span;
    return usedCellCount;
  });
  const cellCount = columnCount * rowCount;
  if (usedCellCount <= cellCount) return columnSpans.length;
  return Math.max(1, endCellCounts.filter((endCellCount) => endCellCount < cellCount).length);
}
