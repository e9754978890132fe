import type { Prayer } from './guide';
import type { IsoDate } from '../domain/calendar/isoDate';
import { toLunarDate } from '../domain/calendar/lunarDate';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import { getWorshipEventById, listEventDates } from '../domain/worship/worshipEvents';

/**
 * Returns the date that `prayer` states when its guide is opened for `date`. Returns undefined
 * when `date` is outside the supported range or the prayer's `lunarMonths`.
 */
export function findPrayerDate(
  { eventId, lunarMonths }: Prayer,
  date: IsoDate,
): IsoDate | undefined {
  if (!isSupportedDate(date)) return undefined;
  if (eventId) return listEventDates(getWorshipEventById(eventId), date, 1)[0];
  if (lunarMonths && !lunarMonths.includes(toLunarDate(date).lunarMonth)) return undefined;
  return date;
}
