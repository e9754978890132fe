import { getWorshipEvents, type WorshipEvent } from './worshipEvents';
import { addDays, countDaysBetween, type IsoDate } from '../calendar/isoDate';
import { toLunarDate } from '../calendar/lunarDate';
import { iterateDates, MAX_DATE } from '../calendar/supportedRange';

export interface WorshipPreferences {
  /** The monthly kinds that the household observes (「我家拜」). */
  observesFirst15: boolean;
  observesFeastDays: boolean;
  /** A minor event with its own enabled reminder makes a worship day. */
  remindedEventIds: readonly string[];
}

export interface WorshipDay {
  date: IsoDate;
  /** The events that make `date` a worship day. */
  primaryEvents: [WorshipEvent, ...WorshipEvent[]];
}

export interface UpcomingWorshipDay extends WorshipDay {
  daysUntil: number;
}

export interface WorshipSummary {
  /** Null when the date is not a worship day. */
  worshipDay: WorshipDay | null;
  /** The date's events that do not make it a worship day. */
  secondaryEvents: WorshipEvent[];
  /** The next worship day after a worship day, and the next three after any other day. */
  upcomingDays: UpcomingWorshipDay[];
  /** The next day's event that many households start at 23:00 on the date. */
  eveEvent: WorshipEvent | null;
  /** True on the feast days of lunar month 1, which many skip because they precede 頭牙. */
  isFeastBeforeTouya: boolean;
}

export function isPrimaryEvent(event: WorshipEvent, preferences: WorshipPreferences): boolean {
  if (event.tier === 'major') return true;
  if (event.tier === 'minor') return preferences.remindedEventIds.includes(event.id);
  return event.kind === 'first15' ? preferences.observesFirst15 : preferences.observesFeastDays;
}

/** Returns null when `date` is not a worship day. */
export function findWorshipDay(date: IsoDate, preferences: WorshipPreferences): WorshipDay | null {
  const [leadEvent, ...otherEvents] = getWorshipEvents(date).filter((event) =>
    isPrimaryEvent(event, preferences),
  );
  return leadEvent ? { date, primaryEvents: [leadEvent, ...otherEvents] } : null;
}

/** Returns the first `count` worship days after `date`; fewer near 2100-12-31. */
export function listUpcomingWorshipDays(
  date: IsoDate,
  count: number,
  preferences: WorshipPreferences,
): UpcomingWorshipDay[] {
  const days: UpcomingWorshipDay[] = [];
  for (const laterDate of iterateDates(addDays(date, 1))) {
    const worshipDay = findWorshipDay(laterDate, preferences);
    if (worshipDay) days.push({ ...worshipDay, daysUntil: countDaysBetween(date, laterDate) });
    if (days.length === count) break;
  }
  return days;
}

export function getWorshipSummary(date: IsoDate, preferences: WorshipPreferences): WorshipSummary {
  const events = getWorshipEvents(date);
  const nextDayEvents = date < MAX_DATE ? getWorshipEvents(addDays(date, 1)) : [];
  const worshipDay = findWorshipDay(date, preferences);
  return {
    worshipDay,
    secondaryEvents: events.filter((event) => !isPrimaryEvent(event, preferences)),
    upcomingDays: listUpcomingWorshipDays(date, worshipDay ? 1 : 3, preferences),
    eveEvent: nextDayEvents.find((event) => event.startsPreviousNight) ?? null,
    isFeastBeforeTouya:
      toLunarDate(date).lunarMonth === 1 && events.some((event) => event.kind === 'feastDay'),
  };
}
