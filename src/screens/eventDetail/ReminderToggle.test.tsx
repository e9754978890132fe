import { screen } from '@testing-library/react-native';

import { createRule } from '../../../test/support/reminderRecords';
import {
  createReminderDevice,
  getSwitch,
  pressControlAndSync,
  readStoredRules,
  waitForSync,
} from '../../../test/support/reminders';
import { launchApp, pressControl } from '../../../test/support/renderApp';

function createWeiyaRule(fields) {
  return createRule({ type: 'feastDay', targetId: 'weiya', ...fields });
}

async function openWeiya(rules) {
  const services = await launchApp(createReminderDevice({ rules }));
  await waitForSync();
  await pressControl('月曆', 'tab');
  await pressControl(/，尾牙，十二月十六/);
  return services;
}

test('switching on opens the editor for the event, and saving turns the switch on', async () => {
  const services = await openWeiya([]);

  await pressControl('提醒我', 'switch');
  await pressControlAndSync('儲存');

  expect(readStoredRules(services)).toMatchObject([{ type: 'feastDay', targetId: 'weiya' }]);
  expect(getSwitch('提醒我')).toBeChecked();
});

test('switching on reuses a disabled rule', async () => {
  const services = await openWeiya([createWeiyaRule({ enabled: false, daysAhead: 5 })]);

  await pressControl('提醒我', 'switch');
  await pressControlAndSync('儲存並打開提醒');

  expect(readStoredRules(services)).toEqual([createWeiyaRule({ daysAhead: 5 })]);
});

test('switching off disables only the event’s own rules', async () => {
  const services = await openWeiya([
    createWeiyaRule({ id: 'first' }),
    createWeiyaRule({ id: 'second', daysAhead: 3 }),
    createRule({ id: 'all', type: 'feastDay' }),
  ]);

  await pressControlAndSync('提醒我', 'switch');

  expect(readStoredRules(services).map(({ enabled }) => enabled)).toEqual([false, false, true]);
});

test('an event can have a second rule', async () => {
  const services = await openWeiya([createWeiyaRule()]);

  await pressControl('再加一個提醒');
  await pressControl('多提前一天');
  await pressControlAndSync('儲存');

  expect(readStoredRules(services).map(({ daysAhead }) => daysAhead)).toEqual([1, 2]);
});

test('names a broader rule that covers the event', async () => {
  await openWeiya([createRule({ type: 'feastDay' })]);

  expect(screen.getByText('「初二、十六作牙」的提醒已經包含這一天。')).toBeOnTheScreen();
});
