import * as fc from 'fast-check';

import { addDays } from './isoDate';
import {
  findLunarMonthSpan,
  isLastDayOfLunarMonth,
  toGregorianDate,
  toLunarDate,
} from './lunarDate';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../../test/support/arbitraries';

const KNOWN_DATES = [
  ['2027-02-06', 2027, 1, 1, false],
  ['2030-02-03', 2030, 1, 1, false],
  ['2027-02-05', 2026, 12, 29, false],
  ['2024-02-09', 2023, 12, 30, false],
  ['2033-12-22', 2033, 11, 1, true],
  ['1996-07-15', 1996, 5, 30, false],
  ['1933-07-22', 1933, 5, 30, true],
  ['2057-09-28', 2057, 9, 1, false],
  ['1900-01-01', 1899, 12, 1, false],
  ['2100-12-31', 2100, 12, 1, false],
];

describe.each(KNOWN_DATES)(
  '%s and lunar %i/%i/%i',
  (date, lunarYear, lunarMonth, lunarDay, isLeapMonth) => {
    const lunarDate = { lunarYear, lunarMonth, lunarDay, isLeapMonth };

    test('converts to the lunar date', () => {
      expect(toLunarDate(date)).toEqual(lunarDate);
    });

    test('converts to the Gregorian date', () => {
      expect(toGregorianDate(lunarDate)).toBe(date);
    });
  },
);

test.each(['1899-12-31', '2101-01-01', '2027-02-30', '2027-2-3', ''])(
  'rejects the date "%s"',
  (date) => {
    expect(() => toLunarDate(date)).toThrow(
      `date must be in 1900-01-01..2100-12-31, received ${date}`,
    );
  },
);

test.each([
  ['day 30 of a short month', 2026, 12, 30, false],
  ['a leap month that the year lacks', 2027, 5, 1, true],
  ['a date before the range', 1899, 11, 29, false],
  ['a date after the range', 2100, 12, 2, false],
])('returns null for %s', (_description, lunarYear, lunarMonth, lunarDay, isLeapMonth) => {
  expect(toGregorianDate({ lunarYear, lunarMonth, lunarDay, isLeapMonth })).toBeNull();
});

test('any Gregorian date converts to lunar and back', () => {
  const property = fc.property(supportedDateArbitrary, (date) => {
    expect(toGregorianDate(toLunarDate(date))).toBe(date);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('any existing lunar date converts to Gregorian and back', () => {
  const lunarDateArbitrary = fc
    .record({
      lunarYear: fc.integer({ min: 1900, max: 2099 }),
      lunarMonth: fc.integer({ min: 1, max: 12 }),
      lunarDay: fc.integer({ min: 1, max: 30 }),
      isLeapMonth: fc.boolean(),
    })
    .filter((lunarDate) => lunarDate.lunarDay <= (findLunarMonthSpan(lunarDate)?.dayCount ?? 0));
  const property = fc.property(lunarDateArbitrary, (lunarDate) => {
    expect(toLunarDate(toGregorianDate(lunarDate))).toEqual(lunarDate);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the next day is the next lunar day, or day 1 after the last day of a month', () => {
  const property = fc.property(supportedDateArbitrary, (date) => {
    fc.pre(date < '2100-12-31');
    const lunarDate = toLunarDate(date);
    const expectedDay = isLastDayOfLunarMonth(lunarDate) ? 1 : lunarDate.lunarDay + 1;
    expect(toLunarDate(addDays(date, 1)).lunarDay).toBe(expectedDay);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
