import { act, screen } from '@testing-library/react-native';

import { createFamilyDate } from '../../../test/support/familyRecords';
import { createFamilyRule, createRule } from '../../../test/support/reminderRecords';
import {
  getSwitch,
  openReminders,
  pressControlAndSync,
  readStoredRules,
  waitForSync,
} from '../../../test/support/reminders';
import { pressControl } from '../../../test/support/renderApp';

const UNDETERMINED_PERMISSION = { permission: 'undetermined' };

describe('the list', () => {
  test('when empty, adds 初一十五 in one tap', async () => {
    const services = await openReminders();

    await pressControlAndSync('初一、十五提醒我');

    expect(readStoredRules(services)).toEqual([createRule({ id: expect.any(String) })]);
  });

  test('shows when a rule fires next', async () => {
    await openReminders({ rules: [createRule()] });

    expect(screen.getByText('前 1 天・早上8:00')).toBeOnTheScreen();
    expect(screen.getByText('下次：1月21日 週四')).toBeOnTheScreen();
  });

  test('moves to the following date once a reminder has fired', async () => {
    const { clock } = await openReminders({ now: '2027-01-21T07:59+08:00', rules: [createRule()] });

    await act(() => clock.advanceTo('2027-01-21T08:00+08:00'));
    await waitForSync();

    expect(screen.getByText('下次：2月5日 週五')).toBeOnTheScreen();
  });

  test('switching a rule off cancels its notifications', async () => {
    const { notifications } = await openReminders({ rules: [createRule()] });

    await pressControlAndSync('初一、十五', 'switch');

    expect(notifications.listPending()).toEqual([]);
  });

  test('shows a family rule under the person’s name', async () => {
    const birthday = createFamilyDate();

    await openReminders({ familyDates: [birthday], rules: [createFamilyRule(birthday)] });

    expect(getSwitch('阿嬤')).toBeChecked();
    expect(screen.getByText('下次：9月14日 週二')).toBeOnTheScreen();
  });

  test('omits rules whose target no longer exists', async () => {
    const rules = [
      createFamilyRule(createFamilyDate()),
      createRule({ type: 'festival', targetId: 'removed' }),
    ];

    await openReminders({ rules });

    expect(screen.queryAllByRole('switch')).toEqual([]);
  });

  test('renders only the first rows of 200 people', async () => {
    const familyDates = Array.from({ length: 200 }, (_, index) =>
      createFamilyDate({ id: `${index}` }),
    );

    await openReminders({ familyDates, rules: familyDates.map((date) => createFamilyRule(date)) });

    expect(screen.getAllByRole('switch')).toHaveLength(9);
  });

  test('says that there is no next date when the clock is past 2100', async () => {
    await openReminders({ now: '2101-06-01T10:00+08:00', rules: [createRule()] });

    expect(screen.getByText('查不到下一次的日子')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    const { notifications } = await openReminders({
      rules: [createRule()],
      notifications: UNDETERMINED_PERMISSION,
    });

    expect(notifications.promptCount).toBe(0);
  });

  test('is requested when the first rule is enabled', async () => {
    const { notifications } = await openReminders({ notifications: UNDETERMINED_PERMISSION });

    await pressControlAndSync('初一、十五提醒我');

    expect(notifications.promptCount).toBe(1);
    expect(notifications.listPending()).toHaveLength(64);
  });

  test('shows the banner when the prompt is refused', async () => {
    await openReminders({ notifications: { ...UNDETERMINED_PERMISSION, promptAnswer: 'denied' } });

    await pressControlAndSync('初一、十五提醒我');

    expect(screen.getByRole('alert')).toHaveTextContent(/手機沒有開通知/);
  });

  test('can be requested from the banner for restored rules', async () => {
    const { notifications } = await openReminders({
      rules: [createRule()],
      notifications: UNDETERMINED_PERMISSION,
    });

    await pressControlAndSync('允許通知');

    expect(notifications.listPending()).toHaveLength(64);
  });

  test('for exact alarms has its own explanation and settings link', async () => {
    const { notifications } = await openReminders({
      rules: [createRule()],
      notifications: { hasExactAlarmPermission: false },
    });

    await pressControl('去打開「鬧鐘與提醒」');

    expect(screen.getByRole('alert')).toHaveTextContent(/提醒可能會晚到/);
    expect(notifications.openedSettings).toEqual(['exactAlarms']);
  });
});

test('a failed sync can be retried from its banner', async () => {
  const { notifications } = await openReminders({
    rules: [createRule()],
    notifications: { maxScheduleCallCount: 10 },
  });
  notifications.maxScheduleCallCount = Infinity;

  await pressControlAndSync('再試一次');

  expect(notifications.listPending()).toHaveLength(64);
  expect(screen.queryByRole('alert')).toBeNull();
});
