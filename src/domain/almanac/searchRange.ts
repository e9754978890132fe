import {
  addDays,
  countDaysBetween,
  createIsoDate,
  getDateParts,
  getMonthEnd,
  getMonthStart,
  type IsoDate,
} from '../calendar/isoDate';
import { clampToSupportedRange } from '../calendar/supportedRange';

/** Both ends are inclusive. */
export interface SearchRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export type SearchRangeError = 'start-after-end' | 'too-long';

const MAX_SEARCH_DAY_COUNT = 366;

export function countRangeDays({ startDate, endDate }: SearchRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function findRangeError(range: SearchRange): SearchRangeError | null {
  if (range.startDate > range.endDate) return 'start-after-end';
  return countRangeDays(range) > MAX_SEARCH_DAY_COUNT ? 'too-long' : null;
}

/**
 * Ends the day before the same date `monthCount` months after `startDate`, or on the last day of
 * that month when it has no such date, and no later than 2100-12-31.
 */
export function createPresetRange(startDate: IsoDate, monthCount: number): SearchRange {
  const { year, month, day } = getDateParts(startDate);
  const endDate = createIsoDate(year, month + monthCount, day - 1);
  const monthEnd = getMonthEnd(getMonthStart(startDate, monthCount));
  return { startDate, endDate: clampToSupportedRange(endDate < monthEnd ? endDate : monthEnd) };
}

/**
 * Returns `range` widened to end on `laterDate`. Where that would exceed 366 days, returns a range
 * of `range`'s length that starts on `laterDate`.
 */
export function adjustRangeToInclude(range: SearchRange, laterDate: IsoDate): SearchRange {
  const widenedRange = { startDate: range.startDate, endDate: laterDate };
  if (findRangeError(widenedRange) === null) return widenedRange;
  const endDate = addDays(laterDate, countRangeDays(range) - 1);
  return { startDate: laterDate, endDate: clampToSupportedRange(endDate) };
}
