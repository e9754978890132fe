import { ACTIVITY_IDS, type ActivityId } from './activityIds';
import {
  getAlmanacDay,
  getDaySuitability,
  type AlmanacDay,
  type DaySuitability,
} from './almanacDay';
import { getSearchFlags } from './searchFlags';
import { countRangeDays, type SearchRange } from './searchRange';
import { BRANCHES, CYCLE_LENGTH, getDayCycleIndex, type Animal } from '../calendar/ganzhi';
import { addDays, getMonthEnd, getWeekday, type IsoDate } from '../calendar/isoDate';
import {
  getSolarMonthBranchIndex,
  getSolarTermPeriod,
  getSolarTermsOfMonth,
} from '../calendar/solarTerms';
import { MAX_DATE, MIN_DATE } from '../calendar/supportedRange';

export interface SearchCriteria {
  activityId: ActivityId;
  excludedAnimals: readonly Animal[];
  isWeekendOnly?: boolean;
  isUnflaggedOnly?: boolean;
}

export type SearchQuery = SearchCriteria & SearchRange;

/** The list is virtualised, so each visible row computes its own AlmanacDay. */
export type SearchResult = Pick<AlmanacDay, 'gregorianDate'>;

const WEEKEND_DAYS = [0, 6];

function isSuitable(day: DaySuitability, { activityId, excludedAnimals }: SearchCriteria): boolean {
  return (
    day.favourable.includes(activityId) &&
    !day.unfavourable.includes(activityId) &&
    !excludedAnimals.includes(day.clashAnimal)
  );
}

/** Returns true when any of the 720 pairs of solar month and day ganzhi suits `criteria`. */
function isEverSuitable(criteria: SearchCriteria): boolean {
  const dayCycleIndexes = [...Array(CYCLE_LENGTH).keys()];
  return BRANCHES.some((_, monthBranchIndex) =>
    dayCycleIndexes.some((dayCycleIndex) =>
      isSuitable(getDaySuitability(monthBranchIndex, dayCycleIndex), criteria),
    ),
  );
}

/** Returns true when `termId` is an activity that is favourable on some day. */
export function isSearchableActivity(termId: string): termId is ActivityId {
  const activityId = ACTIVITY_IDS.find((id) => id === termId);
  return activityId !== undefined && isEverSuitable({ activityId, excludedAnimals: [] });
}

export function isWeekend(date: IsoDate): boolean {
  return WEEKEND_DAYS.includes(getWeekday(date));
}

/** Splits `range` into parts that each lie in one solar month, which starts on a 節. */
function* iterateSolarMonthParts(range: SearchRange): Generator<SearchRange> {
  const lastDate = range.endDate < MAX_DATE ? range.endDate : MAX_DATE;
  let startDate = range.startDate > MIN_DATE ? range.startDate : MIN_DATE;
  while (startDate <= lastDate) {
    const [jie] = getSolarTermsOfMonth(startDate);
    const endDate = startDate < jie.startDate ? addDays(jie.startDate, -1) : getMonthEnd(startDate);
    yield { startDate, endDate: endDate < lastDate ? endDate : lastDate };
    startDate = addDays(endDate, 1);
  }
}

function passesFilters(date: IsoDate, criteria: SearchCriteria): boolean {
  if (criteria.isWeekendOnly && !isWeekend(date)) return false;
  if (!criteria.isUnflaggedOnly) return true;
  return getSearchFlags(getAlmanacDay(date), criteria.activityId).length === 0;
}

/** Steps through table indexes, because date arithmetic on every day would dominate the time. */
function* iterateResults(query: SearchQuery): Generator<SearchResult, undefined> {
  for (const part of iterateSolarMonthParts(query)) {
    const monthBranchIndex = getSolarMonthBranchIndex(getSolarTermPeriod(part.startDate).id);
    const startCycleIndex = getDayCycleIndex(part.startDate);
    const dayCount = countRangeDays(part);
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
      const dayCycleIndex = (startCycleIndex + dayOffset) % CYCLE_LENGTH;
      if (!isSuitable(getDaySuitability(monthBranchIndex, dayCycleIndex), query)) continue;
      const gregorianDate = addDays(part.startDate, dayOffset);
      if (passesFilters(gregorianDate, query)) yield { gregorianDate };
    }
  }
}

/** Returns the matching days of the range that lie in 1900..2100, in ascending order. */
export function searchDates(query: SearchQuery): SearchResult[] {
  return [...iterateResults(query)];
}

/** Returns the first matching day after `query.endDate`, or null when none exists up to 2100. */
export function findNextResult(query: SearchQuery): SearchResult | null {
  if (!isEverSuitable(query)) return null;
  const laterRange = { startDate: addDays(query.endDate, 1), endDate: MAX_DATE };
  return iterateResults({ ...query, ...laterRange }).next().value ?? null;
}
