import { countVisibleChips } from './chipLayout';

test('shows every chip when they fill the rows exactly', () => {
  expect(countVisibleChips([1, 1, 1, 1], 4, 1)).toBe(4);
});

test('leaves the last cell for the chip that shows the rest', () => {
  expect(countVisibleChips([1, 1, 1, 1, 1], 4, 1)).toBe(3);
});

test('counts the cell that a wide chip leaves empty at the end of a row', () => {
  expect(countVisibleChips([1, 1, 1, 2, 1, 1, 1], 4, 2)).toBe(5);
});
