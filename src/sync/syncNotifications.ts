import { composeNotificationText } from './composeNotificationText';
import type { IsoDate } from '../domain/calendar/isoDate';
import { resolveLanguage, type Language } from '../domain/language';
import {
  EMPTY_PLAN,
  MAX_PENDING_COUNT,
  planNotifications,
} from '../domain/reminders/notificationPlan';
import { getNotificationTarget } from '../domain/reminders/notificationTarget';
import { notificationStrings } from '../i18n/strings/notifications';
import type { NotificationRequest } from '../services/notifications';
import type { Services } from '../services/services';
import type { Stores } from '../store/stores';

function getLanguage({ persistent, device }: Stores): Language {
  const { language } = persistent.settings.getState().records;
  return resolveLanguage(language, device.getState().languageCode);
}

/** True when stored rules or family dates may be missing from the stores. */
function hasUnreadRecords({ persistent }: Stores): boolean {
  return [persistent.reminderRules, persistent.familyDates].some((store) => {
    const { problem } = store.getState();
    return problem !== null && problem !== 'save-failed';
  });
}

function planRequests(
  stores: Stores,
  { clock }: Services,
): { requests: NotificationRequest[]; lastScheduledThrough: IsoDate | null } {
  const rules = Object.values(stores.persistent.reminderRules.getState().records);
  const familyDatesById = stores.persistent.familyDates.getState().records;
  const { notifications, lastScheduledThrough } =
    stores.notificationStatus.getState().permission === 'granted'
      ? planNotifications(
          { rules, familyDatesById },
          { now: clock.getNow(), createLocalInstant: clock.createLocalInstant },
        )
      : EMPTY_PLAN;
  const language = getLanguage(stores);
  const requests = notifications.map((notification) => ({
    id: notification.id,
    fireAt: notification.fireAt,
    data: getNotificationTarget(notification),
    ...composeNotificationText(notification, { language, familyDatesById }),
  }));
  return { requests, lastScheduledThrough };
}

/**
 * Makes the device's pending notifications equal the current plan. With `isIndexReliable`, skips
 * those that are pending and unchanged according to the stored index. Runs must not overlap.
 * Resolves to whether the index now describes the device.
 */
export async function syncNotifications(
  stores: Stores,
  services: Services,
  isIndexReliable: boolean,
): Promise<boolean> {
  const { notifications } = services;
  const { notificationStatus, notificationSchedule } = stores;

  await notificationSchedule.getState().synchronize();
  await notifications.setChannelName(notificationStrings[getLanguage(stores)].channelName);
  const permission = await notifications.getPermission();
  const canScheduleExactAlarms = await notifications.canScheduleExactAlarms();
  // Android fixes an alarm's precision when it is scheduled.
  const canSkipUnchanged =
    isIndexReliable &&
    canScheduleExactAlarms === notificationStatus.getState().canScheduleExactAlarms;
  notificationStatus.setState({ permission, canScheduleExactAlarms });

  const pendingIds = new Set(await notifications.listPendingIds());
  const { requests, lastScheduledThrough } = planRequests(stores, services);

  // A pending notification may come from an unread record, so none is cancelled or replaced.
  if (hasUnreadRecords(stores)) {
    const missingRequests = requests.filter(({ id }) => !pendingIds.has(id));
    const freeSlotCount = Math.max(MAX_PENDING_COUNT - pendingIds.size, 0);
    for (const request of missingRequests.slice(0, freeSlotCount)) {
      await notifications.scheduleNotification(request);
    }
    return false;
  }

  const indexedRequests = notificationSchedule.getState().records.requestsById;
  const requestsById = Object.fromEntries(
    requests.map((request) => [request.id, JSON.stringify(request)]),
  );
  // Cancelling first keeps the pending count within the limit.
  for (const id of pendingIds) {
    if (!(id in requestsById)) await notifications.cancelNotification(id);
  }
  for (const request of requests) {
    const { id } = request;
    const isUnchanged = pendingIds.has(id) && indexedRequests[id] === requestsById[id];
    if (!canSkipUnchanged || !isUnchanged) await notifications.scheduleNotification(request);
  }
  await notificationSchedule.getState().updateRecords({ requestsById, lastScheduledThrough });
  return true;
}
