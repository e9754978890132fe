import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

// Automocking would load native modules that the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = {
  id: 'id',
  fireAt: new Date('2027-01-01T07:30+08:00'),
  title: '明天十五',
  body: '記得買水果',
  data: { date: '2027-01-02' },
};
const RESPONSE = { notification: { request: { content: { data: { date: '2027-01-02' } } } } };

beforeEach(() => jest.resetAllMocks());

test('schedules with a calendar trigger on iOS and a date trigger on Android', async () => {
  await createNativeNotifications().scheduleNotification(REQUEST);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: '明天十五', body: '記得買水果', data: { date: '2027-01-02' }, sound: true },
    trigger: {
      ios: {
        type: 'calendar',
        year: 2026,
        month: 12,
        day: 31,
        hour: 23,
        minute: 30,
        second: 0,
        timezone: 'UTC',
      },
      android: { type: 'date', date: new Date('2026-12-31T23:30Z'), channelId: 'reminders' },
    }[Platform.OS],
  });
});

test('shows a notification at once, on the reminder channel on Android', async () => {
  await createNativeNotifications().showNotification(REQUEST);

  const [{ trigger }] = scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ ios: null, android: { channelId: 'reminders' } }[Platform.OS]);
});

test('creates a high-importance channel on Android only', async () => {
  await createNativeNotifications().setChannelName('提醒');

  const importance = AndroidImportance.HIGH;
  expect(setNotificationChannelAsync.mock.calls).toEqual(
    { ios: [], android: [['reminders', { name: '提醒', importance }]] }[Platform.OS],
  );
});

test('shows a notification that fires in the foreground', async () => {
  createNativeNotifications();

  const [handler] = setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false, granted: true }, 'denied'],
])('reads %j as %s', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

test('reads a refused prompt as denied although Android could ask again', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  const notifications = createNativeNotifications();

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

test('reads a blocked Android channel as denied', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  getNotificationChannelAsync.mockResolvedValue({
    importance: AndroidImportance.NONE,
  });

  expect(await createNativeNotifications().getPermission()).toBe(
    { ios: 'granted', android: 'denied' }[Platform.OS],
  );
});

test('reports a missing exact-alarm permission', async () => {
  getExactAlarmPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await createNativeNotifications().canScheduleExactAlarms()).toBe(false);
});

test('delivers the tap that launched the app, and clears it', () => {
  getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();

  createNativeNotifications().addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ date: '2027-01-02' }]]);
  expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('delivers a tap while the app is running', () => {
  const listener = jest.fn();
  createNativeNotifications().addTapListener(listener);

  addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[{ date: '2027-01-02' }]]);
});
