import { getEventText, searchEventIds } from './events';
import { getTermText } from './terms';
import { ACTIVITY_IDS, ACTIVITY_NOTE_IDS } from '../domain/almanac/activityIds';
import { DAY_OFFICER_IDS } from '../domain/almanac/dayOfficers';
import { MARKER_IDS } from '../domain/almanac/markers';
import { SOLAR_TERM_IDS } from '../domain/calendar/solarTermIds';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';

const TERM_IDS = [
  ...ACTIVITY_IDS,
  ...ACTIVITY_NOTE_IDS,
  ...DAY_OFFICER_IDS,
  ...SOLAR_TERM_IDS,
  ...MARKER_IDS,
];

test('the 113 activities, 12 officers, 24 solar terms and 8 markers have distinct ids', () => {
  expect(new Set(TERM_IDS).size).toBe(157);
});

test('every Chinese gloss has two to four characters', () => {
  expect(TERM_IDS.filter((id) => !/^.{2,4}$/u.test(getTermText(id, 'zh-TW').gloss))).toEqual([]);
});

test('every Chinese term has one 注音 syllable for each character', () => {
  const mismatchedTexts = TERM_IDS.map((id) => getTermText(id, 'zh-TW')).filter(
    ({ label, zhuyin }) => zhuyin.split(' ').length !== label.length,
  );

  expect(mismatchedTexts).toEqual([]);
});

describe.each(['zh-TW', 'en'])('in %s', (language) => {
  function listEventIdsWhere(predicate) {
    return WORSHIP_EVENTS.filter((event) => predicate(event, getEventText(event.id, language))).map(
      ({ id }) => id,
    );
  }

  test('every term has its own explanation', () => {
    expect(new Set(TERM_IDS.map((id) => getTermText(id, language).plainText)).size).toBe(157);
  });

  test('every event has a name, a short name, an action and a description', () => {
    expect(
      listEventIdsWhere(
        (_event, text) => !(text.name && text.shortName && text.action && text.description),
      ),
    ).toEqual([]);
  });

  test('every event with variant dates says who keeps them', () => {
    expect(listEventIdsWhere((event, text) => event.variantDateRules && !text.dateNote)).toEqual(
      [],
    );
  });

  test('exactly the events that start the night before have an eve note', () => {
    expect(listEventIdsWhere((_event, text) => text.eveNote)).toEqual(
      listEventIdsWhere((event) => event.startsPreviousNight),
    );
  });
});

test.each([
  ['關公', 'guansheng-birthday'],
  ['好兄弟', 'zhongyuan'],
  [' 媽　祖 ', 'mazu-birthday'],
  ['ＭＡＺＵ', 'mazu-birthday'],
  ['lu dongbin', 'lu-dongbin-birthday'],
  ['Guanyin’s birthday', 'guanyin-birthday'],
  ['開臺聖王', 'zheng-chenggong-birthday'],
])('searching "%s" finds %s', (query, expectedEventId) => {
  expect(searchEventIds(query)).toContain(expectedEventId);
});

test('a query is text, not a pattern', () => {
  expect(searchEventIds('[a-z]+').size).toBe(0);
});
