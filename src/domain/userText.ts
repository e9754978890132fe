/** The limit for the name of a person or of a shopping item. */
export const MAX_NAME_LENGTH = 30;

/** Counts code points, so that 𠮷 is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isValidName(name: string): boolean {
  return name !== '' && name === name.trim() && countCharacters(name) <= MAX_NAME_LENGTH;
}
