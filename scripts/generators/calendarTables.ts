import { LunarYear, SolarTerm, type SolarDay } from 'tyme4ts';

import {
  formatStringArray,
  GENERATED_HEADER,
  listIntegers,
  type GeneratedFile,
} from './generatedFile';
import { createIsoDate, type IsoDate } from '../../src/domain/calendar/isoDate';
import { MAX_YEAR, MIN_YEAR } from '../../src/domain/calendar/supportedRange';

/** One extra year at each end, for the month and solar term that span a limit of the range. */
const YEARS = listIntegers(MIN_YEAR - 1, MAX_YEAR + 1);

/** tyme4ts date to Hong Kong Observatory date. Both instants are within a minute of midnight. */
const MONTH_START_CORRECTIONS: Record<IsoDate, IsoDate> = { '2057-09-29': '2057-09-28' };
const SOLAR_TERM_CORRECTIONS: Record<IsoDate, IsoDate> = { '1979-01-20': '1979-01-21' };

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

function toIsoDate(day: SolarDay): IsoDate {
  return createIsoDate(day.getYear(), day.getMonth(), day.getDay());
}

function formatLunarYearRow(year: number): string {
  const lunarYear = LunarYear.fromYear(year);
  const monthStartDates = lunarYear
    .getMonths()
    .map((month) => toIsoDate(month.getFirstJulianDay().getSolarDay()))
    .map((date) => MONTH_START_CORRECTIONS[date] ?? date);
  const leapMonth = lunarYear.getLeapMonth() || null;
  return `  { leapMonth: ${leapMonth}, monthStartDates: ${formatStringArray(monthStartDates)} },`;
}

export function generateLunarYears(): GeneratedFile {
  return {
    path: 'src/domain/calendar/lunarYears.generated.ts',
    content: `${GENERATED_HEADER}
export interface LunarYearRow {
  /** The number of the month that a leap month follows, or null. */
  leapMonth: number | null;
  /** In order, including the leap month. */
  monthStartDates: readonly string[];
}

export const FIRST_LUNAR_YEAR = ${YEARS[0]};

export const LUNAR_YEARS: readonly LunarYearRow[] = [
${YEARS.map(formatLunarYearRow).join('\n')}
];
`,
  };
}

/** Rounds to the nearest minute, as 中央氣象署 does, without passing midnight. */
function formatSolarTermStart(term: SolarTerm): string {
  const uncorrectedDate = toIsoDate(term.getSolarDay());
  const date = SOLAR_TERM_CORRECTIONS[uncorrectedDate] ?? uncorrectedDate;
  const time = term.getJulianDay().getSolarTime();
  if (toIsoDate(time.getSolarDay()) !== date) return `${date} --:--`;

  const exactMinute = time.getHour() * 60 + time.getMinute() + time.getSecond() / 60;
  const minuteOfDay = Math.min(Math.round(exactMinute), LAST_MINUTE_OF_DAY);
  return `${date} ${new Date(minuteOfDay * 60_000).toISOString().slice(11, 16)}`;
}

function formatSolarTermRow(year: number): string {
  // tyme4ts index 0 is 冬至 of the year before, so 1..24 is 小寒 to 冬至 of `year`.
  const starts = listIntegers(1, 24).map((index) =>
    formatSolarTermStart(SolarTerm.fromIndex(year, index)),
  );
  return `  '${starts.join(', ')}',`;
}

export function generateSolarTermStarts(): GeneratedFile {
  return {
    path: 'src/domain/calendar/solarTermStarts.generated.ts',
    content: `${GENERATED_HEADER}
export const FIRST_SOLAR_TERM_YEAR = ${YEARS[0]};

/**
 * One row a year, from 小寒 to 冬至, in UTC+8. The time is --:-- when the computed instant is not
 * on the published date. A row is one string of aligned columns; 4,872 separate ones load slowly.
 */
export const SOLAR_TERM_STARTS: readonly string[] = [
${YEARS.map(formatSolarTermRow).join('\n')}
];
`,
  };
}
