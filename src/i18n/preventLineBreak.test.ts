import { keepFactsWhole, keepUnitsWithNumbers, preventLineBreak } from './preventLineBreak';

test('joins the characters of a short Chinese phrase', () => {
  expect(preventLineBreak('十六')).toBe('十\u2060六');
});

test.each(['Feb 8', '謝土地公，再拜地基主'])('adds no word joiner to "%s"', (text) => {
  expect(preventLineBreak(text)).toBe(text);
});

test('adds no word joiner at the separator between facts', () => {
  expect(keepFactsWhole('沖牛・煞西')).toBe('沖\u2060牛・煞\u2060西');
});

test('joins a number to its Chinese unit only', () => {
  expect(keepUnitsWithNumbers('3月9日，共 7 步')).toBe(
    '3\u2060月9\u2060日，共 7\u2060\u00A0\u2060步',
  );
});
