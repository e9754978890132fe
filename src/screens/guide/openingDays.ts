import { getAlmanacDay, type AlmanacDay } from '../../domain/almanac/almanacDay';
import { addDays, type IsoDate } from '../../domain/calendar/isoDate';
import { iterateDates } from '../../domain/calendar/supportedRange';
import { findNextRuleDate } from '../../domain/worship/dateRule';

export interface OpeningPeriod {
  endDate: IsoDate;
  favourableDays: AlmanacDay[];
}

const FIRST_LUNAR_DAY = 4;
const LAST_LUNAR_DAY = 15;

/**
 * Returns the first period of lunar 1/4 to 1/15 that ends on or after `fromDate`, with its days
 * that favour 開市, or null when the supported range has no such period.
 */
export function findOpeningPeriod(fromDate: IsoDate): OpeningPeriod | null {
  const endDate = findNextRuleDate(
    { type: 'lunarDate', lunarMonth: 1, lunarDay: LAST_LUNAR_DAY },
    fromDate,
  );
  if (endDate === null) return null;
  const favourableDays = [
    ...iterateDates(addDays(endDate, FIRST_LUNAR_DAY - LAST_LUNAR_DAY), endDate),
  ]
    .map(getAlmanacDay)
    .filter(
      ({ favourable, unfavourable }) =>
        favourable.includes('open-business') && !unfavourable.includes('open-business'),
    );
  return { endDate, favourableDays };
}
