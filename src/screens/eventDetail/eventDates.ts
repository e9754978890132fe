import { addDays, createIsoDate, getDateParts, type IsoDate } from '../../domain/calendar/isoDate';
import { listEventDates, type WorshipEvent } from '../../domain/worship/worshipEvents';

export interface EventDate {
  date: IsoDate;
  relation: 'thisYear' | 'next' | 'other';
}

const MONTHLY_DATE_COUNT = 3;

function listYearlyDates(event: WorshipEvent, today: IsoDate): EventDate[] {
  const { year } = getDateParts(today);
  const yearEnd = createIsoDate(year, 12, 31);
  // A date in lunar month 11 or 12 can fall twice or never in a Gregorian year.
  const thisYearDates = listEventDates(event, createIsoDate(year, 1, 1), 2).filter(
    (date) => date <= yearEnd,
  );
  return [
    ...thisYearDates.map((date): EventDate => ({ date, relation: 'thisYear' })),
    ...listEventDates(event, addDays(yearEnd, 1), 1).map((date): EventDate => ({
      date,
      relation: 'next',
    })),
  ];
}

/**
 * Returns the next three dates of a monthly event, and this year's dates and the following one of
 * any other event, in ascending order. `selectedDate` is added when it is not among them.
 */
export function listDisplayedDates(
  event: WorshipEvent,
  today: IsoDate,
  selectedDate: IsoDate | undefined,
): EventDate[] {
  const dates =
    event.tier === 'monthly'
      ? listEventDates(event, today, MONTHLY_DATE_COUNT).map((date): EventDate => ({
          date,
          relation: 'other',
        }))
      : listYearlyDates(event, today);
  if (selectedDate !== undefined && !dates.some(({ date }) => date === selectedDate)) {
    dates.push({ date: selectedDate, relation: 'other' });
  }
  return dates.sort((first, second) => (first.date < second.date ? -1 : 1));
}
