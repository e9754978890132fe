import { estimateEmWidth } from '../theme/textWidth';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Short enough for one line at the largest text size on the narrowest phone. */
const MAX_PHRASE_EM_WIDTH = 6.5;

/** Keeps a short Chinese phrase, such as a date or an item, on one line. Returns other text as is. */
export function preventLineBreak(text: string): string {
  const isShortChinesePhrase =
    /[\u4E00-\u9FFF]/.test(text) && estimateEmWidth(text) <= MAX_PHRASE_EM_WIDTH;
  return isShortChinesePhrase ? [...text.replaceAll(' ', NO_BREAK_SPACE)].join(WORD_JOINER) : text;
}

/** Makes facts joined with ・ wrap only between each other. Returns other text as is. */
export function keepFactsWhole(text: string): string {
  return text.includes('・') ? text.split('・').map(preventLineBreak).join('・') : text;
}

/** Keeps a number on the same line as the Chinese unit that follows it. */
export function keepUnitsWithNumbers(text: string): string {
  return text.replace(/\d ?[年月日天步樣]/g, preventLineBreak);
}
