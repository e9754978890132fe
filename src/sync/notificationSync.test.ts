import { startNotificationSync } from './notificationSync';
import { createFamilyDate } from '../../test/support/familyRecords';
import { createFamilyRule, createRule } from '../../test/support/reminderRecords';
import { createReminderDevice, waitForSync } from '../../test/support/reminders';
import { readStoredRecords } from '../../test/support/storedRecords';
import { startDeviceUpdates } from '../store/deviceStore';
import { createStores } from '../store/stores';

function createDevice({ rules = [createRule()], familyDates = [] } = {}) {
  const familyRules = familyDates.map((familyDate) => createFamilyRule(familyDate));
  return createReminderDevice({ rules: [...rules, ...familyRules], familyDates });
}

async function launchSync(services = createDevice()) {
  const stores = createStores(services);
  await Promise.all(
    Object.values(stores.persistent).map((store) => store.getState().synchronize()),
  );
  startDeviceUpdates(stores.device, services);
  const stopSync = startNotificationSync(stores, services);
  await waitForSync();
  return {
    ...services,
    stores,
    stopSync,
    updateRecords: (name, changes) => stores.persistent[name].getState().updateRecords(changes),
    enterForeground() {
      services.lifecycle.enterForeground();
      return waitForSync();
    },
  };
}

/** Returns a device on which the app has scheduled its notifications and then quit. */
async function createScheduledDevice(options) {
  const services = createDevice(options);
  (await launchSync(services)).stopSync();
  return services;
}

describe('triggers', () => {
  test('launch schedules the plan and stores its index', async () => {
    const app = await launchSync();

    const records = readStoredRecords(app, 'notificationSchedule');
    expect(Object.keys(records.requestsById)).toEqual(await app.notifications.listPendingIds());
    expect(records.lastScheduledThrough).toBe('2029-08-08');
  });

  test('every launch schedules everything again', async () => {
    const { notifications } = await launchSync(await createScheduledDevice());

    expect(notifications.scheduleCallCount).toBe(128);
  });

  test('returning to the foreground does not reschedule unchanged notifications', async () => {
    const app = await launchSync();

    await app.enterForeground();

    expect(app.notifications.scheduleCallCount).toBe(64);
  });

  test('returning a year later extends the schedule', async () => {
    const app = await launchSync();

    app.clock.setTime('2028-01-10T10:00+08:00');
    await app.enterForeground();

    expect(app.notifications.listPending()).toHaveLength(64);
  });

  test('disabling the only rule cancels everything', async () => {
    const app = await launchSync();

    await app.updateRecords('reminderRules', { rule: createRule({ enabled: false }) });
    await waitForSync();

    expect(app.notifications.listPending()).toEqual([]);
  });

  test('renaming a family date rewrites its notification', async () => {
    const app = await launchSync(createDevice({ rules: [], familyDates: [createFamilyDate()] }));

    await app.updateRecords('familyDates', {
      阿嬤: createFamilyDate({ id: '阿嬤', name: '外婆' }),
    });
    await waitForSync();

    expect(app.notifications.listPending()[0].title).toBe('明天是外婆的農曆生日');
  });

  test('changing the language rewrites the notifications', async () => {
    const app = await launchSync();

    await app.updateRecords('settings', { language: 'en' });
    await waitForSync();

    expect(app.notifications.listPending()[0].title).toMatch(/^Tomorrow: Full Moon/);
  });

  test('changing the language renames the channel', async () => {
    const app = await launchSync();

    await app.updateRecords('settings', { language: 'en' });
    await waitForSync();

    expect(app.notifications.channelName).toBe('Worship and family reminders');
  });

  test('changing the time zone keeps the time on the device’s clock', async () => {
    const app = await launchSync();

    app.clock.setUtcOffset(540);
    app.clock.advanceTo('2027-01-10T10:01+08:00');
    await waitForSync();

    expect(app.notifications.listPending()[0].fireAt).toEqual(new Date('2027-01-21T08:00+09:00'));
  });

  test('revoking the permission cancels everything', async () => {
    const app = await launchSync();

    app.notifications.permission = 'denied';
    await app.enterForeground();

    expect(app.notifications.listPending()).toEqual([]);
  });

  test('granting exact alarms schedules the inexact ones again', async () => {
    const services = createDevice();
    services.notifications.hasExactAlarmPermission = false;
    const app = await launchSync(services);

    app.notifications.hasExactAlarmPermission = true;
    await app.enterForeground();

    expect(app.notifications.scheduleCallCount).toBe(128);
  });
});

describe('failures', () => {
  test('a run that fails midway has scheduled the nearest notifications', async () => {
    const services = createDevice();
    services.notifications.maxScheduleCallCount = 1;

    const { notifications } = await launchSync(services);

    expect(notifications.listPending().map(({ title }) => title)).toEqual(['明天十五，記得買水果']);
  });

  test('the next run repairs one that failed midway, even when the change was undone', async () => {
    const app = await launchSync();
    const expectedRequests = app.notifications.listPending();
    app.notifications.maxScheduleCallCount = 74;
    await app.updateRecords('settings', { language: 'en' });
    await waitForSync();

    app.notifications.maxScheduleCallCount = Infinity;
    await app.updateRecords('settings', { language: 'zh-TW' });
    await waitForSync();

    expect(app.notifications.listPending()).toEqual(expectedRequests);
  });

  test('changes during a run cause one more run, which applies the last of them', async () => {
    const app = await launchSync();
    const { promise, resolve: resumeRun } = Promise.withResolvers();
    const { scheduleNotification } = app.notifications;
    app.notifications.scheduleNotification = (request) =>
      promise.then(() => scheduleNotification(request));
    for (const time of ['09:00', '10:00', '11:00']) {
      await app.updateRecords('reminderRules', { rule: createRule({ time }) });
      await waitForSync();
    }

    resumeRun();
    await waitForSync();

    const utcHours = app.notifications.listPending().map(({ fireAt }) => fireAt.getUTCHours());
    expect(utcHours).toEqual(Array(64).fill(3));
    expect(app.notifications.scheduleCallCount).toBe(3 * 64);
  });

  test('a rule that could not be saved is still scheduled', async () => {
    const app = await launchSync();
    app.storage.failsWrites = true;

    await app.updateRecords('reminderRules', { rule: createRule({ time: '09:00' }) });
    await waitForSync();

    expect(app.notifications.listPending()[0].fireAt).toEqual(new Date('2027-01-21T09:00+08:00'));
  });

  test('a corrupt index is rebuilt', async () => {
    const services = createDevice();
    services.storage.items.notificationSchedule = '{';

    const { stores } = await launchSync(services);

    expect(stores.notificationSchedule.getState().records.lastScheduledThrough).toBe('2029-08-08');
  });

  test.each([
    ['storage fails to read', (storage) => (storage.failsReads = true)],
    ['the rules are corrupt', ({ items }) => (items.reminderRules = '{')],
    ['the family dates are corrupt', ({ items }) => (items.familyDates = '{')],
    ['the rules are from a newer version', ({ items }) => (items.reminderRules = '{"version":9}')],
  ])('pending notifications are kept when %s', async (_name, injectStorageFault) => {
    const services = await createScheduledDevice({ familyDates: [createFamilyDate()] });
    const expectedRequests = services.notifications.listPending();
    injectStorageFault(services.storage);

    const { notifications } = await launchSync(services);

    expect(notifications.listPending()).toEqual(expectedRequests);
  });

  test('valid rules are scheduled beside an invalid one', async () => {
    const rules = [createRule(), createRule({ id: 'invalid', time: '25:00' })];

    const { notifications } = await launchSync(createDevice({ rules }));

    expect(notifications.listPending()).toHaveLength(64);
  });
});

test('one launch delivers a year of 初一十五 and ten birthdays', async () => {
  const familyDates = Array.from({ length: 10 }, (_, index) =>
    createFamilyDate({
      id: `person-${index}`,
      name: `家人${index}`,
      lunarMonth: index + 1,
      lunarDay: 20,
    }),
  );
  const { clock, notifications } = await createScheduledDevice({ familyDates });

  clock.setTime('2028-01-10T10:00+08:00');

  const titles = notifications.listDelivered().map(({ title }) => title);
  expect(titles.filter((title) => /^明天(初一|十五)/.test(title))).toHaveLength(25);
  expect(titles.filter((title) => title.includes('生日'))).toEqual(
    familyDates.map(({ name }) => `明天是${name}的農曆生日`),
  );
});
