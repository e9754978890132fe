import * as fc from 'fast-check';

import {
  getWorshipEventById,
  getWorshipEvents,
  listEventDates,
  listEventOccurrences,
  WORSHIP_EVENTS,
} from './worshipEvents';
import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { addDays } from '../calendar/isoDate';
import { toGregorianDate } from '../calendar/lunarDate';

function listEventIds(date) {
  return getWorshipEvents(date).map((event) => event.id);
}

test.each(['2027-02-05', '2024-02-09'])('%s is 除夕, the last day of month 12', (date) => {
  expect(listEventIds(date)).toEqual(['chuxi']);
});

test('day 29 of a long month 12 is not 除夕', () => {
  expect(listEventIds('2024-02-08')).toEqual([]);
});

test('清明 follows its solar term', () => {
  expect(listEventIds('2027-04-05')).toEqual(['qingming']);
});

test('尾牙 replaces the ordinary feast', () => {
  expect(listEventIds('2027-01-23')).toEqual(['weiya']);
});

test('頭牙 replaces the ordinary feast', () => {
  expect(listEventIds('2027-03-09')).toEqual(['touya', 'tudigong-birthday', 'jigong-birthday']);
});

test('orders a day’s events as major, monthly, minor', () => {
  expect(listEventIds('2027-02-06')).toEqual([
    'chunjie',
    'chuyi',
    'mile-birthday',
    'yuanshi-tianzun-birthday',
  ]);
});

test('only the monthly events recur in leap month 7 of 2044', () => {
  const eventIds = listEventOccurrences('2044-08-23', '2044-09-20').map(({ event }) => event.id);

  expect(eventIds).toEqual(['chuyi', 'zuoya-2', 'shiwu', 'zuoya-16']);
});

test('leap 2/2 has the ordinary feast, not 頭牙', () => {
  expect(listEventIds('2023-03-23')).toEqual(['zuoya-2']);
});

test('the dates of a monthly feast skip 尾牙', () => {
  expect(listEventDates(getWorshipEventById('zuoya-16'), '2026-12-20', 2)).toEqual([
    '2026-12-24',
    '2027-02-21',
  ]);
});

test('the dates of an event end with the range', () => {
  expect(listEventDates(getWorshipEventById('chuxi'), '2100-03-01', 1)).toEqual([]);
});

test('every yearly lunar event occurs exactly once in any lunar year', () => {
  const isYearlyLunarEvent = (event) => event.dateRule.type.startsWith('lunar');
  const getNewYearDate = (lunarYear) =>
    toGregorianDate({ lunarYear, lunarMonth: 1, lunarDay: 1, isLeapMonth: false });
  const expectedIds = WORSHIP_EVENTS.filter(isYearlyLunarEvent)
    .map((event) => event.id)
    .sort();
  const property = fc.property(fc.integer({ min: 1900, max: 2099 }), (year) => {
    const events = listEventOccurrences(
      getNewYearDate(year),
      addDays(getNewYearDate(year + 1), -1),
    ).map(({ event }) => event);
    expect(
      events
        .filter(isYearlyLunarEvent)
        .map((event) => event.id)
        .sort(),
    ).toEqual(expectedIds);
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
});
