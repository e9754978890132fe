import { getItemAt } from '../arrays';
import { addDays, countDaysBetween, getDateParts, type IsoDate } from './isoDate';
import { FIRST_LUNAR_YEAR, LUNAR_YEARS, type LunarYearRow } from './lunarYears.generated';
import { assertSupportedDate, isSupportedDate, MAX_YEAR } from './supportedRange';

export interface LunarMonth {
  lunarYear: number;
  /** 1..12. A leap month has the number of the month before it. */
  lunarMonth: number;
  isLeapMonth: boolean;
}

export interface LunarDate extends LunarMonth {
  /** 1..30 */
  lunarDay: number;
}

export interface LunarMonthSpan {
  startDate: IsoDate;
  dayCount: number;
}

function getYearRow(lunarYear: number): LunarYearRow {
  return getItemAt(LUNAR_YEARS, lunarYear - FIRST_LUNAR_YEAR);
}

function getNewYearDate(lunarYear: number): IsoDate {
  return getItemAt(getYearRow(lunarYear).monthStartDates, 0);
}

export function toLunarDate(date: IsoDate): LunarDate {
  assertSupportedDate(date);
  const { year } = getDateParts(date);
  const lunarYear = date < getNewYearDate(year) ? year - 1 : year;
  const { leapMonth, monthStartDates } = getYearRow(lunarYear);
  const monthIndex = monthStartDates.findLastIndex((startDate) => startDate <= date);
  const isFromLeapMonthOn = leapMonth !== null && monthIndex >= leapMonth;
  return {
    lunarYear,
    lunarMonth: isFromLeapMonthOn ? monthIndex : monthIndex + 1,
    lunarDay: countDaysBetween(getItemAt(monthStartDates, monthIndex), date) + 1,
    isLeapMonth: monthIndex === leapMonth,
  };
}

/** Returns null when the month does not exist, or `lunarYear` is outside 1899..2100. */
export function findLunarMonthSpan(month: LunarMonth): LunarMonthSpan | null {
  const { lunarYear, lunarMonth, isLeapMonth } = month;
  if (lunarYear < FIRST_LUNAR_YEAR || lunarYear > MAX_YEAR) return null;
  const { leapMonth, monthStartDates } = getYearRow(lunarYear);
  if (isLeapMonth && lunarMonth !== leapMonth) return null;

  const isFromLeapMonthOn = isLeapMonth || (leapMonth !== null && lunarMonth > leapMonth);
  const monthIndex = isFromLeapMonthOn ? lunarMonth : lunarMonth - 1;
  const startDate = monthStartDates[monthIndex];
  if (startDate === undefined) return null;
  const nextStartDate = monthStartDates[monthIndex + 1] ?? getNewYearDate(lunarYear + 1);
  return { startDate, dayCount: countDaysBetween(startDate, nextStartDate) };
}

/** Returns null when `lunarDate` does not exist or is outside the supported range. */
export function toGregorianDate(lunarDate: LunarDate): IsoDate | null {
  const span = findLunarMonthSpan(lunarDate);
  if (span === null || lunarDate.lunarDay < 1 || lunarDate.lunarDay > span.dayCount) return null;
  const date = addDays(span.startDate, lunarDate.lunarDay - 1);
  return isSupportedDate(date) ? date : null;
}

export function isLastDayOfLunarMonth(lunarDate: LunarDate): boolean {
  return lunarDate.lunarDay === findLunarMonthSpan(lunarDate)?.dayCount;
}
