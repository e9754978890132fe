import { getAlmanacDay } from './almanacDay';
import { getSearchFlags } from './searchFlags';

test.each([
  ['the day before 春分', '2027-03-20', ['four-separations']],
  ['the day before 立夏', '2027-05-05', ['four-endings']],
  ['a 丑 day of a 未 year', '2027-03-11', ['year-breaker']],
  ['lunar month 7', '2027-08-03', ['ghost-month']],
  ['leap month 7', '2006-08-25', ['ghost-month']],
])('flags %s', (_description, date, expectedFlags) => {
  expect(getSearchFlags(getAlmanacDay(date), 'move-in')).toEqual(expectedFlags);
});

test('flags lunar day 3 as 三娘煞 for a wedding', () => {
  expect(getSearchFlags(getAlmanacDay('2027-02-08'), 'wedding')).toEqual(['san-niang-sha']);
});

test('does not flag 三娘煞 for another activity', () => {
  expect(getSearchFlags(getAlmanacDay('2027-02-08'), 'move-in')).toEqual([]);
});
