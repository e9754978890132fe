import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `undetermined` means that the system's prompt can be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  id: string;
  fireAt: Date;
  /** JSON values, passed to the tap listener. */
  data: Record<string, unknown>;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** False when Android may deliver a notification up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channel, which must exist before anything is scheduled. */
  setChannelName(name: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  showNotification(text: NotificationText): Promise<void>;
  /**
   * Calls `listener` with the data of each tapped notification, including the one that launched
   * the app. Returns a function that removes the listener.
   */
  addTapListener(listener: (data: unknown) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function createTrigger(fireAt: Date): NotificationTriggerInput {
  const { CALENDAR, DATE } = SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  // iOS converts a DATE trigger to a relative interval. UTC has no repeated or skipped times.
  return {
    type: CALENDAR,
    year: fireAt.getUTCFullYear(),
    month: fireAt.getUTCMonth() + 1,
    day: fireAt.getUTCDate(),
    hour: fireAt.getUTCHours(),
    minute: fireAt.getUTCMinutes(),
    second: 0,
    timezone: 'UTC',
  };
}

/** Android lets the user block the channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

export function createNativeNotifications(): Notifications {
  let hasRequestedPermission = false;

  // Without a handler, a notification that fires in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await getPermissionsAsync();
      if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
      // Android 13+ reports `denied` with canAskAgain both before and after the first prompt.
      return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasRequestedPermission = true;
    },
    canScheduleExactAlarms: async () =>
      (await getExactAlarmPermissionsAsync()).status === 'granted',
    openSettings: () => Linking.openSettings(),
    async openExactAlarmSettings() {
      await requestExactAlarmPermissionsAsync();
    },
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: AndroidImportance.HIGH,
      });
    },
    async listPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, fireAt, title, body, data }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: createTrigger(fireAt),
      });
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    async showNotification({ title, body }) {
      await scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    addTapListener(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
