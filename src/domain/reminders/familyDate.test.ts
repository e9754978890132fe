import { getZodiacProfile, listClashingMembers } from './familyDate';
import { createFamilyDate } from '../../../test/support/familyRecords';
import { getAlmanacDay } from '../almanac/almanacDay';

describe('getZodiacProfile', () => {
  test.each([
    ['2027-02-05', 76],
    ['2027-02-06', 77],
  ])('the nominal age changes at 春節: on %s it is %i', (date, expectedAge) => {
    const birthday = createFamilyDate({ lunarYear: 1951 });

    expect(getZodiacProfile(birthday, date).nominalAge).toBe(expectedAge);
  });

  test.each([
    ['the horse in a horse year', 1954, '2026-06-01', 'current'],
    ['the rat in a horse year', 1948, '2026-06-01', 'current'],
    ['the goat before month 11 of a horse year', 1955, '2026-06-01', null],
    ['the goat in month 12 of a horse year', 1955, '2027-01-23', 'next'],
  ])('reports 犯太歲 for %s', (_description, lunarYear, date, expected) => {
    expect(getZodiacProfile(createFamilyDate({ lunarYear }), date).taiSuiYear).toBe(expected);
  });

  test.each([
    ['a death anniversary', { kind: 'deathAnniversary', lunarYear: 2000 }, '2027-01-23'],
    ['a birthday without a year', {}, '2027-01-23'],
    ['a year before the birth', { lunarYear: 2000 }, '1999-06-01'],
    ['an unsupported date', { lunarYear: 2000 }, '2101-01-01'],
  ])('returns null for %s', (_description, fields, date) => {
    expect(getZodiacProfile(createFamilyDate(fields), date)).toBeNull();
  });
});

test('listClashingMembers returns the living members of the clashing animal, and marks 正沖', () => {
  const familyDates = [
    { name: 'rooster aged 46', lunarYear: 1981 },
    { name: 'rooster aged 34', lunarYear: 1993 },
    { name: 'dog', lunarYear: 1982 },
    { name: 'deceased', kind: 'deathAnniversary', lunarYear: 1981 },
  ].map(createFamilyDate);

  expect(listClashingMembers(familyDates, getAlmanacDay('2026-02-22'))).toEqual([
    { name: 'rooster aged 46', isDirectClash: true },
    { name: 'rooster aged 34', isDirectClash: false },
  ]);
});
