import { openSync } from 'fontkit';

import { readSerifText } from '../../scripts/generators/serifFont';

const font = openSync('assets/fonts/NotoSerifTC-Bold.ttf');

test('the serif subset has every Chinese character of the titles and interface strings', () => {
  const characters = [...new Set(readSerifText().match(/\p{Script=Han}/gu))];

  expect(characters).toContain('磑');
  expect(characters.filter((item) => !font.hasGlyphForCodePoint(item.codePointAt(0)))).toEqual([]);
});

test('the PostScript name, which iOS uses, equals the file name, which Android uses', () => {
  expect(font.postscriptName).toBe('NotoSerifTC-Bold');
});
