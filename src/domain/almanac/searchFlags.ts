import type { ActivityId } from './activityIds';
import type { AlmanacDay } from './almanacDay';

/** In display order. */
const SEARCH_FLAG_IDS = [
  'four-separations',
  'four-endings',
  'year-breaker',
  'ghost-month',
  'san-niang-sha',
] as const;

/** A reason for which many households avoid a day that the almanac lists as favourable. */
export type SearchFlagId = (typeof SEARCH_FLAG_IDS)[number];

const GHOST_MONTH = 7;
const SAN_NIANG_SHA_LUNAR_DAYS = [3, 7, 13, 18, 22, 27];

/** Returns the flags that a search for `activityId` can raise. */
export function listApplicableFlags(activityId: ActivityId): SearchFlagId[] {
  return SEARCH_FLAG_IDS.filter((id) => id !== 'san-niang-sha' || activityId === 'wedding');
}

function hasFlag(day: AlmanacDay, flagId: SearchFlagId): boolean {
  if (flagId === 'ghost-month') return day.lunarMonth === GHOST_MONTH;
  if (flagId === 'san-niang-sha') return SAN_NIANG_SHA_LUNAR_DAYS.includes(day.lunarDay);
  return day.markers.includes(flagId);
}

export function getSearchFlags(day: AlmanacDay, activityId: ActivityId): SearchFlagId[] {
  return listApplicableFlags(activityId).filter((flagId) => hasFlag(day, flagId));
}
