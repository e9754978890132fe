import { expect } from '@playwright/test';

import { getTermText } from '../../../src/content/terms';
import { almanacStrings } from '../../../src/i18n/strings/almanac';
import { dateInputStrings } from '../../../src/i18n/strings/dateInput';
import { dateSearchStrings } from '../../../src/i18n/strings/dateSearch';
import { test } from '../layoutTest';

const BIRTHDAY = { kind: 'lunarBirthday', lunarMonth: 8, lunarDay: 15, isLeapMonth: false };

const FAMILY_DATES = {
  a: { ...BIRTHDAY, id: 'a', name: '阿公', lunarYear: 1948 },
  b: { ...BIRTHDAY, id: 'b', name: '阿嬤', lunarYear: 1951 },
  c: { ...BIRTHDAY, id: 'c', name: '住在台南永康的二姑婆的大女兒淑芬表姑', lunarYear: 1969 },
};

async function openSearch(app, options = {}) {
  await app.launchPreview({ now: '2027-03-01T10:00', ...options });
  await app.openTab('DateSearch');
  return dateSearchStrings[app.language];
}

async function typeEndDate(app, year, month, day) {
  const strings = dateSearchStrings[app.language];
  const fieldLabels = dateInputStrings[app.language];
  await app.pressControl(strings.range.title);
  await app.pressControl(strings.range.endpoints.endDate, 'radio');
  await app.pressControl(strings.range.typeDate);
  await app.fillField(fieldLabels.year, year);
  await app.fillField(fieldLabels.month, month);
  await app.fillField(fieldLabels.day, day);
}

test('the form and its results', async ({ app }) => {
  const strings = await openSearch(app, { records: { familyDates: FAMILY_DATES } });
  await app.checkScreen('search-form');
  await app.pressControl(strings.animals.title);
  await app.pressControl('阿公', 'switch');
  await app.pressControl(almanacStrings[app.language].animals.tiger, 'checkbox');
  await app.checkScreen('search-animals');
  await app.pressControl(strings.done);
  await app.pressControl(strings.search);
  await app.checkScreen('search-results');
});

test('the results keep their scroll position after a visit to a day', async ({ app, page }) => {
  const strings = await openSearch(app);
  await app.pressControl(strings.search);
  const row = page.getByRole('button', { name: strings.results.hours }).nth(8);
  await row.click({ trial: true });
  const expectedBox = await row.boundingBox();

  await row.click();
  await app.openTab('DateSearch');

  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('the animals without family members', async ({ app }) => {
  const strings = await openSearch(app);
  await app.pressControl(strings.animals.title);
  await app.checkScreen('search-animals-no-family');
});

test('the activity list', async ({ app }) => {
  const strings = await openSearch(app);
  const { label } = getTermText('exchange-birth-details', app.language);
  await app.pressControl(strings.activity.more);
  await app.checkScreen('search-activities');
  await app.fillField(strings.activity.searchLabel, 'zzz');
  await app.checkScreen('search-activities-no-match');
  await app.fillField(strings.activity.searchLabel, label);
  await app.pressControl(label);
  await app.checkScreen('search-form-other-activity');
});

test('the range picker', async ({ app }) => {
  const strings = await openSearch(app, { now: '2027-09-23T10:00' });
  await app.pressControl(strings.range.title);
  await app.checkScreen('search-range');
});

test('a start after the end', async ({ app }) => {
  const strings = await openSearch(app);
  await typeEndDate(app, '2027', '2', '20');
  await app.checkScreen('search-date-entry');
  await app.pressControl(strings.range.applyDate);
  await app.checkScreen('search-range-error');
  await app.pressControl(strings.done);
  await app.checkScreen('search-form-error');
  await app.pressControl(strings.search);
  await app.checkScreen('search-start-after-end');
});

test('a range over 366 days', async ({ app }) => {
  const strings = await openSearch(app);
  await typeEndDate(app, '2028', '12', '31');
  await app.pressControl(strings.range.applyDate);
  await app.pressControl(strings.done);
  await app.pressControl(strings.search);
  await app.checkScreen('search-too-long');
});

test('no result', async ({ app }) => {
  const strings = await openSearch(app);
  await typeEndDate(app, '2027', '3', '2');
  await app.pressControl(strings.range.applyDate);
  await app.pressControl(strings.done);
  await app.pressControl(strings.filters.weekendOnly, 'switch');
  await app.pressControl(strings.search);
  await app.checkScreen('search-no-results');
});

test('no later result', async ({ app }) => {
  const strings = await openSearch(app, { now: '2100-12-31T10:00' });
  await app.pressControl(strings.filters.weekendOnly, 'switch');
  await app.pressControl(strings.search);
  await app.checkScreen('search-no-later-result');
});
