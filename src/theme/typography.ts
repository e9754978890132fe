import { estimateEmWidth, type FontName } from './textWidth';

export type TextSize = 'S' | 'M' | 'L';

export const SERIF_FONT_FAMILY = 'NotoSerifTC-Bold';

interface VariantStyle {
  /** At text scale 1. */
  fontSize: number;
  face: 'regular' | 'bold' | 'serif';
  /** The fraction of the text scale's change that applies. Defaults to 1. */
  growthRate?: number;
  /** Defaults to 1.5, below which Android clips Chinese glyphs. */
  lineHeightRatio?: number;
}

const TEXT_VARIANTS = {
  small: { fontSize: 14, face: 'regular' },
  caption: { fontSize: 15, face: 'regular' },
  label: { fontSize: 16, face: 'bold' },
  body: { fontSize: 18, face: 'regular' },
  rowTitle: { fontSize: 20, face: 'bold', growthRate: 0.8 },
  sectionTitle: { fontSize: 22, face: 'serif', growthRate: 0.8 },
  screenTitle: { fontSize: 30, face: 'serif', growthRate: 0.4 },
  display: { fontSize: 34, face: 'serif', growthRate: 0.4 },
  // Digits only, so the line can be tight.
  dayNumber: { fontSize: 84, face: 'serif', growthRate: 0.1, lineHeightRatio: 1.1 },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const TEXT_SIZE_SCALES: Record<TextSize, number> = { S: 0.9, M: 1, L: 1.35 };
const MAX_TEXT_SCALE = 2;

export function getTextScale(textSize: TextSize, systemFontScale: number): number {
  return Math.min(TEXT_SIZE_SCALES[textSize] * systemFontScale, MAX_TEXT_SCALE);
}

export function getFontSize(variant: TextVariant, textScale: number): number {
  const { fontSize, growthRate = 1 }: VariantStyle = TEXT_VARIANTS[variant];
  return Math.round(fontSize * (1 + (textScale - 1) * growthRate));
}

interface FontStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily?: string;
  fontWeight?: '400' | '700';
}

export function getFontStyle(
  variant: TextVariant,
  textScale: number,
  { isBold = false, maxFontSize = Infinity }: { isBold?: boolean; maxFontSize?: number } = {},
): FontStyle {
  const { face, lineHeightRatio = 1.5 }: VariantStyle = TEXT_VARIANTS[variant];
  const fontSize = Math.min(getFontSize(variant, textScale), Math.floor(maxFontSize));
  const lineHeight = Math.round(fontSize * lineHeightRatio);
  // The serif file is already bold; a bold weight would make Android synthesize it again.
  if (face === 'serif') {
    return { fontSize, lineHeight, fontFamily: SERIF_FONT_FAMILY, fontWeight: '400' };
  }
  return { fontSize, lineHeight, fontWeight: isBold || face === 'bold' ? '700' : '400' };
}

/** Returns the largest font size at which `text` stays on one line within `width`. */
export function getLineFittingFontSize(text: string, width: number, font?: FontName): number {
  return width / estimateEmWidth(text, font);
}

/** A run of Latin characters, or a whole text short enough to be a Chinese term or date. */
const UNBREAKABLE_TEXT = /^[^ ]{1,6}$|[!-,.-~’ü]+/g;

/** Returns the largest font size at which no word or short term of `text` breaks within `width`. */
export function getFittingFontSize(text: string, width: number, font?: FontName): number {
  const words = text.match(UNBREAKABLE_TEXT) ?? [];
  return Math.min(...words.map((word) => getLineFittingFontSize(word, width, font)));
}
