import { getItemAt } from '../arrays';
import { getDateParts, type IsoDate } from './isoDate';
import { SOLAR_TERM_IDS, type SolarTermId } from './solarTermIds';
import { FIRST_SOLAR_TERM_YEAR, SOLAR_TERM_STARTS } from './solarTermStarts.generated';

export interface SolarTermPeriod {
  id: SolarTermId;
  startDate: IsoDate;
  /** `HH:mm` in UTC+8. Null when the computed instant is not on the published `startDate`. */
  startTime: string | null;
}

const COLUMN_WIDTH = 'YYYY-MM-DD HH:mm, '.length;

/** A month's first term starts before this day, and its second term after it. */
const MID_MONTH_DAY = 15;

/** `termIndex` -1 is 冬至 of the year before `year`. */
function getPeriodByIndex(year: number, termIndex: number): SolarTermPeriod {
  if (termIndex < 0) return getPeriodByIndex(year - 1, termIndex + SOLAR_TERM_IDS.length);
  const row = getItemAt(SOLAR_TERM_STARTS, year - FIRST_SOLAR_TERM_YEAR);
  const column = row.slice(termIndex * COLUMN_WIDTH);
  const time = column.slice(11, 16);
  return {
    id: getItemAt(SOLAR_TERM_IDS, termIndex),
    startDate: column.slice(0, 10),
    startTime: time === '--:--' ? null : time,
  };
}

/** Returns the two solar terms that start in the Gregorian month of `date`. */
export function getSolarTermsOfMonth(date: IsoDate): [SolarTermPeriod, SolarTermPeriod] {
  const { year, month } = getDateParts(date);
  return [getPeriodByIndex(year, month * 2 - 2), getPeriodByIndex(year, month * 2 - 1)];
}

/** Returns the latest solar term that starts on or before `date`. */
export function getSolarTermPeriod(date: IsoDate): SolarTermPeriod {
  const { year, month, day } = getDateParts(date);
  const termIndex = month * 2 - (day < MID_MONTH_DAY ? 2 : 1);
  const period = getPeriodByIndex(year, termIndex);
  return period.startDate <= date ? period : getPeriodByIndex(year, termIndex - 1);
}

/** Returns the solar term that starts on `date`, or null. */
export function findStartingSolarTerm(date: IsoDate): SolarTermId | null {
  const { id, startDate } = getSolarTermPeriod(date);
  return startDate === date ? id : null;
}

/** Returns the branch index (子 = 0) of the solar month that contains the term `termId`. */
export function getSolarMonthBranchIndex(termId: SolarTermId): number {
  return (Math.floor(SOLAR_TERM_IDS.indexOf(termId) / 2) + 1) % 12;
}
