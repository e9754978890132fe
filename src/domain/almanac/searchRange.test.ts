import { adjustRangeToInclude, createPresetRange, findRangeError } from './searchRange';

test.each([
  ['2027-03-01', '2027-03-01', null],
  ['2027-03-02', '2027-03-01', 'start-after-end'],
  ['2028-01-01', '2028-12-31', null],
  ['2028-01-01', '2029-01-01', 'too-long'],
])('the range from %s to %s has the error %s', (startDate, endDate, expectedError) => {
  expect(findRangeError({ startDate, endDate })).toBe(expectedError);
});

test.each([
  ['2027-03-01', 3, '2027-05-31'],
  ['2027-01-23', 12, '2028-01-22'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2100-11-15', 6, '2100-12-31'],
])('a preset from %s of %i months ends on %s', (startDate, monthCount, expectedEndDate) => {
  expect(createPresetRange(startDate, monthCount).endDate).toBe(expectedEndDate);
});

describe('adjustRangeToInclude', () => {
  const range = { startDate: '2028-01-01', endDate: '2028-01-31' };

  test('widens the range up to 366 days', () => {
    expect(adjustRangeToInclude(range, '2028-12-31')).toEqual({
      startDate: '2028-01-01',
      endDate: '2028-12-31',
    });
  });

  test('moves the range when widening would exceed 366 days', () => {
    expect(adjustRangeToInclude(range, '2029-01-01')).toEqual({
      startDate: '2029-01-01',
      endDate: '2029-01-31',
    });
  });

  test('ends a moved range no later than 2100-12-31', () => {
    expect(adjustRangeToInclude(range, '2100-12-20').endDate).toBe('2100-12-31');
  });
});
