import { calendarStrings } from '../../../src/i18n/strings/calendar';
import { commonStrings } from '../../../src/i18n/strings/common';
import { dateInputStrings } from '../../../src/i18n/strings/dateInput';
import { dateSearchStrings } from '../../../src/i18n/strings/dateSearch';
import { familyDateEditorStrings } from '../../../src/i18n/strings/familyDateEditor';
import { familyDateStrings } from '../../../src/i18n/strings/familyDates';
import {
  createBirthdays,
  createFamilyDate,
  createFamilyRecords,
} from '../../support/familyRecords';
import { test } from '../layoutTest';

/** Lunar 1/3, which clashes with the rat. */
const NOW = '2027-02-08T10:00';

const HOUSEHOLD = [
  { name: '阿嬤', lunarMonth: 1, lunarDay: 3, lunarYear: 1951 },
  { name: '阿公', lunarYear: 1948 },
  { name: '小安', lunarMonth: 5, lunarDay: 10, isLeapMonth: true, lunarYear: 2009 },
  { name: '姑姑', lunarMonth: 2, lunarDay: 30 },
  { name: '保安宮廟會', kind: 'householdWorship', lunarMonth: 1, lunarDay: 16 },
  { name: '阿祖', kind: 'deathAnniversary', lunarMonth: 1, lunarDay: 9, lunarYear: 2026 },
].map(createFamilyDate);

const LONG_NAMES = [
  { name: 'W'.repeat(30) },
  { name: '𠮷'.repeat(30) },
  { name: '👵🏻阿嬤🎂' },
  { name: 'Wolfeschlegelsteinhausenberger' },
  { name: 'Grandmother Christabella', kind: 'deathAnniversary' },
].map((fields) => createFamilyDate({ lunarMonth: 1, lunarDay: 3, lunarYear: 1972, ...fields }));

async function openList(app, familyDates, launchOptions = {}) {
  await app.launchPreview({
    now: NOW,
    records: createFamilyRecords(familyDates),
    ...launchOptions,
  });
  await app.pressControl(familyDateStrings[app.language].title);
}

test('the empty list', async ({ app }) => {
  await openList(app, []);
  await app.checkScreen('family-empty');
});

test('the list', async ({ app }) => {
  await openList(app, HOUSEHOLD, { parameters: { notifications: 'granted' } });
  await app.checkScreen('family-list');
});

test('the list with long names and a denied permission', async ({ app }) => {
  await openList(app, LONG_NAMES, { parameters: { notifications: 'denied' } });
  await app.checkScreen('family-list-denied');
});

test('the full list', async ({ app }) => {
  await openList(app, createBirthdays(200), { parameters: { notifications: 'granted' } });
  await app.checkScreen('family-list-full');
});

test('the list with damaged storage', async ({ app }) => {
  await openList(app, [], { storedItems: { familyDates: '{"version":1,"rec' } });
  await app.checkScreen('family-list-damaged');
});

test('a new date and its errors', async ({ app }) => {
  const strings = familyDateEditorStrings[app.language];
  const { month, day } = dateInputStrings[app.language];
  await openList(app, []);
  await app.pressControl(familyDateStrings[app.language].add);
  await app.checkScreen('family-editor-new');
  await app.fillField(month, '5');
  await app.fillField(day, '30');
  await app.fillField(strings.yearLabels.lunarBirthday, '114');
  await app.pressControl(commonStrings[app.language].save);
  await app.checkScreen('family-editor-errors');
  await app.pressControl(strings.kinds.householdWorship, 'radio');
  await app.pressControl(dateInputStrings[app.language].leapMonth, 'switch');
  await app.checkScreen('family-editor-worship');
});

test('a new date at the limit', async ({ app }) => {
  const { animals } = dateSearchStrings[app.language];
  const familyDates = createBirthdays(200).map((fields) => ({ ...fields, lunarYear: null }));
  await app.launchPreview({ now: NOW, records: createFamilyRecords(familyDates) });
  await app.openTab('DateSearch');
  await app.pressControl(animals.title);
  await app.pressControl(animals.addFamily);
  await app.checkScreen('family-editor-limit');
});

test('a date from an ID card', async ({ app }) => {
  const strings = familyDateEditorStrings[app.language];
  const { year, month, day } = dateInputStrings[app.language];
  await openList(app, []);
  await app.pressControl(familyDateStrings[app.language].add);
  await app.fillField(strings.nameLabels.lunarBirthday, '阿嬤');
  await app.pressControl(strings.calendarSystems.gregorian, 'radio');
  await app.fillField(year, '45');
  await app.fillField(month, '2');
  await app.fillField(day, '11');
  await app.checkScreen('family-editor-gregorian');
});

test('a first death anniversary', async ({ app }) => {
  await openList(app, HOUSEHOLD.slice(-1));
  await app.pressControl(/^阿祖/);
  await app.checkScreen('family-editor-death');
});

for (const [suffix, familyDates] of [
  ['', HOUSEHOLD],
  ['-long-names', LONG_NAMES],
]) {
  test(`Today and Calendar with family dates${suffix}`, async ({ app }) => {
    const strings = calendarStrings[app.language];
    await app.launchPreview({ now: NOW, records: createFamilyRecords(familyDates) });
    await app.checkScreen(`family-today${suffix}`);
    await app.openTab('Calendar');
    await app.checkScreen(`family-month${suffix}`);
    await app.pressControl(strings.views.year, 'radio');
    await app.pressControl(strings.filters.family, 'radio');
    await app.checkScreen(`family-year${suffix}`);
  });
}
