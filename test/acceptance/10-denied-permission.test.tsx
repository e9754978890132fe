import { screen } from '@testing-library/react-native';

import { createRule } from '../support/reminderRecords';
import {
  getSwitch,
  openReminders,
  pressControlAndSync,
  enterForegroundAndSync,
} from '../support/reminders';
import { pressControl } from '../support/renderApp';

async function enableRuleWhileDenied() {
  const services = await openReminders({
    rules: [createRule({ enabled: false })],
    notifications: { permission: 'denied' },
  });
  await pressControlAndSync('初一、十五', 'switch');
  return services;
}

test('a rule can be enabled while notifications are denied', async () => {
  await enableRuleWhileDenied();

  expect(getSwitch('初一、十五')).toBeChecked();
});

test('a banner explains it and links to the system settings', async () => {
  const { notifications } = await enableRuleWhileDenied();

  await pressControl('去設定打開');

  expect(screen.getByRole('alert')).toHaveTextContent(/手機沒有開通知/);
  expect(notifications.openedSettings).toEqual(['app']);
});

test('no notification is pending', async () => {
  const { notifications } = await enableRuleWhileDenied();

  expect(notifications.listPending()).toEqual([]);
});

test('granting the permission schedules everything on return', async () => {
  const services = await enableRuleWhileDenied();

  services.notifications.permission = 'granted';
  await enterForegroundAndSync(services);

  expect(services.notifications.listPending()).toHaveLength(64);
  expect(screen.queryByRole('alert')).toBeNull();
});
