import type { FamilyDate } from './familyDate';
import { addDays, getDateParts, type IsoDate } from '../calendar/isoDate';
import { findLunarMonthSpan, type LunarDate, type LunarMonth } from '../calendar/lunarDate';
import { clampToSupportedRange, MAX_DATE, MIN_DATE } from '../calendar/supportedRange';

export type AnnualLunarDate = Omit<LunarDate, 'lunarYear'>;

/** The fields of a family date that determine when it occurs. */
export type FamilyDateSchedule = Omit<FamilyDate, 'id' | 'name'>;

export interface Anniversary {
  date: IsoDate;
  /** True when day 29 replaces day 30 because the month has 29 days. */
  usesDay29: boolean;
  /** True when the regular month replaces a leap month that the year does not have. */
  usesRegularMonth: boolean;
  /** True for 對年. */
  isFirstDeathAnniversary: boolean;
}

export interface FamilyDateOccurrence extends Anniversary {
  familyDate: FamilyDate;
}

const MONTHS_PER_REGULAR_YEAR = 12;

/** Returns null when `month` does not exist or is outside the lunar years 1899..2100. */
function findAnniversaryInMonth(month: LunarMonth, lunarDay: number): Anniversary | null {
  const span = findLunarMonthSpan(month);
  if (span === null) return null;
  return {
    date: addDays(span.startDate, Math.min(lunarDay, span.dayCount) - 1),
    usesDay29: lunarDay > span.dayCount,
    usesRegularMonth: false,
    isFirstDeathAnniversary: false,
  };
}

function findAnniversaryInYear(annualDate: AnnualLunarDate, lunarYear: number): Anniversary | null {
  const { lunarMonth, lunarDay, isLeapMonth } = annualDate;
  const anniversary = findAnniversaryInMonth({ lunarYear, lunarMonth, isLeapMonth }, lunarDay);
  if (anniversary !== null || !isLeapMonth) return anniversary;
  const fallback = findAnniversaryInMonth({ lunarYear, lunarMonth, isLeapMonth: false }, lunarDay);
  return fallback && { ...fallback, usesRegularMonth: true };
}

function getNextLunarMonth({ lunarYear, lunarMonth, isLeapMonth }: LunarMonth): LunarMonth {
  const leapMonth = { lunarYear, lunarMonth, isLeapMonth: true };
  if (!isLeapMonth && findLunarMonthSpan(leapMonth) !== null) return leapMonth;
  return lunarMonth === MONTHS_PER_REGULAR_YEAR
    ? { lunarYear: lunarYear + 1, lunarMonth: 1, isLeapMonth: false }
    : { lunarYear, lunarMonth: lunarMonth + 1, isLeapMonth: false };
}

/** 對年 is twelve lunar months after the death, counting a leap month. */
function findFirstDeathAnniversary(deathDate: LunarDate): Anniversary | null {
  let month: LunarMonth = deathDate;
  for (let monthCount = 0; monthCount < MONTHS_PER_REGULAR_YEAR; monthCount += 1) {
    month = getNextLunarMonth(month);
  }
  const anniversary = findAnniversaryInMonth(month, deathDate.lunarDay);
  return anniversary && { ...anniversary, isFirstDeathAnniversary: true };
}

/** Returns null before the year of the birth, and up to the year of the death. */
function findScheduledAnniversary(
  schedule: FamilyDateSchedule,
  lunarYear: number,
): Anniversary | null {
  const { kind, lunarYear: originYear } = schedule;
  if (originYear !== null && lunarYear < originYear) return null;
  if (kind === 'deathAnniversary' && originYear !== null) {
    if (lunarYear === originYear) return null;
    if (lunarYear === originYear + 1) {
      return findFirstDeathAnniversary({ ...schedule, lunarYear: originYear });
    }
  }
  return findAnniversaryInYear(schedule, lunarYear);
}

/** Yields the supported dates in `startDate`..`endDate` that `findInYear` returns, ascending. */
function* iterateAnniversaries(
  findInYear: (lunarYear: number) => Anniversary | null,
  startDate: IsoDate,
  endDate: IsoDate,
): Generator<Anniversary, undefined> {
  // Months 11 and 12 of the previous lunar year can be in the Gregorian year of `startDate`.
  const firstYear = getDateParts(clampToSupportedRange(startDate)).year - 1;
  const lastYear = getDateParts(clampToSupportedRange(endDate)).year;
  for (let lunarYear = firstYear; lunarYear <= lastYear; lunarYear += 1) {
    const anniversary = findInYear(lunarYear);
    if (anniversary === null || anniversary.date < MIN_DATE || anniversary.date > MAX_DATE)
      continue;
    if (anniversary.date >= startDate && anniversary.date <= endDate) yield anniversary;
  }
}

/**
 * Returns the first date on or after `fromDate`, or null past 2100. A leap-month date uses the
 * regular month in a year without that leap month, and day 30 becomes day 29 in a short month.
 */
export function getNextAnniversary(annualDate: AnnualLunarDate, fromDate: IsoDate): IsoDate | null {
  const [anniversary] = iterateAnniversaries(
    (lunarYear) => findAnniversaryInYear(annualDate, lunarYear),
    fromDate,
    MAX_DATE,
  );
  return anniversary?.date ?? null;
}

/** Like `getNextAnniversary`, but applies 對年 and never precedes the birth or the death. */
export function findNextOccurrence(
  schedule: FamilyDateSchedule,
  fromDate: IsoDate,
): Anniversary | null {
  const [anniversary] = iterateAnniversaries(
    (lunarYear) => findScheduledAnniversary(schedule, lunarYear),
    fromDate,
    MAX_DATE,
  );
  return anniversary ?? null;
}

/** Returns the occurrences from `startDate` to `endDate`, both inclusive, in ascending order. */
export function listFamilyDateOccurrences(
  familyDate: FamilyDate,
  startDate: IsoDate,
  endDate: IsoDate,
): FamilyDateOccurrence[] {
  const anniversaries = iterateAnniversaries(
    (lunarYear) => findScheduledAnniversary(familyDate, lunarYear),
    startDate,
    endDate,
  );
  return Array.from(anniversaries, (anniversary) => ({ ...anniversary, familyDate }));
}

export function compareDates(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** Returns the occurrences of all `familyDates` in `startDate`..`endDate`, in ascending order. */
export function listHouseholdOccurrences(
  familyDates: readonly FamilyDate[],
  startDate: IsoDate,
  endDate: IsoDate,
): FamilyDateOccurrence[] {
  return familyDates
    .flatMap((familyDate) => listFamilyDateOccurrences(familyDate, startDate, endDate))
    .sort(compareDates);
}

/** Returns `familyDates` by next date, followed by those that have none before 2101. */
export function sortByNextOccurrence(
  familyDates: readonly FamilyDate[],
  fromDate: IsoDate,
): FamilyDate[] {
  const dateAfterRange = addDays(MAX_DATE, 1);
  return familyDates
    .map((familyDate) => ({
      familyDate,
      date: findNextOccurrence(familyDate, fromDate)?.date ?? dateAfterRange,
    }))
    .sort(compareDates)
    .map(({ familyDate }) => familyDate);
}
