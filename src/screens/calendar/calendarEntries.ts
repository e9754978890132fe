import { useMemo } from 'react';

import type { IsoDate } from '../../domain/calendar/isoDate';
import {
  compareDates,
  listHouseholdOccurrences,
  type FamilyDateOccurrence,
} from '../../domain/reminders/anniversary';
import { isPrimaryEvent } from '../../domain/worship/worshipDays';
import { listEventOccurrences, type EventOccurrence } from '../../domain/worship/worshipEvents';
import { useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { useWorshipPreferences } from '../../store/useSettings';

export interface EventEntry extends EventOccurrence {
  /** True when the event makes `date` a worship day for this household. */
  isPrimary: boolean;
}

export type CalendarEntry = EventEntry | FamilyDateOccurrence;

export function isFamilyEntry(entry: CalendarEntry): entry is FamilyDateOccurrence {
  return 'familyDate' in entry;
}

export function getEntryKey(entry: CalendarEntry): string {
  return `${entry.date} ${isFamilyEntry(entry) ? entry.familyDate.id : entry.event.id}`;
}

/** Returns the entries in `startDate`..`endDate` by date, with a day's worship events first. */
export function useCalendarEntries(startDate: IsoDate, endDate: IsoDate): CalendarEntry[] {
  const familyDates = useRecordList(useStores().persistent.familyDates);
  const preferences = useWorshipPreferences();
  return useMemo(
    () =>
      [
        ...listEventOccurrences(startDate, endDate).map((occurrence) => ({
          ...occurrence,
          isPrimary: isPrimaryEvent(occurrence.event, preferences),
        })),
        ...listHouseholdOccurrences(familyDates, startDate, endDate),
      ].sort(compareDates),
    [familyDates, preferences, startDate, endDate],
  );
}
