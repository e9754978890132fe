// A widget cannot measure text, so the layouts choose their lines from these estimates.
import { estimateEmWidth } from '../../theme/textWidth';

export const MIN_FONT_SIZE = 18;

/** Below this ratio, Android clips the bottom of a line. */
const LINE_HEIGHT_RATIO = 4 / 3;

function estimateTextWidth(text: string, fontSize: number): number {
  return estimateEmWidth(text, 'system') * fontSize;
}

export function fitsWidth(text: string, width: number, fontSize = MIN_FONT_SIZE): boolean {
  return estimateTextWidth(text, fontSize) <= width;
}

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

/** Returns the largest font size whose line is at most `height` tall. */
export function getFontSizeForHeight(height: number): number {
  return Math.floor(height / LINE_HEIGHT_RATIO);
}

/** Returns the largest size in MIN_FONT_SIZE..`maxFontSize` at which all `lines` fit `width`. */
export function fitFontSize(lines: string[], width: number, maxFontSize: number): number {
  const fontSizes = lines.map((line) => Math.floor(width / estimateTextWidth(line, 1)));
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, ...fontSizes));
}

/** Returns the first of `alternatives` that fits `width` at `fontSize`, or else the last. */
export function selectFittingText(
  alternatives: string[],
  width: number,
  fontSize = MIN_FONT_SIZE,
): string {
  return (
    alternatives.find((text) => fitsWidth(text, width, fontSize)) ?? alternatives.slice(-1).join('')
  );
}

/** Joins `items` in order into lines that fit `width`. An item wider than that gets its own line. */
export function wrapItems(
  items: string[],
  separator: string,
  width: number,
  fontSize = MIN_FONT_SIZE,
): string[] {
  const lines: string[] = [];
  for (const item of items) {
    const joinedLine = [...lines.slice(-1), item].join(separator);
    if (lines.length > 0 && fitsWidth(joinedLine, width, fontSize)) {
      lines[lines.length - 1] = joinedLine;
    } else {
      lines.push(item);
    }
  }
  return lines;
}
