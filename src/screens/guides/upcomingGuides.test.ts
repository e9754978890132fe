import { isNewYearShoppingSeason, listUpcomingGuides } from './upcomingGuides';
import { DEFAULT_PREFERENCES } from '../../../test/support/worshipPreferences';

function listGuideIds(today, preferences = DEFAULT_PREFERENCES) {
  return listUpcomingGuides(today, preferences).map(({ guideId }) => guideId);
}

test('starts with today’s guide', () => {
  expect(listGuideIds('2027-01-23')).toEqual(['weiya', 'songshen', 'chuxi']);
});

test('lists a guide once when two of the days share it', () => {
  expect(listGuideIds('2027-11-28')).toEqual(['chuyi-shiwu', 'tudigong']);
});

test('omits a monthly rite that the household does not observe', () => {
  expect(listGuideIds('2027-11-28', { ...DEFAULT_PREFERENCES, observesFeastDays: false })).toEqual([
    'chuyi-shiwu',
    'dongzhi',
  ]);
});

test.each([
  ['2027-01-07', false],
  ['2027-01-08', true],
  ['2027-02-05', true],
  ['2027-02-06', false],
])('the New Year shopping season on %s is %s', (today, expectedResult) => {
  expect(isNewYearShoppingSeason(today)).toBe(expectedResult);
});
