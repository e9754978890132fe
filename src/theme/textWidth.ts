export type FontName = 'system' | 'serif';

/** In em: upper estimates for the bold weight of each font. */
type CharacterWidth = Record<FontName, number>;

const FULL_WIDTH: CharacterWidth = { system: 1, serif: 1 };

/** The first matching pattern applies. Any other character has FULL_WIDTH. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: CharacterWidth][] = [
  [/[\u2E80-\u{10FFFF}]/u, FULL_WIDTH],
  [/[\u200B\u2060]/, { system: 0, serif: 0 }],
  [/[ijl \u00A0.,:'’·]/, { system: 0.3, serif: 0.36 }],
  [/I/, { system: 0.3, serif: 0.44 }],
  [/[ft/()-]/, { system: 0.42, serif: 0.42 }],
  [/r/, { system: 0.42, serif: 0.51 }],
  [/[mwMW]/, { system: 0.95, serif: 1.1 }],
  [/[acegsvxyz]/, { system: 0.61, serif: 0.61 }],
  [/[a-zü]/, { system: 0.61, serif: 0.7 }],
  [/[\d–]/, { system: 0.65, serif: 0.62 }],
  [/[A-Z]/, { system: 0.73, serif: 0.87 }],
];

function getCharacterWidth(character: string): CharacterWidth {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;
}

/**
 * Returns an upper estimate of the width of `text` on one line, in multiples of its font size.
 * `font` defaults to the serif, whose letters are the wider.
 */
export function estimateEmWidth(text: string, font: FontName = 'serif'): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character)[font], 0);
}
