import { getGuide } from './guides';
import { findPrayerDate } from './prayerDate';

const [ghostMonthPrayer, farewellPrayer] = getGuide('pudu').prayers;

test('a seasonal prayer states any date of its lunar months', () => {
  expect(findPrayerDate(ghostMonthPrayer, '2027-08-10')).toBe('2027-08-10');
});

test('a seasonal prayer states no date in another lunar month', () => {
  expect(findPrayerDate(ghostMonthPrayer, '2027-01-23')).toBeUndefined();
});

test('a prayer with an eventId states that event’s next date', () => {
  expect(findPrayerDate(farewellPrayer, '2027-01-23')).toBe('2027-08-31');
});
