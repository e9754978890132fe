/** Folds case, character width, diacritics and 臺/台, and removes spaces and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.,()、。・·-]/g, '')
    .replaceAll('臺', '台');
}
