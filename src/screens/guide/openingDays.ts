import { searchDates } from '../../domain/almanac/dateSearch';
import { addDays, type IsoDate } from '../../domain/calendar/isoDate';
import { findNextRuleDate } from '../../domain/worship/dateRule';

export interface OpeningPeriod {
  endDate: IsoDate;
  /** The dates that favour 開市. */
  dates: IsoDate[];
}

const FIRST_LUNAR_DAY = 4;
const LAST_LUNAR_DAY = 15;

/**
 * Returns the first period of lunar 1/4 to 1/15 that ends on or after `fromDate`, or null when the
 * supported range has none.
 */
export function findOpeningPeriod(fromDate: IsoDate): OpeningPeriod | null {
  const endDate = findNextRuleDate(
    { type: 'lunarDate', lunarMonth: 1, lunarDay: LAST_LUNAR_DAY },
    fromDate,
  );
  if (endDate === null) return null;
  const startDate = addDays(endDate, FIRST_LUNAR_DAY - LAST_LUNAR_DAY);
  const results = searchDates({
    activityId: 'open-business',
    startDate,
    endDate,
    excludedAnimals: [],
  });
  return { endDate, dates: results.map(({ gregorianDate }) => gregorianDate) };
}
