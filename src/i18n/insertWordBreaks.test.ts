import { insertWordBreaks } from './insertWordBreaks';

test('a word of 13 letters can wrap between any two of them', () => {
  expect(insertWordBreaks('abcdefghijklm').split('\u200B')).toHaveLength(13);
});

test.each(['Grandmother Christabella', '𠮷'.repeat(30), '👨‍👩‍👧‍👦'.repeat(4)])(
  '%s is unchanged',
  (text) => {
    expect(insertWordBreaks(text)).toBe(text);
  },
);
