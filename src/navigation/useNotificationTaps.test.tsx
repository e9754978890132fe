import { act, screen } from '@testing-library/react-native';

import { createFamilyDate } from '../../test/support/familyRecords';
import { createFamilyRule, createRule } from '../../test/support/reminderRecords';
import { createReminderDevice, waitForSync } from '../../test/support/reminders';
import { launchApp, pressControl } from '../../test/support/renderApp';

const BIRTHDAY = createFamilyDate();

/** Schedules the notifications, quits, and launches the app by a tap on the first one. */
async function launchAppByTap(options, changeDevice = () => {}) {
  const services = await launchApp(createReminderDevice(options));
  await waitForSync();
  await screen.unmount();
  changeDevice(services);
  services.notifications.tapNotification(services.notifications.listPending()[0]);
  await launchApp(services);
  await waitForSync();
}

async function tapNotificationWhileRunning(data) {
  const { notifications } = await launchApp(createReminderDevice());
  await waitForSync();
  await act(() => notifications.tapNotification({ data }));
}

describe('from a cold start', () => {
  test('an event’s notification opens the event', async () => {
    await launchAppByTap({ rules: [createRule()] });

    expect(screen.getByText('農曆每月十五')).toBeOnTheScreen();
  });

  test('going back from the event leads to Today', async () => {
    await launchAppByTap({ rules: [createRule()] });

    await pressControl('返回');

    expect(screen.getByRole('tab', { name: '今日' })).toBeSelected();
  });

  test('a merged notification opens the earliest day', async () => {
    const rules = [createRule({ id: 'feast', type: 'feastDay', daysAhead: 2 }), createRule()];

    await launchAppByTap({ rules });

    expect(screen.getByText('1月22日拜什麼')).toBeOnTheScreen();
  });

  test('a birthday’s notification opens the person', async () => {
    await launchAppByTap({ familyDates: [BIRTHDAY], rules: [createFamilyRule(BIRTHDAY)] });

    expect(screen.getByDisplayValue('阿嬤')).toBeOnTheScreen();
  });

  test('a deleted person’s notification opens the family dates', async () => {
    await launchAppByTap(
      { familyDates: [BIRTHDAY], rules: [createFamilyRule(BIRTHDAY)] },
      ({ storage }) => delete storage.items.familyDates,
    );

    expect(screen.getByRole('heading', { name: '家人的日子' })).toBeOnTheScreen();
  });
});

describe('while the app is running', () => {
  test('an event’s notification opens the event', async () => {
    await tapNotificationWhileRunning({ date: '2027-01-22', eventId: 'shiwu' });

    expect(screen.getByText('農曆每月十五')).toBeOnTheScreen();
  });

  test('an unknown event opens its day', async () => {
    await tapNotificationWhileRunning({ date: '2027-01-22', eventId: 'removed' });

    expect(screen.getByText('1月22日拜什麼')).toBeOnTheScreen();
  });

  test.each([undefined, {}, { date: '2101-01-01' }])('the data %j opens nothing', async (data) => {
    await tapNotificationWhileRunning(data);

    expect(screen.getByText('十二月初三')).toBeOnTheScreen();
  });
});
