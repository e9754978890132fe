import { getEventText, searchEventIds } from './events';
import { getQuestionText, QUESTION_IDS } from './questions';
import { getTermText } from './terms';
import { TERM_IDS_BY_SUBJECT } from './termSubjects';
import zhQuestions from './zh-TW/questions.json';
import { TERM_IDS } from '../domain/almanac/termIds';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';

test('the 263 terms have distinct ids', () => {
  expect(TERM_IDS).toHaveLength(263);
  expect(new Set(TERM_IDS).size).toBe(263);
});

test('every term is in exactly one subject', () => {
  expect(Object.values(TERM_IDS_BY_SUBJECT).flat().sort()).toEqual([...TERM_IDS].sort());
});

test('every question is in exactly one topic', () => {
  expect([...QUESTION_IDS].sort()).toEqual(Object.keys(zhQuestions).sort());
});

test('a term has a note in both languages or in neither', () => {
  const mismatchedIds = TERM_IDS.filter(
    (id) => 'note' in getTermText(id, 'zh-TW') !== 'note' in getTermText(id, 'en'),
  );

  expect(mismatchedIds).toEqual([]);
});

test('every English label starts with a capital letter, for the A–Z list', () => {
  expect(TERM_IDS.filter((id) => !/^[A-Z]/.test(getTermText(id, 'en').label))).toEqual([]);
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

  test.each(['label', 'plainText'])('every term has its own %s', (field) => {
    const texts = TERM_IDS.map((id) => getTermText(id, language)[field]);

    expect(texts.filter((text, index) => !text || texts.indexOf(text) !== index)).toEqual([]);
  });

  test('every term has a gloss', () => {
    expect(TERM_IDS.filter((id) => !getTermText(id, language).gloss)).toEqual([]);
  });

  test('every question has its text and an answer', () => {
    const incompleteTexts = QUESTION_IDS.map((id) => getQuestionText(id, language)).filter(
      ({ question, answerParagraphs }) => !question || !answerParagraphs[0],
    );

    expect(incompleteTexts).toEqual([]);
  });

  test('every event has a name, a short name, an action and a description', () => {
    expect(
      listEventIdsWhere(
        (_event, text) => !(text.name && text.shortName && text.action && text.description),
      ),
    ).toEqual([]);
  });

  test('every event with variant dates has a date note', () => {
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
