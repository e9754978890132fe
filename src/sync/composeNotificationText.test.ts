import { composeNotificationText } from './composeNotificationText';
import { createFamilyDate } from '../../test/support/familyRecords';
import { createFamilyRule, createRule } from '../../test/support/reminderRecords';
import { indexById } from '../domain/arrays';
import { createLocalInstant } from '../domain/calendar/localTime';
import { planNotifications } from '../domain/reminders/notificationPlan';
import { WORSHIP_EVENTS } from '../domain/worship/worshipEvents';
import { preparationStrings } from '../i18n/strings/preparations';

function composeTexts(rules, { familyDates = [], language = 'zh-TW' } = {}) {
  const familyDatesById = indexById(familyDates);
  const familyRules = familyDates.map((familyDate) => createFamilyRule(familyDate));
  const { notifications } = planNotifications(
    { rules: [...rules, ...familyRules], familyDatesById },
    { now: new Date('2027-01-10T10:00'), createLocalInstant },
  );
  return notifications.map((item) => composeNotificationText(item, { language, familyDatesById }));
}

test('says what, when and what to prepare', () => {
  expect(composeTexts([createRule()])[0]).toEqual({
    title: '明天十五，記得買水果',
    body: '1月22日（週五），農曆十二月十五。上香敬茶，供鮮花水果。',
  });
});

test('says the same in English', () => {
  expect(composeTexts([createRule()], { language: 'en' })[0]).toEqual({
    title: 'Tomorrow: Full Moon',
    body: 'Remember to buy fruit. Fri Jan 22, 12th lunar month 15th. Offer incense, tea, flowers and fruit.',
  });
});

test.each([
  ['festival', 'dongzhi', 3, '3 天後冬至，記得買湯圓'],
  ['festival', 'duanwu', 0, '今天端午，記得準備粽子'],
  ['deityBirthday', 'jigong-birthday', 2, '後天是濟公聖誕，記得準備鮮花水果'],
])('the title for the %s %s, %i days ahead, is %s', (type, targetId, daysAhead, expectedTitle) => {
  expect(composeTexts([createRule({ type, targetId, daysAhead })])[0].title).toBe(expectedTitle);
});

test('names the person of a birthday', () => {
  expect(composeTexts([], { familyDates: [createFamilyDate()] })[0]).toEqual({
    title: '明天是阿嬤的農曆生日',
    body: '9月15日（週三），農曆八月十五。記得準備壽麵，說聲生日快樂。',
  });
});

test('uses the memorial text for a death anniversary', () => {
  const familyDates = [createFamilyDate({ kind: 'deathAnniversary', name: '阿祖' })];

  expect(composeTexts([], { familyDates })[0]).toEqual({
    title: '明天是阿祖的忌日',
    body: '9月15日（週三），農曆八月十五。請備妥飯菜，上香追思。',
  });
});

test('calls the first death anniversary 對年', () => {
  const familyDates = [
    createFamilyDate({ kind: 'deathAnniversary', name: '阿祖', lunarYear: 2026 }),
  ];

  expect(composeTexts([], { familyDates })[0].title).toBe('明天是阿祖的對年');
});

test('gives each reminder of a merged notification a line', () => {
  const rules = [createRule(), createRule({ id: 'feast', type: 'feastDay', daysAhead: 2 })];

  expect(composeTexts(rules)[0]).toEqual({
    title: '明天十五，另外還有 1 件事',
    body: '1月22日（週五）十五，記得買水果。\n1月23日（週六）尾牙，記得準備牲禮和刈包。',
  });
});

test('the last notification asks the user to open the app', () => {
  expect(composeTexts([createRule()]).at(-1).body).toMatch(
    /^請打開一次 App，後面的提醒才會繼續。\n/,
  );
});

test('every preparation belongs to an event', () => {
  const eventIds = WORSHIP_EVENTS.map(({ id }) => id);

  const keys = Object.keys(preparationStrings['zh-TW']);

  expect(keys.filter((key) => !eventIds.includes(key))).toEqual(['default']);
});
