import * as fc from 'fast-check';

import { createDateInput, hasLeapMonth, parseDateInput } from './dateInput';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../../test/support/arbitraries';

function createInput(calendarSystem, year, month, day, isLeapMonth = false) {
  return { calendarSystem, year, month, day, isLeapMonth };
}

test.each([
  ['plain digits', '2027', '2', '6'],
  ['full-width digits', '２０２７', '２', '６'],
  ['stray spaces', ' 2027 ', '\u30002', '6 '],
  ['leading zeros', '2027', '02', '06'],
  ['a 民國 year', '116', '2', '6'],
  ['units', '民國116年', '2月', '6號'],
])('reads %s', (_description, year, month, day) => {
  expect(parseDateInput(createInput('gregorian', year, month, day)).date).toBe('2027-02-06');
});

test.each([
  ['gregorian', '', '1', '1', { field: 'year' }],
  ['gregorian', '1899', '12', '31', { field: 'year' }],
  ['gregorian', '2101', '1', '1', { field: 'year' }],
  ['gregorian', '2027', '13', '1', { field: 'month' }],
  ['gregorian', '2027', '1.5', '1', { field: 'month' }],
  ['gregorian', '2100', '2', '29', { field: 'day', maxDay: 28 }],
  ['lunar', '2026', '12', '30', { field: 'day', maxDay: 29 }],
  ['lunar', '2100', '12', '2', { field: 'date' }],
])('rejects %s "%s"/%s/%s', (calendarSystem, year, month, day, expectedError) => {
  expect(parseDateInput(createInput(calendarSystem, year, month, day)).error).toEqual(
    expectedError,
  );
});

test('reads a date in a leap month', () => {
  expect(parseDateInput(createInput('lunar', '2033', '11', '1', true)).date).toBe('2033-12-22');
});

test('offers no leap month in a year that lacks it', () => {
  expect(hasLeapMonth(createInput('lunar', '2027', '11', '1'))).toBe(false);
});

test('the input for any date parses to that date in either calendar', () => {
  const systemArbitrary = fc.constantFrom('gregorian', 'lunar');
  const property = fc.property(supportedDateArbitrary, systemArbitrary, (date, system) => {
    expect(parseDateInput(createDateInput(date, system)).date).toBe(date);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
