import { screen } from '@testing-library/react-native';

import { createRule } from '../../../test/support/reminderRecords';
import { openSettings, pressControlAndSync } from '../../../test/support/reminders';
import { pressControl } from '../../../test/support/renderApp';

test.each([
  ['granted', '已經打開'],
  ['undetermined', '還沒允許'],
  ['denied', '沒有打開'],
])('shows the permission %s as %s', async (permission, expectedText) => {
  await openSettings({ notifications: { permission } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the system settings', async () => {
  const { notifications } = await openSettings();

  await pressControl('手機通知設定');

  expect(notifications.openedSettings).toEqual(['app']);
});

test('shows the date that reminders are scheduled through', async () => {
  await openSettings({ rules: [createRule()] });

  expect(screen.getByText('2029年8月8日')).toBeOnTheScreen();
});

test('the test button asks for the permission and shows a notification at once', async () => {
  const { notifications } = await openSettings({ notifications: { permission: 'undetermined' } });

  await pressControlAndSync('傳通知試試');

  expect(notifications.listDelivered().map(({ title }) => title)).toEqual(['通知沒問題']);
});

test.each([
  [{ permission: 'denied' }, /手機沒有開通知/],
  [{ maxScheduleCallCount: 0 }, /沒有傳成功/],
])('with %j the test button says why nothing arrived', async (notifications, expectedText) => {
  await openSettings({ notifications });

  await pressControlAndSync('傳通知試試');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('the test notification leaves a full schedule intact', async () => {
  const { notifications } = await openSettings({ rules: [createRule()] });

  await pressControlAndSync('傳通知試試');

  expect(notifications.listDelivered()).toHaveLength(1);
  expect(notifications.listPending()).toHaveLength(64);
});
