import { getWorshipSummary } from './worshipDays';
import { DEFAULT_PREFERENCES } from '../../../test/support/worshipPreferences';

function listCountdowns(date, preferences = DEFAULT_PREFERENCES) {
  return getWorshipSummary(date, preferences).upcomingDays.map((day) => [
    day.primaryEvents[0].id,
    day.daysUntil,
  ]);
}

test('an ordinary day lists the next three worship days', () => {
  expect(listCountdowns('2027-02-08')).toEqual([
    ['jieshen', 1],
    ['kaigong', 2],
    ['tiangong-birthday', 6],
  ]);
});

test('a worship day lists only the next one', () => {
  expect(listCountdowns('2027-01-23')).toEqual([['songshen', 8]]);
});

test('a minor event is secondary on its own day', () => {
  expect(getWorshipSummary('2027-02-11', DEFAULT_PREFERENCES)).toMatchObject({
    worshipDay: null,
    secondaryEvents: [{ id: 'qingshui-zushi-birthday' }],
  });
});

test('a minor event with its own reminder makes a worship day', () => {
  const preferences = { ...DEFAULT_PREFERENCES, remindedEventIds: ['qingshui-zushi-birthday'] };

  expect(listCountdowns('2027-02-10', preferences)).toEqual([['qingshui-zushi-birthday', 1]]);
});

test('a monthly kind that the household does not observe is secondary', () => {
  const preferences = { ...DEFAULT_PREFERENCES, observesFeastDays: false };

  expect(getWorshipSummary('2027-01-09', preferences)).toMatchObject({
    worshipDay: null,
    secondaryEvents: [{ id: 'zuoya-2' }],
  });
});

test('尾牙 stays a worship day for a household without 作牙', () => {
  const preferences = { ...DEFAULT_PREFERENCES, observesFirst15: false, observesFeastDays: false };

  expect(listCountdowns('2027-01-10', preferences)[0]).toEqual(['weiya', 13]);
});

test.each([
  ['2027-01-30', 'songshen'],
  ['2027-02-04', 'chuxi'],
  ['2027-02-05', 'chunjie'],
  ['2027-02-13', 'tiangong-birthday'],
  ['2027-02-19', 'yuanxiao'],
  ['2027-11-11', 'xiayuan'],
  ['2027-02-08', undefined],
])('%s is the eve of %s', (date, expectedEventId) => {
  expect(getWorshipSummary(date, DEFAULT_PREFERENCES).eveEvent?.id).toBe(expectedEventId);
});

test.each([
  ['2027-02-07', true],
  ['2027-02-21', true],
  ['2027-03-23', false],
])('isFeastBeforeTouya on %s is %s', (date, expectedValue) => {
  expect(getWorshipSummary(date, DEFAULT_PREFERENCES).isFeastBeforeTouya).toBe(expectedValue);
});

test('the countdown stops at the end of the range', () => {
  expect(listCountdowns('2100-12-30')).toEqual([['chuyi', 1]]);
});
