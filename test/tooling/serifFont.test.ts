import { readFileSync } from 'node:fs';

import { parse } from 'opentype.js';

import { readSerifText } from '../../scripts/generators/serifFont';
import { estimateEmWidth } from '../../src/theme/textWidth';

const font = parse(new Uint8Array(readFileSync('assets/fonts/NotoSerifTC-Bold.ttf')).buffer);

test('the serif subset has every Chinese character of the titles and interface strings', () => {
  const characters = [...new Set(readSerifText().match(/\p{Script=Han}/gu))];

  expect(characters).toContain('磑');
  expect(characters.filter((character) => font.charToGlyphIndex(character) === 0)).toEqual([]);
});

test('the PostScript name, which iOS uses, equals the file name, which Android uses', () => {
  expect(font.getEnglishName('postScriptName')).toBe('NotoSerifTC-Bold');
});

test('no printable ASCII character of the serif font is wider than its estimate', () => {
  const characters = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
  const getEmWidth = (character) => font.charToGlyph(character).advanceWidth / font.unitsPerEm;

  expect(
    characters.filter((character) => getEmWidth(character) > estimateEmWidth(character)),
  ).toEqual([]);
});
