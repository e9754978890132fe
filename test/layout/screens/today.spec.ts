import { expect } from '@playwright/test';

import { getTermText } from '../../../src/content/terms';
import { almanacStrings } from '../../../src/i18n/strings/almanac';
import { speechStrings } from '../../../src/i18n/strings/speech';
import { todayStrings } from '../../../src/i18n/strings/today';
import { worshipStrings } from '../../../src/i18n/strings/worship';
import { test } from '../layoutTest';

const TIMES_BY_SCREENSHOT_NAME = {
  'today-worship-day': '2027-01-23T10:00',
  'today-countdown': '2027-02-08T10:00',
  'today-eve': '2027-02-13T20:00',
  'today-several-events': '2027-09-15T10:00',
  'today-empty-list': '2027-02-05T10:00',
  'today-leap-month-solar-term': '2034-01-05T10:00',
  'today-last-date': '2100-12-31T10:00',
  'today-clock-out-of-range': '2101-01-01T10:00',
};

for (const [screenshotName, now] of Object.entries(TIMES_BY_SCREENSHOT_NAME)) {
  test(screenshotName, async ({ app }) => {
    await app.launchPreview({ now });
    await app.checkScreen(screenshotName);
  });
}

test('the first screen holds 宜 and 忌 at size M', async ({ app, page, variant }) => {
  test.skip(variant.viewport.height < 844 || variant.textSize !== 'M');
  await app.launchPreview();

  const name = almanacStrings[app.language].unfavourable;
  await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
});

test('another date with its list expanded', async ({ app }) => {
  const strings = todayStrings[app.language];
  await app.launchPreview({ now: '2027-02-07T10:00' });
  await app.pressControl(strings.nextDay);
  await app.checkScreen('today-other-date');
  await app.pressControl(strings.showAll);
  await app.checkScreen('today-expanded');
});

test('a phone without a voice', async ({ app }) => {
  await app.launchPreview({ parameters: { fault: 'no-voice' } });
  await app.pressControl(speechStrings[app.language].readAloud);
  await app.checkScreen('today-no-voice');
});

test('the list of a day with several events', async ({ app }) => {
  await app.launchPreview({ now: '2027-09-15T10:00' });
  await app.pressControl(worshipStrings[app.language].howToWorship);
  await app.checkScreen('day-events');
});

test('the sheet of an activity', async ({ app }) => {
  await app.launchPreview({ now: '2027-02-08T10:00' });
  await app.pressControl(getTermText('break-ground', app.language).label);
  await app.checkScreen('term-activity');
});

test('the sheet of the hours', async ({ app }) => {
  await app.launchPreview();
  await app.pressControl(todayStrings[app.language].now);
  await app.checkScreen('term-hours');
});

test('the sheet of a solar term', async ({ app }) => {
  await app.launchPreview();
  await app.pressControl(getTermText('dahan', app.language).label);
  await app.checkScreen('term-solar-term');
});

test('a device whose date differs from Taiwan’s', async ({ app }) => {
  await app.launchPreview({ parameters: { utcOffset: -5 } });
  await app.checkScreen('today-abroad');
});
