import { addDays, getDateParts, type IsoDate } from '../../domain/calendar/isoDate';
import { toGregorianDate } from '../../domain/calendar/lunarDate';
import { clampToSupportedRange, MAX_YEAR } from '../../domain/calendar/supportedRange';
import { listGuideIds } from '../../domain/worship/eventGuides';
import { isPrimaryEvent, type WorshipPreferences } from '../../domain/worship/worshipDays';
import {
  getWorshipEvents,
  listEventOccurrences,
  type WorshipEvent,
} from '../../domain/worship/worshipEvents';

export interface Rite {
  guideId: string;
  /** Set in a list that spans several days. */
  date?: IsoDate;
}

export interface RiteSelection {
  rites: Rite[];
  /** The guides of the remaining events, which the list links to and does not count. */
  relatedGuideIds: string[];
}

/** Keeps the first rite of each guide. */
function createRiteSelection(rites: Rite[], allEvents: WorshipEvent[]): RiteSelection {
  const guideIds = rites.map(({ guideId }) => guideId);
  return {
    rites: rites.filter(({ guideId }, index) => guideIds.indexOf(guideId) === index),
    relatedGuideIds: listGuideIds(allEvents).filter((guideId) => !guideIds.includes(guideId)),
  };
}

/** Selects the guides of the primary events on `date`, or of all its events when it has none. */
export function selectDayRites(date: IsoDate, preferences: WorshipPreferences): RiteSelection {
  const events = getWorshipEvents(date);
  const primaryEvents = events.filter((event) => isPrimaryEvent(event, preferences));
  const listedEvents = primaryEvents.length > 0 ? primaryEvents : events;
  const rites = listedEvents.flatMap((event) => event.guideIds.map((guideId) => ({ guideId })));
  return createRiteSelection(rites, events);
}

/** Returns 除夕 and 初五 around the start of `lunarYear`. */
function getNewYearRange(lunarYear: number): { startDate: IsoDate; endDate: IsoDate } {
  const firstDay = toGregorianDate({ lunarYear, lunarMonth: 1, lunarDay: 1, isLeapMonth: false });
  if (firstDay === null) {
    throw new RangeError(`lunarYear must start in the supported range, received ${lunarYear}`);
  }
  return { startDate: addDays(firstDay, -1), endDate: addDays(firstDay, 4) };
}

/**
 * Selects the guides of the major events from 除夕 to 初五, for the first New Year that has not ended
 * by `today`. The monthly rites are only related: 春節 covers 初一, and many start 作牙 at 頭牙.
 */
export function selectNewYearRites(today: IsoDate): RiteSelection {
  const { year } = getDateParts(clampToSupportedRange(today));
  const hasEnded = getNewYearRange(year).endDate < today;
  const { startDate, endDate } = getNewYearRange(hasEnded ? Math.min(year + 1, MAX_YEAR) : year);
  const occurrences = listEventOccurrences(startDate, endDate);
  const rites = occurrences
    .filter(({ event }) => event.tier === 'major')
    .flatMap(({ date, event }) => event.guideIds.map((guideId) => ({ guideId, date })));
  const events = occurrences.map(({ event }) => event);
  return createRiteSelection(rites, events);
}
