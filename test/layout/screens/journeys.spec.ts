import { expect } from '@playwright/test';

import { test } from '../layoutTest';

/** Both are in Chinese, so the steps name the controls by the text that the user reads. */
const JOURNEY_VARIANT_NAMES = ['390-zh-TW-M', '320-zh-TW-L-dark-contrast'];

const FRESH_INSTALL = {
  now: '2027-01-20T10:00',
  records: { settings: { isWelcomeDismissed: false } },
};

/** ID cards give the Gregorian date with the ROC year. */
const GRANDFATHER = { name: '阿公', year: '37', month: '9', day: '17' };
/** Born on the day before the Lunar New Year of the monkey, so her animal is the goat. */
const GRANDMOTHER = { name: '阿嬤', year: '45', month: '2', day: '11' };
const DAUGHTER = { name: '淑芬', year: '63', month: '6', day: '5' };

test.skip(({ variant }) => !JOURNEY_VARIANT_NAMES.includes(variant.name));

async function fillIdCardBirthday(app, { name, year, month, day }) {
  await app.fillField('稱呼', name);
  await app.pressControl('國曆', 'radio');
  await app.fillField('年', year);
  await app.fillField('月', month);
  await app.fillField('日', day);
}

function listScheduledNotifications(page) {
  return page.evaluate(() => {
    const schedule = JSON.parse(localStorage.getItem('notificationSchedule'));
    return Object.values(schedule?.records.requestsById ?? {}).map((text) => JSON.parse(text));
  });
}

/** Cold-starts the app at `now` with a tap on the first scheduled notification. */
async function launchFromNotification(page, now) {
  await expect.poll(() => listScheduledNotifications(page)).not.toEqual([]);
  const [{ data }] = await listScheduledNotifications(page);
  const query = new URLSearchParams({
    now,
    notifications: 'granted',
    tappedNotification: JSON.stringify(data),
  });
  await page.goto(`/?${query}`);
}

async function openBackup(app) {
  await app.openTab('Settings');
  await app.pressControl('備份與換手機');
}

test('preparing 尾牙, from the notification to the market to the altar', async ({ app, page }) => {
  await app.launchPreview(FRESH_INSTALL);
  await app.checkScreen('journey-weiya-1-welcome');
  await app.pressControl('尾牙');
  await app.pressControl('提醒我', 'switch');
  await app.checkScreen('journey-weiya-2-reminder');
  await app.pressControl('儲存');

  await launchFromNotification(page, '2027-01-22T08:00');
  await page.getByRole('heading', { name: '日期' }).waitFor();
  await app.checkScreen('journey-weiya-3-event');

  await app.pressControl('1月23日的採買清單');
  await app.checkScreen('journey-weiya-4-market');
  for (const row of await page.getByRole('checkbox').all()) await row.click();
  await expect(page.getByRole('progressbar', { name: '都買齊了' })).toBeVisible();
  await page.getByText('都買齊了').last().scrollIntoViewIfNeeded();
  await app.checkScreen('journey-weiya-5-bought');
  await app.pressControl(/^(買好了|完成)$/);

  await app.pressControl(/^尾牙/);
  await app.checkScreen('journey-weiya-6-guide');
  await app.pressControl('一步一步拜');
  await app.checkScreen('journey-weiya-7-first-step');
  for (let count = 0; count < 6; count += 1) await app.pressControl('下一步');
  await app.pressControl('拜好了');
  await app.checkScreen('journey-weiya-8-finished');

  await expect(page.getByText('圓滿完成')).toBeVisible();
});

test('planning a move that avoids three family members’ animals', async ({ app, page }) => {
  await app.launchPreview(FRESH_INSTALL);
  await app.openTab('DateSearch');
  await app.checkScreen('journey-move-1-form');
  await app.pressControl('搬家', 'radio');
  await app.pressControl('不要沖到');
  await app.checkScreen('journey-move-2-animals');
  await app.pressControl('記下家人的生日');
  await fillIdCardBirthday(app, GRANDMOTHER);
  await app.pressControl('儲存');
  await app.checkScreen('journey-move-3-first-member');
  for (const member of [GRANDFATHER, DAUGHTER]) {
    await app.pressControl('再加一位家人');
    await fillIdCardBirthday(app, member);
    await app.pressControl('儲存');
  }
  for (const { name } of [GRANDMOTHER, GRANDFATHER, DAUGHTER])
    await app.pressControl(name, 'switch');
  await app.checkScreen('journey-move-4-three-animals');
  await app.pressControl('選好了');
  await expect(
    page.getByRole('button', { name: '鼠（阿公）、虎（淑芬）、羊（阿嬤）' }),
  ).toBeVisible();
  await app.checkScreen('journey-move-5-filled-form');
  await app.pressControl('找好日子');
  await app.checkScreen('journey-move-6-results');

  const results = page.getByRole('button', { name: '吉時' });
  await expect(page.getByText('不沖鼠、虎、羊')).toBeVisible();
  await expect(results.filter({ hasText: /沖[鼠虎羊]/ })).toHaveCount(0);
  await results.first().click();
  await app.checkScreen('journey-move-7-day');

  await expect(page.getByRole('button', { name: /移徙.*搬家/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^沖猴/ })).toBeVisible();
});

test('restoring two birthdays and a death anniversary on a fresh install', async ({
  app,
  page,
}) => {
  await app.launchPreview(FRESH_INSTALL);
  await app.pressControl('家人的日子');
  await app.checkScreen('journey-family-1-empty');
  await app.pressControl('新增日子');
  await app.checkScreen('journey-family-2-new');
  await fillIdCardBirthday(app, GRANDMOTHER);
  await app.checkScreen('journey-family-3-id-card');
  await app.pressControl('儲存');
  await app.pressControl('新增日子');
  await fillIdCardBirthday(app, GRANDFATHER);
  await app.pressControl('儲存');
  await app.pressControl('新增日子');
  await app.pressControl('忌日', 'radio');
  await app.fillField('稱呼', '阿祖');
  await app.fillField('月', '3');
  await app.fillField('日', '8');
  await app.checkScreen('journey-family-4-death-anniversary');
  await app.pressControl('儲存');
  await app.checkScreen('journey-family-5-list');
  await app.pressControl('返回');
  await openBackup(app);
  await app.pressControl('匯出備份檔');
  await app.checkScreen('journey-family-6-exported');

  await app.launchPreview({ ...FRESH_INSTALL, parameters: { backup: 'last-export' } });
  await openBackup(app);
  await app.checkScreen('journey-family-7-fresh-install');
  await app.pressControl('還原備份檔');
  await app.checkScreen('journey-family-8-preview');
  await app.pressControl('加到這支手機');
  await app.checkScreen('journey-family-9-restored');
  await app.pressControl('完成');
  await app.openTab('Today');
  await app.pressControl('家人的日子');
  await app.checkScreen('journey-family-10-restored-list');

  await expect(page.getByRole('button', { name: /^阿[公嬤祖]/ })).toHaveText([
    /阿嬤.*十二月三十/,
    /阿公.*八月十五/,
    /阿祖.*三月初八/,
  ]);
});
