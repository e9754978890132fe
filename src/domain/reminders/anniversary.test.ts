import * as fc from 'fast-check';

import {
  findNextOccurrence,
  getNextAnniversary,
  listFamilyDateOccurrences,
  listHouseholdOccurrences,
  sortByNextOccurrence,
} from './anniversary';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../../test/support/arbitraries';
import { createFamilyDate } from '../../../test/support/familyRecords';
import { isLastDayOfLunarMonth, findLunarMonthSpan, toLunarDate } from '../calendar/lunarDate';
import { iterateDates } from '../calendar/supportedRange';

function listDates(fields, startDate, endDate) {
  const occurrences = listFamilyDateOccurrences(createFamilyDate(fields), startDate, endDate);
  return occurrences.map(({ date }) => date);
}

describe('getNextAnniversary', () => {
  test.each([
    [12, 1, false, '2027-01-01', '2027-01-08'],
    [12, 1, false, '2027-01-09', '2027-12-28'],
    [12, 1, false, '2027-12-29', '2029-01-15'],
    [8, 15, false, '2027-01-01', '2027-09-15'],
    [8, 15, false, '2027-09-15', '2027-09-15'],
    [8, 15, false, '2028-01-01', '2028-10-03'],
    [5, 10, true, '2027-01-01', '2027-06-14'],
    [5, 10, true, '2028-01-01', '2028-07-02'],
    [5, 10, false, '2028-06-03', '2029-06-21'],
    [6, 10, true, '2028-01-01', '2028-07-31'],
    [12, 30, false, '2027-01-10', '2027-02-05'],
    [5, 30, true, '2028-01-01', '2028-07-21'],
    [12, 1, false, '1850-01-01', '1900-01-01'],
    [12, 1, false, '2100-12-31', '2100-12-31'],
    [12, 2, false, '2100-12-31', null],
    [12, 2, false, '2101-01-01', null],
  ])('%i/%i (leap: %s) from %s is %s', (lunarMonth, lunarDay, isLeapMonth, fromDate, expected) => {
    expect(getNextAnniversary({ lunarMonth, lunarDay, isLeapMonth }, fromDate)).toBe(expected);
  });

  test('equals the result of testing every day in order', () => {
    const annualDateArbitrary = fc.record({
      lunarMonth: fc.integer({ min: 1, max: 12 }),
      lunarDay: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.constant(30)),
      isLeapMonth: fc.boolean(),
    });

    function isAnniversary(annualDate, date) {
      const lunarDate = toLunarDate(date);
      if (lunarDate.lunarMonth !== annualDate.lunarMonth) return false;
      const hasLeapMonth = findLunarMonthSpan({ ...lunarDate, isLeapMonth: true }) !== null;
      if (lunarDate.isLeapMonth !== (annualDate.isLeapMonth && hasLeapMonth)) return false;
      return annualDate.lunarDay === 30
        ? isLastDayOfLunarMonth(lunarDate)
        : lunarDate.lunarDay === annualDate.lunarDay;
    }

    function scanDates(annualDate, fromDate) {
      for (const date of iterateDates(fromDate)) if (isAnniversary(annualDate, date)) return date;
      return null;
    }

    fc.assert(
      fc.property(annualDateArbitrary, supportedDateArbitrary, (annualDate, fromDate) => {
        expect(getNextAnniversary(annualDate, fromDate)).toBe(scanDates(annualDate, fromDate));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findNextOccurrence', () => {
  test('reports that day 29 replaces day 30', () => {
    const birthday = createFamilyDate({ lunarMonth: 12, lunarDay: 30 });

    expect(findNextOccurrence(birthday, '2027-01-10')).toMatchObject({
      usesDay29: true,
      usesRegularMonth: false,
    });
  });

  test.each([
    ['2027-01-01', true],
    ['2028-01-01', false],
  ])('from %s, the regular month replaces leap month 5: %s', (fromDate, expected) => {
    const birthday = createFamilyDate({ lunarMonth: 5, lunarDay: 10, isLeapMonth: true });

    expect(findNextOccurrence(birthday, fromDate).usesRegularMonth).toBe(expected);
  });
});

describe('listFamilyDateOccurrences', () => {
  const MONTH_12_DAY_1 = { lunarMonth: 12, lunarDay: 1 };
  const DEATH = { kind: 'deathAnniversary', lunarMonth: 5, lunarDay: 3 };

  test('a month-12 date can occur twice in a Gregorian year', () => {
    expect(listDates(MONTH_12_DAY_1, '2027-01-01', '2027-12-31')).toEqual([
      '2027-01-08',
      '2027-12-28',
    ]);
  });

  test('a month-12 date can be absent from a Gregorian year', () => {
    expect(listDates(MONTH_12_DAY_1, '2028-01-01', '2028-12-31')).toEqual([]);
  });

  test('a birthday does not precede the birth', () => {
    expect(listDates({ lunarYear: 2027 }, '2020-01-01', '2028-12-31')).toEqual([
      '2027-09-15',
      '2028-10-03',
    ]);
  });

  test('對年 is a month early after a leap month, and later anniversaries are not', () => {
    expect(listDates({ ...DEATH, lunarYear: 2030 }, '2029-01-01', '2033-12-31')).toEqual([
      '2031-05-23',
      '2032-06-10',
      '2033-05-30',
    ]);
  });

  test('only the first death anniversary is marked as 對年', () => {
    const death = createFamilyDate({ ...DEATH, lunarYear: 2030 });

    const occurrences = listFamilyDateOccurrences(death, '2029-01-01', '2032-12-31');

    expect(occurrences.map((item) => item.isFirstDeathAnniversary)).toEqual([true, false]);
  });

  test('對年 of a death in a leap month is in the regular month', () => {
    const death = { ...DEATH, lunarMonth: 6, isLeapMonth: true, lunarYear: 2025 };

    expect(listDates(death, '2025-01-01', '2026-12-31')).toEqual(['2026-07-16']);
  });

  test('對年 of a death in month 1 of a leap year is in month 12 of that year', () => {
    const death = { ...DEATH, lunarMonth: 1, lunarYear: 2025 };

    expect(listDates(death, '2025-01-01', '2027-12-31')).toEqual(['2026-01-21', '2027-02-08']);
  });

  test('a death without a year recurs on its lunar date', () => {
    expect(listDates(DEATH, '2026-01-01', '2026-12-31')).toEqual(['2026-06-17']);
  });
});

test('listHouseholdOccurrences orders the dates of several people', () => {
  const familyDates = [{ lunarMonth: 8 }, { lunarMonth: 1, lunarDay: 20 }].map(createFamilyDate);

  const occurrences = listHouseholdOccurrences(familyDates, '2027-01-01', '2027-12-31');

  expect(occurrences.map(({ date }) => date)).toEqual(['2027-02-25', '2027-09-15']);
});

test('sortByNextOccurrence puts a date with no next occurrence last', () => {
  const familyDates = [
    { name: 'past', lunarMonth: 1 },
    { name: 'later', lunarMonth: 10 },
    { name: 'sooner', lunarMonth: 8 },
  ].map(createFamilyDate);

  const sortedDates = sortByNextOccurrence(familyDates, '2100-06-01');

  expect(sortedDates.map(({ name }) => name)).toEqual(['sooner', 'later', 'past']);
});
