import { getFittingFontSize, getFontSize, getTextScale } from './typography';

test.each([
  ['S', 1, 16],
  ['M', 1, 18],
  ['L', 1, 24],
  ['M', 1.5, 27],
  ['L', 3, 36],
])('body text at size %s and system scale %d is %i', (textSize, fontScale, expectedSize) => {
  expect(getFontSize('body', getTextScale(textSize, fontScale))).toBe(expectedSize);
});

test('a short Chinese term fits on one line', () => {
  expect(getFittingFontSize('閏十一月廿九', 180)).toBe(30);
});

test('a Chinese sentence wraps instead of shrinking', () => {
  expect(getFittingFontSize('謝土地公，再拜地基主', 100)).toBe(Infinity);
});
