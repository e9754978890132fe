import type { PlannedNotification } from './notificationPlan';
import type { IsoDate } from '../calendar/isoDate';

/** What a tapped notification opens: the event or the family date if given, or else the day. */
export type NotificationTarget = { date: IsoDate; eventId?: string; familyDateId?: string };

export function getNotificationTarget({ reminders }: PlannedNotification): NotificationTarget {
  const { date, subjectKind, subjectId } = reminders[0];
  if (reminders.length > 1) return { date };
  return subjectKind === 'event' ? { date, eventId: subjectId } : { date, familyDateId: subjectId };
}
