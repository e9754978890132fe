import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';
import { isIsoDate } from '../domain/calendar/isoDate';

const scheduleSchema = type({
  '+': 'reject',
  /** The scheduled-notification index: the JSON of each request, by notification id. */
  requestsById: 'Record<string, string>',
  /** Every reminder up to this date on the device's calendar is scheduled. Null when none is. */
  lastScheduledThrough: type('string').narrow(isIsoDate).or('null'),
});

/** What the last complete sync scheduled on the device. */
export type NotificationSchedule = typeof scheduleSchema.infer;

const EMPTY_SCHEDULE: NotificationSchedule = { requestsById: {}, lastScheduledThrough: null };

export const NOTIFICATION_SCHEDULE_FORMAT: StorageFormat<NotificationSchedule> = {
  storageKey: 'notificationSchedule',
  migrations: [],
  isValidRecord: (name, value) => scheduleSchema.allows({ ...EMPTY_SCHEDULE, [name]: value }),
  defaultRecords: EMPTY_SCHEDULE,
};
