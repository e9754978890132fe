import { getEventText } from '../../../src/content/events';
import { indexById } from '../../../src/domain/arrays';
import { reminderEditorStrings } from '../../../src/i18n/strings/reminderEditor';
import { reminderStrings } from '../../../src/i18n/strings/reminders';
import { reminderSettingsStrings } from '../../../src/i18n/strings/reminderSettings';
import { reminderTimingStrings } from '../../../src/i18n/strings/reminderTiming';
import { createFamilyDate } from '../../support/familyRecords';
import { createFamilyRule, createRule } from '../../support/reminderRecords';
import { test } from '../layoutTest';

const FAMILY_DATES = [
  createFamilyDate({ id: 'grandmother', name: '阿嬤', lunarMonth: 1, lunarDay: 20 }),
  createFamilyDate({ id: 'long-name', name: '住在台南後壁的三姑婆'.repeat(3) }),
  createFamilyDate({ id: 'ancestor', name: '阿祖', kind: 'deathAnniversary' }),
];
const RULES = [
  createRule(),
  createRule({ id: 'feast', type: 'feastDay', daysAhead: 0, time: '07:00', enabled: false }),
  createRule({
    id: 'mazu',
    type: 'deityBirthday',
    targetId: 'mazu-birthday',
    daysAhead: 3,
    time: '19:30',
  }),
  createRule({ id: 'weiya', type: 'feastDay', targetId: 'weiya', daysAhead: 7, time: '12:55' }),
  ...FAMILY_DATES.map((familyDate) => createFamilyRule(familyDate)),
];
const RECORDS = { reminderRules: indexById(RULES), familyDates: indexById(FAMILY_DATES) };
const ONE_RULE = { reminderRules: indexById([createRule()]) };

async function openReminders(app, options) {
  await app.launchPreview(options);
  await app.openTab('Settings');
  await app.pressControl(reminderSettingsStrings[app.language].remindersHint);
}

test('the empty list', async ({ app }) => {
  await openReminders(app);
  await app.checkScreen('reminders-empty');
});

test('the rule list and a rule’s editor', async ({ app }) => {
  await openReminders(app, { records: RECORDS, parameters: { notifications: 'granted' } });
  await app.checkScreen('reminders');
  await app.pressControl(reminderStrings[app.language].ruleIsOff);
  await app.checkScreen('reminder-editor-edit');
});

for (const [problem, parameters] of Object.entries({
  denied: { notifications: 'denied' },
  undetermined: {},
  inexact: { notifications: 'granted', fault: 'no-exact-alarms' },
  failed: { notifications: 'granted', fault: 'schedule' },
})) {
  test(`the ${problem} banner`, async ({ app }) => {
    await openReminders(app, { records: ONE_RULE, parameters });
    await app.checkScreen(`reminders-${problem}`);
  });
}

test('a new rule and its picker', async ({ app }) => {
  const strings = reminderEditorStrings[app.language];
  await openReminders(app);
  await app.pressControl(reminderStrings[app.language].addRule);
  await app.checkScreen('reminder-editor');
  await app.pressControl(strings.types.deityBirthday, 'radio');
  await app.pressControl(reminderTimingStrings[app.language].dayStepper.decrementLabel);
  await app.checkScreen('reminder-editor-deities');
  await app.pressControl(strings.targetTitles.deityBirthday);
  await app.checkScreen('reminder-picker');
  await app.fillField(strings.searchLabel, 'zzz');
  await app.checkScreen('reminder-picker-no-match');
});

test('a rule with no next date', async ({ app }) => {
  await openReminders(app, { now: '2100-12-31T23:00', records: ONE_RULE });
  await app.pressControl(reminderStrings[app.language].noNextReminder);
  await app.checkScreen('reminder-editor-no-date');
});

test('an event with its own rule', async ({ app }) => {
  await app.launchPreview({ records: RECORDS, parameters: { notifications: 'denied' } });
  await app.openTab('Calendar');
  await app.pressControl(
    new RegExp(`${getEventText('weiya', app.language).name}[,，] ?(12th|十二月)`),
  );
  await app.checkScreen('event-reminders');
});

for (const permission of ['granted', 'denied']) {
  test(`Settings with the permission ${permission}`, async ({ app }) => {
    await app.launchPreview({ records: ONE_RULE, parameters: { notifications: permission } });
    await app.openTab('Settings');
    await app.pressControl(reminderSettingsStrings[app.language].sendTest);
    await app.checkScreen(`settings-notifications-${permission}`);
  });
}
