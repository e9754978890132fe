const ZERO_WIDTH_SPACE = '\u200B';

/** Only a run of more than 12 ASCII characters is too wide for a row at large text sizes. */
const LONG_WORD = /[!-~]{13,}/g;

/** Lets each overlong word of `text` wrap between any two characters instead of shrinking. */
export function insertWordBreaks(text: string): string {
  return text.replace(LONG_WORD, (word) => [...word].join(ZERO_WIDTH_SPACE));
}
