import { countDaysInMonth, createIsoDate, getDateParts, type IsoDate } from './isoDate';
import { findLunarMonthSpan, toGregorianDate, toLunarDate } from './lunarDate';
import { fromMinguoYear, toMinguoYear } from './minguoYear';
import { MAX_YEAR, MIN_YEAR } from './supportedRange';

export type CalendarSystem = 'gregorian' | 'lunar';

/** A date as the user typed it. */
export interface DateInput {
  calendarSystem: CalendarSystem;
  year: string;
  month: string;
  day: string;
  /** Applies only when `hasLeapMonth` is true for this input. */
  isLeapMonth: boolean;
}

export type DateInputError =
  { field: 'year' } | { field: 'month' } | { field: 'day'; maxDay: number } | { field: 'date' };

export type DateInputResult =
  { date: IsoDate; error: null } | { date: null; error: DateInputError };

export function createDateInput(date: IsoDate, calendarSystem: CalendarSystem): DateInput {
  if (calendarSystem === 'gregorian') {
    const { year, month, day } = getDateParts(date);
    return {
      calendarSystem,
      year: `${year}`,
      month: `${month}`,
      day: `${day}`,
      isLeapMonth: false,
    };
  }
  const { lunarYear, lunarMonth, lunarDay, isLeapMonth } = toLunarDate(date);
  return {
    calendarSystem,
    year: `${lunarYear}`,
    month: `${lunarMonth}`,
    day: `${lunarDay}`,
    isLeapMonth,
  };
}

/** Accepts full-width digits, surrounding spaces and a trailing unit such as 年. */
export function parseInteger(text: string): number | null {
  const match = /^\s*(\d+)\s*[年月日號]?\s*$/.exec(text.normalize('NFKC'));
  return match ? Number(match[1]) : null;
}

/** Reads 1..189 as a 民國 year, and returns any other integer unchanged. */
export function parseYear(text: string): number | null {
  const value = parseInteger(text.replace(/^\s*(民國|西元)/, ''));
  if (value === null) return null;
  return value >= 1 && value <= toMinguoYear(MAX_YEAR) ? fromMinguoYear(value) : value;
}

function parseYearAndMonth(input: DateInput): { year: number | null; month: number | null } {
  // January 1900 is in lunar year 1899.
  const minYear = input.calendarSystem === 'lunar' ? MIN_YEAR - 1 : MIN_YEAR;
  const year = parseYear(input.year);
  const month = parseInteger(input.month);
  return {
    year: year !== null && year >= minYear && year <= MAX_YEAR ? year : null,
    month: month !== null && month >= 1 && month <= 12 ? month : null,
  };
}

/** Returns true when the typed lunar year has a leap month with the typed month's number. */
export function hasLeapMonth(input: DateInput): boolean {
  const { year, month } = parseYearAndMonth(input);
  if (input.calendarSystem !== 'lunar' || year === null || month === null) return false;
  return findLunarMonthSpan({ lunarYear: year, lunarMonth: month, isLeapMonth: true }) !== null;
}

export function parseDateInput(input: DateInput): DateInputResult {
  const { year, month } = parseYearAndMonth(input);
  if (year === null) return { date: null, error: { field: 'year' } };
  if (month === null) return { date: null, error: { field: 'month' } };

  const isLunar = input.calendarSystem === 'lunar';
  const lunarMonth = {
    lunarYear: year,
    lunarMonth: month,
    isLeapMonth: input.isLeapMonth && hasLeapMonth(input),
  };
  const maxDay = isLunar ? findLunarMonthSpan(lunarMonth)?.dayCount : countDaysInMonth(year, month);
  if (maxDay === undefined) return { date: null, error: { field: 'month' } };
  const day = parseInteger(input.day);
  if (day === null || day < 1 || day > maxDay) {
    return { date: null, error: { field: 'day', maxDay } };
  }

  const date = isLunar
    ? toGregorianDate({ ...lunarMonth, lunarDay: day })
    : createIsoDate(year, month, day);
  return date === null ? { date: null, error: { field: 'date' } } : { date, error: null };
}

/** Converts a valid date to `calendarSystem`, and keeps the typed text of an invalid one. */
export function convertDateInput(input: DateInput, calendarSystem: CalendarSystem): DateInput {
  if (calendarSystem === input.calendarSystem) return input;
  const { date } = parseDateInput(input);
  return date === null ? { ...input, calendarSystem } : createDateInput(date, calendarSystem);
}
