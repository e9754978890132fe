export interface GeneratedFile {
  /** Relative to the project root. */
  path: string;
  content: string | Buffer;
}

export const GENERATED_HEADER =
  '// Generated from tyme4ts (MIT) by `npm run generate`. Do not edit.\n';

export function formatStringArray(values: readonly string[]): string {
  return `[${values.map((value) => `'${value}'`).join(', ')}]`;
}

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
