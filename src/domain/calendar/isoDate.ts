/** A Gregorian date as `YYYY-MM-DD`. String order equals chronological order. */
export type IsoDate = string;

export interface DateParts {
  year: number;
  /** 1..12 */
  month: number;
  day: number;
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `timestamp` (milliseconds since the epoch) in UTC. */
export function getUtcDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Out-of-range parts carry over: month 13 is January of `year` + 1, and day 0 precedes day 1. */
export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return getUtcDate(Date.UTC(year, month - 1, day));
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function isIsoDate(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && getUtcDate(timestamp) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function countDaysInMonth(year: number, month: number): number {
  return getDateParts(createIsoDate(year, month + 1, 0)).day;
}

/** Returns day 1 of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const { year, month } = getDateParts(date);
  return createIsoDate(year, month + monthOffset, 1);
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return addDays(getMonthStart(date, 1), -1);
}
