import { listTaiSuiYears } from './taiSui';

function listAnimals(lunarMonth) {
  return listTaiSuiYears({ lunarYear: 2026, lunarMonth, isLeapMonth: false }).map(
    (year) => year.animals,
  );
}

test('lists the year’s own animal and the opposite one', () => {
  expect(listAnimals(10)).toEqual([['horse', 'rat']]);
});

test('adds the coming year from lunar month 11', () => {
  expect(listAnimals(11)).toEqual([
    ['horse', 'rat'],
    ['goat', 'ox'],
  ]);
});
