import { findHourBranch } from './hours';

test.each([
  [0, '子'],
  [1, '丑'],
  [2, '丑'],
  [22, '亥'],
  [23, null],
])('clock hour %i is in the double-hour %s', (clockHour, expectedBranch) => {
  expect(findHourBranch(clockHour)).toBe(expectedBranch);
});
