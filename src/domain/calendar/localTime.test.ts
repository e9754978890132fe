import { addMinutes } from './localTime';

test.each([
  ['08:00', 5, '08:05'],
  ['08:00', -5, '07:55'],
  ['23:30', 60, '00:30'],
  ['00:00', -60, '23:00'],
])('%s moved by %i minutes is %s', (time, minuteCount, expectedTime) => {
  expect(addMinutes(time, minuteCount)).toBe(expectedTime);
});
