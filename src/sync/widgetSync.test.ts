import { startWidgetSync } from './widgetSync';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createRule } from '../../test/support/reminderRecords';
import { startDeviceUpdates } from '../store/deviceStore';
import { createStores } from '../store/stores';

function startSync({ now = '2027-01-23T10:00+08:00', failsWrites = false } = {}) {
  const services = createFakeServices({ now });
  services.widgets.failsWrites = failsWrites;
  const stores = createStores(services);
  startDeviceUpdates(stores.device, services);
  const stopSync = startWidgetSync(stores, services);
  return {
    ...services,
    stopSync,
    updateSettings: stores.persistent.settings.getState().updateRecords,
    updateRules: stores.persistent.reminderRules.getState().updateRecords,
  };
}

function getLastSnapshot(widgets) {
  return JSON.parse(widgets.snapshots.at(-1));
}

function listLastDates(widgets) {
  return getLastSnapshot(widgets).days.map(({ date }) => date);
}

test('writes today and the next two days at launch', () => {
  expect(listLastDates(startSync().widgets)).toEqual(['2027-01-23', '2027-01-24', '2027-01-25']);
});

test('stops at the end of the supported range', () => {
  expect(listLastDates(startSync({ now: '2100-12-31T10:00+08:00' }).widgets)).toEqual([
    '2100-12-31',
  ]);
});

test('writes no day when the clock is outside the supported range', () => {
  expect(listLastDates(startSync({ now: '2101-01-01T10:00+08:00' }).widgets)).toEqual([]);
});

test('writes again when the day changes', () => {
  const { clock, widgets } = startSync();

  clock.advanceTo('2027-01-24T00:00+08:00');

  expect(listLastDates(widgets)[0]).toBe('2027-01-24');
});

test.each([
  { language: 'en' },
  { theme: 'dark' },
  { highContrast: true },
  { observesFeastDays: false },
])('writes the setting %j', async (changes) => {
  const { updateSettings, widgets } = startSync();

  await updateSettings(changes);

  expect(getLastSnapshot(widgets).preferences).toMatchObject(changes);
});

test('writes the event of a new reminder', async () => {
  const { updateRules, widgets } = startSync();
  const rule = createRule({ type: 'deityBirthday', targetId: 'yanluo-birthday' });

  await updateRules({ rule });

  expect(getLastSnapshot(widgets).preferences.remindedEventIds).toEqual(['yanluo-birthday']);
});

test('writes the system’s new font scale', () => {
  const { display, widgets } = startSync();

  display.updatePreferences({ fontScale: 1.3 });

  expect(getLastSnapshot(widgets).preferences.fontScale).toBe(1.3);
});

test('does not write for a setting that widgets ignore', async () => {
  const { updateSettings, widgets } = startSync();

  await updateSettings({ region: 'south' });

  expect(widgets.snapshots).toHaveLength(1);
});

test('reports a failed write', () => {
  const { crashReporter } = startSync({ failsWrites: true });

  expect(crashReporter.reports).toHaveLength(1);
});

test('tries a failed write again a minute later', () => {
  const { clock, widgets } = startSync({ failsWrites: true });
  widgets.failsWrites = false;

  clock.advanceTo('2027-01-23T10:01+08:00');

  expect(widgets.snapshots).toHaveLength(1);
});

test('does not write after it is stopped', async () => {
  const { stopSync, updateSettings, widgets } = startSync();

  stopSync();
  await updateSettings({ theme: 'dark' });

  expect(widgets.snapshots).toHaveLength(1);
});
