import { searchGlossary } from './searchGlossary';
import { getTermText } from '../../content/terms';
import { TERM_IDS } from '../../domain/almanac/termIds';

test.each([
  ['安床', 'place-bed'],
  [' 安　床 ', 'place-bed'],
  ['搬家', 'relocate'],
  ['ＣＬＡＳＨ', 'clash'],
  ['house-spirit', 'di-ji-zhu'],
  ['壽金', 'shou-jin'],
  ['普渡', 'feed-spirits'],
])('the closest match for "%s" is %s', (query, expectedTermId) => {
  expect(searchGlossary(query).termIds[0]).toBe(expectedTermId);
});

test.each(['zh-TW', 'en'])('every %s label finds its own term first', (language) => {
  const misrankedIds = TERM_IDS.filter(
    (id) => searchGlossary(getTermText(id, language).label).termIds[0] !== id,
  );

  expect(misrankedIds).toEqual([]);
});

test.each([
  ['土地公金', 'fu-jin'],
  ['博杯', 'zhi-jiao'],
  ['moon blocks', 'zhi-jiao'],
])('the other name "%s" finds %s through its explanation', (query, expectedTermId) => {
  expect(searchGlossary(query).mentioningTermIds).toContain(expectedTermId);
});

test.each([
  ['水果', 'fruit'],
  ['芭樂', 'fruit'],
  ['mourning', 'mourning'],
])('the first question for "%s" is %s', (query, expectedQuestionId) => {
  expect(searchGlossary(query).questionIds[0]).toBe(expectedQuestionId);
});

test('a query is text, not a pattern', () => {
  expect(searchGlossary('[a-z]+')).toEqual({ termIds: [], questionIds: [], mentioningTermIds: [] });
});

test('a query of only spaces is no search', () => {
  expect(searchGlossary(' 　')).toBeNull();
});
