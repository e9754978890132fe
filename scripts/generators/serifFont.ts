import { globSync, readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { listIntegers, type GeneratedFile } from './generatedFile';
import { BRANCHES, STEMS } from '../../src/domain/calendar/ganzhi';

const SOURCE_FONT_PATH =
  'node_modules/@expo-google-fonts/noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf';

/** The content fields that screens set in the serif font. */
const TITLE_FIELDS = ['label', 'name', 'shortName', 'title', 'seal'];

const PRINTABLE_ASCII = String.fromCharCode(...listIntegers(0x20, 0x7e));

function readContentTitles(path: string): string[] {
  const titles: string[] = [];
  JSON.parse(readFileSync(path, 'utf8'), (key: string, value: unknown) => {
    if (TITLE_FIELDS.includes(key)) titles.push(JSON.stringify(value));
    return value;
  });
  return titles;
}

/** Returns ASCII, the stems and branches, all interface strings and all content titles. */
export function readSerifText(): string {
  const interfacePaths = globSync('src/i18n/**/*.ts', { exclude: ['**/*.test.ts'] });
  const texts = [
    PRINTABLE_ASCII,
    ...STEMS,
    ...BRANCHES,
    ...interfacePaths.map((path) => readFileSync(path, 'utf8')),
    ...globSync('src/content/{zh-TW,en,guides}/*.json').flatMap(readContentTitles),
  ];
  return texts.join('');
}

export async function generateSerifFont(): Promise<GeneratedFile> {
  return {
    // Android names an embedded font by its file and iOS by its PostScript name; the two match.
    path: 'assets/fonts/NotoSerifTC-Bold.ttf',
    content: await subsetFont(readFileSync(SOURCE_FONT_PATH), readSerifText(), {
      targetFormat: 'truetype',
    }),
  };
}
