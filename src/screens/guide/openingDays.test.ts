import { findOpeningPeriod } from './openingDays';

test('2027 favours opening on 1/9 and not on 1/5', () => {
  expect(findOpeningPeriod('2027-01-10').dates).toEqual(['2027-02-14']);
});

test.each([
  ['2027-02-20', '2027-02-20'],
  ['2027-02-21', '2028-02-09'],
  ['1899-12-31', '1900-02-14'],
])('the period from %s ends on %s', (fromDate, expectedEndDate) => {
  expect(findOpeningPeriod(fromDate).endDate).toBe(expectedEndDate);
});

test('there is no period after the last one of 2100', () => {
  expect(findOpeningPeriod('2100-06-01')).toBeNull();
});
