import * as fc from 'fast-check';

import { ACTIVITY_IDS } from './activityIds';
import { getAlmanacDay } from './almanacDay';
import { findNextResult, isSearchableActivity, searchDates } from './dateSearch';
import { getSearchFlags } from './searchFlags';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../../test/support/arbitraries';
import { ANIMALS } from '../calendar/ganzhi';
import { addDays, getWeekday } from '../calendar/isoDate';
import { iterateDates } from '../calendar/supportedRange';

const MARCH_QUERY = {
  activityId: 'move-in',
  startDate: '2027-03-01',
  endDate: '2027-03-11',
  excludedAnimals: ['rat'],
};

function listResultDates(query) {
  return searchDates(query).map((result) => result.gregorianDate);
}

function filterAlmanacDays(query) {
  const { activityId, excludedAnimals, isWeekendOnly, isUnflaggedOnly } = query;
  return [...iterateDates(query.startDate, query.endDate)]
    .map(getAlmanacDay)
    .filter((day) => day.favourable.includes(activityId) && !day.unfavourable.includes(activityId))
    .filter((day) => !excludedAnimals.includes(day.clashAnimal))
    .filter((day) => !isWeekendOnly || [0, 6].includes(getWeekday(day.gregorianDate)))
    .filter((day) => !isUnflaggedOnly || getSearchFlags(day, activityId).length === 0)
    .map((day) => day.gregorianDate);
}

describe('searchDates', () => {
  const criteriaArbitrary = fc.record({
    activityId: fc.constantFrom(...ACTIVITY_IDS),
    excludedAnimals: fc.subarray([...ANIMALS], { maxLength: 6 }),
    isWeekendOnly: fc.boolean(),
    isUnflaggedOnly: fc.boolean(),
  });

  test('equals filtering getAlmanacDay over any range', () => {
    const dayOffsetArbitrary = fc.integer({ min: 0, max: 365 });
    fc.assert(
      fc.property(
        criteriaArbitrary,
        supportedDateArbitrary,
        dayOffsetArbitrary,
        (criteria, startDate, dayOffset) => {
          const query = { ...criteria, startDate, endDate: addDays(startDate, dayOffset) };

          expect(listResultDates(query)).toEqual(filterAlmanacDays(query));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['1900-01-01', '1900-02-10'],
    ['2100-11-20', '2100-12-31'],
    ['1899-12-01', '1900-01-10'],
    ['2100-12-20', '2101-01-31'],
  ])('equals filtering getAlmanacDay from %s to %s', (startDate, endDate) => {
    fc.assert(
      fc.property(criteriaArbitrary, (criteria) => {
        const query = { ...criteria, startDate, endDate };

        expect(listResultDates(query)).toEqual(filterAlmanacDays(query));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('counts both ends of the range', () => {
    expect(listResultDates(MARCH_QUERY)).toEqual([
      '2027-03-01',
      '2027-03-06',
      '2027-03-09',
      '2027-03-11',
    ]);
  });

  test('accepts a range of one day', () => {
    expect(listResultDates({ ...MARCH_QUERY, endDate: '2027-03-01' })).toEqual(['2027-03-01']);
  });

  test('drops the days that clash with any excluded animal', () => {
    const query = { ...MARCH_QUERY, excludedAnimals: ['rat', 'rooster', 'snake'] };

    expect(listResultDates(query)).toEqual(['2027-03-06', '2027-03-11']);
  });

  test('returns nothing when the start is after the end', () => {
    expect(listResultDates({ ...MARCH_QUERY, startDate: '2027-03-12' })).toEqual([]);
  });
});

describe('findNextResult', () => {
  test('returns the first match after the end of the range', () => {
    const query = { ...MARCH_QUERY, endDate: '2027-03-01' };

    expect(findNextResult(query)).toEqual({ gregorianDate: '2027-03-06' });
  });

  test('returns null when every animal is excluded', () => {
    expect(findNextResult({ ...MARCH_QUERY, excludedAnimals: ANIMALS })).toBeNull();
  });

  test('returns null when the range ends on 2100-12-31', () => {
    const query = { ...MARCH_QUERY, startDate: '2100-12-01', endDate: '2100-12-31' };

    expect(findNextResult(query)).toBeNull();
  });
});

describe('isSearchableActivity', () => {
  test('rejects the activities that are never favourable', () => {
    expect(ACTIVITY_IDS.filter((id) => !isSearchableActivity(id))).toEqual([
      'visit-patient',
      'travel-by-boat',
      'lawsuit',
      'funeral-rites',
    ]);
  });

  test('rejects 餘事勿取, which is a note', () => {
    expect(isSearchableActivity('avoid-other-activities')).toBe(false);
  });
});
