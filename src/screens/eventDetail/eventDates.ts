import { addDays, createIsoDate, getDateParts, type IsoDate } from '../../domain/calendar/isoDate';
import { listEventDates, type WorshipEvent } from '../../domain/worship/worshipEvents';

const MONTHLY_DATE_COUNT = 3;

function listYearlyDates(event: WorshipEvent, today: IsoDate): IsoDate[] {
  const { year } = getDateParts(today);
  const yearEnd = createIsoDate(year, 12, 31);
  // A date in lunar month 11 or 12 can fall twice or never in a Gregorian year.
  const thisYearDates = listEventDates(event, createIsoDate(year, 1, 1), 2).filter(
    (date) => date <= yearEnd,
  );
  return [...thisYearDates, ...listEventDates(event, addDays(yearEnd, 1), 1)];
}

/**
 * Returns the next three dates of a monthly event, and this year's dates and the following one of
 * any other event, in ascending order. `selectedDate` is added when it is not among them.
 */
export function listDisplayedDates(
  event: WorshipEvent,
  today: IsoDate,
  selectedDate: IsoDate | undefined,
): IsoDate[] {
  const dates =
    event.tier === 'monthly'
      ? listEventDates(event, today, MONTHLY_DATE_COUNT)
      : listYearlyDates(event, today);
  return [...new Set(selectedDate ? [...dates, selectedDate] : dates)].sort();
}
