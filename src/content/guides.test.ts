import { globSync } from 'node:fs';

import { type } from 'arktype';

import { GUIDE_OCCASIONS, TABLE_ITEM_KINDS } from './guide';
import { getGuide, GUIDE_IDS, searchGuideIds } from './guides';
import { PAPER_IDS } from '../domain/worship/papers';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';

const GUIDES = GUIDE_IDS.map(getGuide);

const chineseText = type(/[\u4e00-\u9fff]/);
const englishText = type(/^[^\u2e80-\uffff]+$/);
const text = type({ 'zh-TW': chineseText, en: englishText });
const identifier = type(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const paperIds = type
  .enumerated(...PAPER_IDS)
  .array()
  .atLeastLength(1);
const tableItem = type({
  kind: type.enumerated(...TABLE_ITEM_KINDS),
  label: text,
  'count?': 'number.integer > 0',
});
const tableRow = tableItem.array().atLeastLength(1).atMostLength(4);

const guideSchema = type({
  id: identifier,
  occasion: type.enumerated(...GUIDE_OCCASIONS),
  seal: chineseText.exactlyLength(1),
  title: text,
  summary: text,
  aliases: { 'zh-TW': 'string[] > 0', en: englishText.array().atLeastLength(1) },
  introduction: text,
  'specialistNote?': text,
  time: text,
  location: text,
  facing: text,
  incense: text,
  'timeline?': type({
    time: text,
    title: text,
    detail: text,
    'guideId?': type.enumerated(...GUIDE_IDS),
  })
    .array()
    .atLeastLength(2),
  tables: type({
    'title?': text,
    facing: text,
    rows: tableRow.array().atLeastLength(2).atMostLength(5),
  })
    .array()
    .atLeastLength(1),
  steps: type({ title: text, detail: text }).array().atLeastLength(5).atMostLength(10),
  paperSets: type({
    id: identifier,
    recipient: text,
    north: paperIds,
    central: paperIds,
    south: paperIds,
  }).array(),
  'paperNote?': text,
  prayers: type({
    recipient: text,
    'eventId?': type.enumerated(...WORSHIP_EVENTS.map(({ id }) => id)),
    'lunarMonths?': '(1 <= number.integer <= 12)[]',
    stepNumber: 'number.integer > 0',
    text,
  })
    .array()
    .atLeastLength(1),
  taboos: text.array().atLeastLength(2),
  variations: text.array().atLeastLength(1),
  flatAdvice: text.array(),
  offerings: type({ id: identifier, name: text, quantity: text, 'paperSetId?': identifier })
    .array()
    .atLeastLength(1),
}).onDeepUndeclaredKey('reject');

function listGuideIdsWhere(predicate) {
  return GUIDES.filter(predicate).map(({ id }) => id);
}

function hasDuplicates(values) {
  return new Set(values).size !== values.length;
}

test.each(GUIDE_IDS)('%s has every section in both languages', (guideId) => {
  expect(() => guideSchema.assert(getGuide(guideId))).not.toThrow();
});

test('there are thirty guides', () => {
  expect(GUIDE_IDS).toHaveLength(30);
});

test('every guide file is loaded under its own id', () => {
  const fileNames = GUIDES.map(({ id }) => `${id}.json`);

  expect(fileNames).toEqual(GUIDE_IDS.map((guideId) => `${guideId}.json`));
  expect(globSync('*.json', { cwd: `${__dirname}/guides` }).sort()).toEqual(fileNames.sort());
});

describe('references', () => {
  test('every event has a guide', () => {
    expect(WORSHIP_EVENTS.filter(({ guideIds }) => guideIds.length === 0)).toEqual([]);
  });

  test('every guide id of an event exists', () => {
    const guideIds = WORSHIP_EVENTS.flatMap((event) => event.guideIds);

    expect(guideIds.filter((guideId) => !GUIDE_IDS.includes(guideId))).toEqual([]);
  });

  test('every paperSetId names a paper set of its guide', () => {
    expect(
      listGuideIdsWhere(({ offerings, paperSets }) =>
        offerings.some(
          ({ paperSetId }) => paperSetId && !paperSets.some(({ id }) => id === paperSetId),
        ),
      ),
    ).toEqual([]);
  });

  test('every prayer names a step of its guide', () => {
    expect(
      listGuideIdsWhere(({ prayers, steps }) =>
        prayers.some(({ stepNumber }) => stepNumber > steps.length),
      ),
    ).toEqual([]);
  });

  test('offering ids are unique within a guide', () => {
    expect(
      listGuideIdsWhere(({ offerings }) => hasDuplicates(offerings.map(({ id }) => id))),
    ).toEqual([]);
  });

  test('every table item kind is used', () => {
    const items = GUIDES.flatMap(({ tables }) => tables.flatMap(({ rows }) => rows.flat()));

    expect(new Set(items.map(({ kind }) => kind))).toEqual(new Set(TABLE_ITEM_KINDS));
  });
});

describe('offerings and paper', () => {
  test('地基主 has five items', () => {
    expect(getGuide('dijizhu').offerings.map(({ name }) => name['zh-TW'])).toEqual([
      '雞腿便當',
      '水果',
      '米酒',
      '地基主金',
      '線香',
    ]);
  });

  test('every list includes incense', () => {
    expect(
      listGuideIdsWhere(({ offerings }) => !offerings.some(({ id }) => id === 'incense')),
    ).toEqual([]);
  });

  test('every paper set is on the list, except the boxed set of 地基主', () => {
    expect(
      listGuideIdsWhere(({ offerings, paperSets }) =>
        paperSets.some(({ id }) => !offerings.some(({ paperSetId }) => paperSetId === id)),
      ),
    ).toEqual(['dijizhu']);
  });

  test('a guide without paper says so', () => {
    expect(
      listGuideIdsWhere(({ paperSets, paperNote }) => paperSets.length === 0 && !paperNote),
    ).toEqual([]);
  });
});

describe('prayers', () => {
  const prayers = GUIDES.flatMap((guide) => guide.prayers);

  test('every prayer has the lunar date once', () => {
    const texts = prayers.flatMap((prayer) => Object.values(prayer.text));

    expect(texts.filter((prayerText) => prayerText.split('{lunarDate}').length !== 2)).toEqual([]);
  });

  test('the three prayers to 好兄弟 have no blanks', () => {
    const spiritPrayers = prayers.filter(({ recipient }) => recipient['zh-TW'].includes('好兄弟'));

    expect(
      spiritPrayers.map((prayer) => Object.values(prayer.text).join('').includes('[')),
    ).toEqual([false, false, false]);
  });
});

test.each(['chuxi', 'pudu', 'weiya'])('%s has a timeline', (guideId) => {
  expect(getGuide(guideId).timeline).toBeDefined();
});

test('getGuide rejects an unknown id', () => {
  expect(() => getGuide('unknown')).toThrow('guideId must be one of GUIDE_IDS, received unknown');
});

describe('search', () => {
  test.each([
    ['搬家', 'move-in'],
    ['好兄弟', 'pudu'],
    [' 地　基 主', 'dijizhu'],
    ['ＭＡＺＵ', 'mazu'],
    ['Moving', 'move-in'],
    ['matchmaker', 'yuelao'],
    ['玄天上帝', 'deity-birthday'],
    ['搬家要拜什麼', 'move-in'],
  ])('"%s" finds %s first', (query, expectedGuideId) => {
    expect(searchGuideIds(query)[0]).toBe(expectedGuideId);
  });

  test('a query is text, not a pattern', () => {
    expect(searchGuideIds('[a-z]+')).toEqual([]);
  });
});
