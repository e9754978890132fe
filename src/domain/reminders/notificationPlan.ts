import {
  listReminders,
  YEARLY_WINDOW_DAYS,
  type Reminder,
  type ReminderClock,
  type ReminderSources,
} from './reminders';
import { addDays, countDaysBetween, type IsoDate } from '../calendar/isoDate';

export interface PlannedNotification {
  /** The same in every plan, so that scheduling a notification again replaces it. */
  id: string;
  fireAt: Date;
  /** One for each event or family date, earliest date first. */
  reminders: [Reminder, ...Reminder[]];
  /** True when later reminders may be missing, so the text asks the user to open the app. */
  asksToOpenApp: boolean;
}

export interface NotificationPlan {
  /** In firing order. */
  notifications: PlannedNotification[];
  /** Every reminder up to this date on the device's calendar is planned. Null when none is. */
  lastScheduledThrough: IsoDate | null;
}

/** The limit of iOS. */
export const MAX_PENDING_COUNT = 64;

export const EMPTY_PLAN: NotificationPlan = { notifications: [], lastScheduledThrough: null };

const NEAR_WINDOW_DAYS = 60;
/** Long enough for one twice-monthly rule to fill MAX_PENDING_COUNT. */
const PLAN_WINDOW_DAYS = 1000;
const MILLISECONDS_PER_DAY = 86_400_000;

function getNotificationId({ fireAt, subjectKind, subjectId }: Reminder): string {
  const instant = fireAt.toISOString();
  return subjectKind === 'deathAnniversary' ? `${instant}/${subjectId}` : instant;
}

/** Merges `reminders` that share an instant, except death anniversaries. Keeps their order. */
export function mergeReminders(reminders: readonly Reminder[]): PlannedNotification[] {
  const notificationsById = new Map<string, PlannedNotification>();
  const mergedKeys = new Set<string>();
  for (const reminder of reminders) {
    const id = getNotificationId(reminder);
    const key = `${id}/${reminder.subjectId}`;
    if (mergedKeys.has(key)) continue;
    mergedKeys.add(key);

    const notification = notificationsById.get(id);
    if (notification) {
      notification.reminders.push(reminder);
    } else {
      const { fireAt } = reminder;
      notificationsById.set(id, { id, fireAt, reminders: [reminder], asksToOpenApp: false });
    }
  }
  const notifications = [...notificationsById.values()];
  for (const notification of notifications) {
    notification.reminders.sort((first, second) => countDaysBetween(second.date, first.date));
  }
  return notifications;
}

/** Returns 0 for the next 60 days, 1 for a family date within 400 days, and 2 otherwise. */
function getPriorityRank({ fireAt, reminders }: PlannedNotification, now: Date): number {
  const daysUntil = (fireAt.getTime() - now.getTime()) / MILLISECONDS_PER_DAY;
  if (daysUntil <= NEAR_WINDOW_DAYS) return 0;
  const hasFamilyDate = reminders.some(({ subjectKind }) => subjectKind !== 'event');
  return hasFamilyDate && daysUntil <= YEARLY_WINDOW_DAYS ? 1 : 2;
}

/**
 * Selects up to 63 notifications by priority, nearest first within a rank. One more, the earliest
 * that was left out, asks the user to open the app; when all fit, the last one does.
 */
export function planNotifications(
  sources: ReminderSources,
  clock: ReminderClock,
): NotificationPlan {
  const candidates = mergeReminders(listReminders(sources, clock, PLAN_WINDOW_DAYS));
  const selected = new Set(
    [0, 1, 2]
      .flatMap((rank) => candidates.filter((item) => getPriorityRank(item, clock.now) === rank))
      .slice(0, MAX_PENDING_COUNT - 1),
  );
  const boundary = candidates.find((candidate) => !selected.has(candidate)) ?? candidates.at(-1);
  if (!boundary) return EMPTY_PLAN;
  return {
    notifications: candidates
      .filter((candidate) => selected.has(candidate) || candidate === boundary)
      .map((candidate) => ({ ...candidate, asksToOpenApp: candidate === boundary })),
    lastScheduledThrough: addDays(boundary.reminders[0].fireDate, -1),
  };
}
