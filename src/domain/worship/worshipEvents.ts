import { getRuleDay, matchesDateRule, type DateRule } from './dateRule';
import eventRows from './events.json';
import { getItemAt } from '../arrays';
import type { IsoDate } from '../calendar/isoDate';
import { iterateDates } from '../calendar/supportedRange';

export interface WorshipEvent {
  id: string;
  kind: 'first15' | 'feastDay' | 'deityBirthday' | 'festival';
  tier: 'major' | 'monthly' | 'minor';
  dateRule: DateRule;
  guideIds: string[];
  /** Dates that some temples, regions or families keep instead. */
  variantDateRules?: DateRule[];
  /** The monthly event that is omitted on this event's date. */
  replacedEventId?: string;
  /** True when many households start at 23:00 on the day before. */
  startsPreviousNight?: boolean;
}

export interface EventOccurrence {
  date: IsoDate;
  event: WorshipEvent;
}

const TIER_ORDER = { major: 0, monthly: 1, minor: 2 };

/** JSON imports widen literal types; events.test.ts validates every row against the schema. */
export const WORSHIP_EVENTS = eventRows as readonly WorshipEvent[];

/** For each lunar month, the events that can fall in it, in tier order. */
const CANDIDATES_BY_MONTH = Array.from({ length: 12 }, (_, monthIndex) =>
  WORSHIP_EVENTS.filter(
    ({ dateRule }) => !('lunarMonth' in dateRule) || dateRule.lunarMonth === monthIndex + 1,
  ).sort((first, second) => TIER_ORDER[first.tier] - TIER_ORDER[second.tier]),
);

export function getWorshipEventById(eventId: string): WorshipEvent {
  const event = WORSHIP_EVENTS.find(({ id }) => id === eventId);
  if (!event) throw new RangeError(`eventId must be an id in events.json, received ${eventId}`);
  return event;
}

/** Returns every event on `date`: major, then monthly, then minor. */
export function getWorshipEvents(date: IsoDate): WorshipEvent[] {
  const day = getRuleDay(date);
  const candidates = getItemAt(CANDIDATES_BY_MONTH, day.lunarMonth - 1);
  const events = candidates.filter((event) => matchesDateRule(event.dateRule, day));
  return events.filter((event) => !events.some((other) => other.replacedEventId === event.id));
}

/** Returns the occurrences from `startDate` to `endDate`, both inclusive, in ascending order. */
export function listEventOccurrences(startDate: IsoDate, endDate: IsoDate): EventOccurrence[] {
  return [...iterateDates(startDate, endDate)].flatMap((date) =>
    getWorshipEvents(date).map((event) => ({ date, event })),
  );
}

/** Returns the first `count` dates of `event` on or after `fromDate`; fewer near 2100-12-31. */
export function listEventDates(event: WorshipEvent, fromDate: IsoDate, count: number): IsoDate[] {
  const dates: IsoDate[] = [];
  for (const date of iterateDates(fromDate)) {
    if (getWorshipEvents(date).includes(event)) dates.push(date);
    if (dates.length === count) break;
  }
  return dates;
}
