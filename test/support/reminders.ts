import { act, screen } from '@testing-library/react-native';

import { launchApp, pressControl } from './renderApp';
import { createStoredItems, listStoredRecords } from './storedRecords';
import { indexById } from '../../src/domain/arrays';
import { createFakeServices } from '../fakes/fakeServices';

/** `notifications` sets fields of the fake scheduler, whose permission defaults to granted. */
export function createReminderDevice(options = {}) {
  const { now = '2027-01-10T10:00+08:00', rules = [], familyDates = [], notifications } = options;
  const services = createFakeServices({
    now,
    storedItems: createStoredItems({
      reminderRules: indexById(rules),
      familyDates: indexById(familyDates),
    }),
  });
  Object.assign(services.notifications, { permission: 'granted' }, notifications);
  return services;
}

/** Resolves once every write and sync has ended; the fakes use no timers. */
export function waitForSync() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

export async function openSettings(options) {
  const services = await launchApp(createReminderDevice(options));
  await waitForSync();
  await pressControl('設定', 'tab');
  return services;
}

export async function openReminders(options) {
  const services = await openSettings(options);
  await pressControl(/^提醒，初一十五/);
  return services;
}

export async function pressControlAndSync(name, role) {
  await pressControl(name, role);
  await waitForSync();
}

export async function enterForegroundAndSync({ lifecycle }) {
  await act(() => lifecycle.enterForeground());
  await waitForSync();
}

export function readStoredRules(services) {
  return listStoredRecords(services, 'reminderRules');
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}
