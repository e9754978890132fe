import { getAlmanacDay } from './almanacDay';
import { iterateDates } from '../calendar/supportedRange';

function listDatesWithMarker(markerId, startDate, endDate) {
  return [...iterateDates(startDate, endDate)].filter((date) =>
    getAlmanacDay(date).markers.includes(markerId),
  );
}

test('the year’s animal changes at 春節, before 立春', () => {
  expect(getAlmanacDay('2025-01-28').yearAnimal).toBe('dragon');
  expect(getAlmanacDay('2025-01-30').yearAnimal).toBe('snake');
});

test('a 節 day repeats the day officer of the day before', () => {
  expect(getAlmanacDay('2022-12-06').dayOfficer).toBe('destruction');
  expect(getAlmanacDay('2022-12-07').dayOfficer).toBe('destruction');
});

test('solarTerm is set only on the term’s first day', () => {
  expect(getAlmanacDay('2022-12-07').solarTerm).toBe('daxue');
  expect(getAlmanacDay('2022-12-08').solarTerm).toBeNull();
});

test.each([
  ['2026-02-22', 'rooster', [46], 'W'],
  ['2006-01-30', 'ox', [34, 94], 'W'],
  ['2027-01-23', 'monkey', [11, 71], 'N'],
])('%s clashes with the %s', (date, clashAnimal, clashAges, clashDirection) => {
  expect(getAlmanacDay(date)).toMatchObject({ clashAnimal, clashAges, clashDirection });
});

test('the hour that clashes with the day is inauspicious even under a 黃道 spirit', () => {
  const { hours, ganzhiDay } = getAlmanacDay('2000-01-07');

  expect(ganzhiDay).toBe('甲子');
  expect(hours.filter((hour) => hour.auspicious).map((hour) => hour.branch)).toEqual([
    '子',
    '丑',
    '卯',
    '申',
    '酉',
  ]);
});

test('a 忌 list can be empty', () => {
  expect(getAlmanacDay('2027-02-05').unfavourable).toEqual([]);
});

test('household activities come first and funeral activities last', () => {
  const { favourable } = getAlmanacDay('2027-01-23');

  expect(favourable.slice(0, 3)).toEqual(['wedding', 'move-in', 'relocate']);
  expect(favourable.slice(-4)).toEqual([
    'encoffin',
    'start-mourning',
    'end-mourning',
    'repair-grave',
  ]);
});

test('a 甲子 day has the spirits of the printed almanac', () => {
  expect(getAlmanacDay('2000-01-07')).toMatchObject({
    fetusSpirit: {
      stemFixture: 'door',
      branchFixture: 'mortar',
      isIndoors: false,
      direction: 'SE',
    },
    joyDirection: 'NE',
    wealthDirection: 'NE',
  });
});

describe('markers', () => {
  test('2006-01-30 is 月破', () => {
    expect(getAlmanacDay('2006-01-30').markers).toContain('month-breaker');
  });

  test.each([
    ['heavenly-pardon', '2026-12-31', ['03-05', '05-04', '05-20', '07-19', '10-01', '12-16']],
    ['four-separations', '2026-12-31', ['03-19', '06-20', '09-22', '12-21']],
    ['four-endings', '2026-12-31', ['02-03', '05-04', '08-06', '11-06']],
    // 2026-01-01 is 乙亥. The solar month is 丑 from 01-05 and 寅 from 02-04; the year is 巳 to 02-16.
    ['shou-si', '2026-02-16', ['01-11', '01-23', '02-05']],
    ['red-sand', '2026-02-28', ['01-15', '01-27']],
    ['four-wastes', '2026-02-28', ['02-01', '02-15', '02-16']],
    ['year-breaker', '2026-02-28', ['01-01', '01-13', '01-25', '02-06', '02-19']],
  ])('%s from 2026-01-01 to %s', (markerId, endDate, expectedDays) => {
    expect(listDatesWithMarker(markerId, '2026-01-01', endDate)).toEqual(
      expectedDays.map((monthDay) => `2026-${monthDay}`),
    );
  });
});
