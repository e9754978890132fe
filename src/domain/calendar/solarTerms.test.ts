import { getSolarTermPeriod } from './solarTerms';

test.each([
  ['2026-02-04', 'lichun', '2026-02-04', '04:02'],
  ['2026-02-17', 'lichun', '2026-02-04', '04:02'],
  ['2026-02-18', 'yushui', '2026-02-18', '23:52'],
  ['2026-02-01', 'dahan', '2026-01-20', '09:45'],
  ['1900-01-01', 'dongzhi', '1899-12-22', '08:56'],
])('%s is in %s, which starts on %s at %s', (date, id, startDate, startTime) => {
  expect(getSolarTermPeriod(date)).toEqual({ id, startDate, startTime });
});

test('大寒 1979 has the Observatory’s date and no time from the day before', () => {
  expect(getSolarTermPeriod('1979-01-21')).toEqual({
    id: 'dahan',
    startDate: '1979-01-21',
    startTime: null,
  });
});

test('a start time does not round past midnight', () => {
  expect(getSolarTermPeriod('1923-02-19').startTime).toBe('23:59');
});
