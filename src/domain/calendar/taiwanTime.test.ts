import { getTaiwanDate, getTaiwanHour } from './taiwanTime';

test.each([
  ['2027-02-05T15:00:00.000Z', '2027-02-05'],
  ['2027-02-05T15:59:59.999Z', '2027-02-05'],
  ['2027-02-05T16:00:00.000Z', '2027-02-06'],
])('the instant %s is on %s in Taiwan', (instant, expectedDate) => {
  expect(getTaiwanDate(new Date(instant))).toBe(expectedDate);
});

test('16:30 UTC is in hour 0 in Taiwan', () => {
  expect(getTaiwanHour(new Date('2027-02-05T16:30Z'))).toBe(0);
});
