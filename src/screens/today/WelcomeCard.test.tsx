import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createRule } from '../../../test/support/reminderRecords';
import { launchApp, pressControl, renderApp, restartApp } from '../../../test/support/renderApp';
import {
  createStoredItems,
  listStoredRecords,
  readStoredRecords,
} from '../../../test/support/storedRecords';

const TITLE = '歡迎，需要這些嗎？';
const LARGER_TEXT = '字大一點';
const REMINDER = '提醒我初一十五';
const STORED_RULE = createRule({ daysAhead: 2, time: '19:00' });

function renderAppWithRule(rule) {
  return renderApp({ storedItems: createStoredItems({ reminderRules: { rule } }) });
}

test('a first launch shows the card', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('a first launch requests no permission', async () => {
  const { notifications } = await renderApp();

  expect(notifications.promptCount).toBe(0);
});

test('a dismissed card stays hidden after a restart', async () => {
  const services = await renderApp();

  await pressControl('收起歡迎卡片');
  await restartApp(services);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('one tap sets size L and confirms it', async () => {
  const services = await renderApp();

  await pressControl(LARGER_TEXT, 'switch');

  expect(readStoredRecords(services, 'settings')).toEqual({ textSize: 'L' });
  expect(screen.getByText('字放大了。')).toBeOnTheScreen();
});

test('a second tap restores size M', async () => {
  const services = await renderApp();

  await pressControl(LARGER_TEXT, 'switch');
  await pressControl(LARGER_TEXT, 'switch');

  expect(readStoredRecords(services, 'settings')).toEqual({ textSize: 'M' });
});

test('one tap saves the reminder and confirms its time', async () => {
  const services = await renderApp();

  await pressControl(REMINDER, 'switch');

  expect(listStoredRecords(services, 'reminderRules')).toMatchObject([
    { type: 'first15', targetId: null, daysAhead: 1, time: '08:00', enabled: true },
  ]);
  expect(screen.getByText('提醒設在前 1 天，早上8:00。')).toBeOnTheScreen();
});

test('turning the reminder on requests the permission', async () => {
  const { notifications } = await renderApp();

  await pressControl(REMINDER, 'switch');

  expect(notifications.promptCount).toBe(1);
});

test('a refused permission is explained', async () => {
  const services = createFakeServices({ now: '2027-01-23T10:00+08:00' });
  services.notifications.promptAnswer = 'denied';
  await launchApp(services);

  await pressControl(REMINDER, 'switch');

  expect(await screen.findByText('手機沒有開通知')).toBeOnTheScreen();
});

test('a reminder is not confirmed while the permission is denied', async () => {
  const services = createFakeServices({ now: '2027-01-23T10:00+08:00' });
  services.notifications.promptAnswer = 'denied';
  await launchApp(services);

  await pressControl(REMINDER, 'switch');
  await screen.findByText('手機沒有開通知');

  expect(screen.queryByText(/^提醒設在/)).toBeNull();
});

test('an existing reminder shows as on', async () => {
  await renderAppWithRule(STORED_RULE);

  expect(screen.getByRole('switch', { name: REMINDER })).toBeChecked();
});

test('turning the reminder off keeps its rule, disabled', async () => {
  const services = await renderAppWithRule(STORED_RULE);

  await pressControl(REMINDER, 'switch');

  expect(readStoredRecords(services, 'reminderRules')).toEqual({
    rule: { ...STORED_RULE, enabled: false },
  });
});

test('a disabled rule is enabled instead of duplicated', async () => {
  const services = await renderAppWithRule({ ...STORED_RULE, enabled: false });

  await pressControl(REMINDER, 'switch');

  expect(readStoredRecords(services, 'reminderRules')).toEqual({ rule: STORED_RULE });
});
