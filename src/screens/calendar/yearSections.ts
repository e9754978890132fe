import { isFamilyEntry, type CalendarEntry } from './calendarEntries';
import { searchEventIds } from '../../content/events';
import { getMonthStart, type IsoDate } from '../../domain/calendar/isoDate';
import type { FamilyDateKind } from '../../domain/reminders/familyDate';
import { normalizeSearchText } from '../../domain/textSearch';
import { familyDateStrings } from '../../i18n/strings/familyDates';

export type EntryFilter = 'major' | 'all' | 'family';

export interface MonthSection {
  monthStart: IsoDate;
  isPast: boolean;
  entries: CalendarEntry[];
}

export function isSearchQuery(query: string): boolean {
  return normalizeSearchText(query) !== '';
}

/** The words besides its name that find a family date: its kind, in either language. */
function listKindNames(kind: FamilyDateKind): string[] {
  return Object.values(familyDateStrings).map((strings) => strings.kinds[kind]);
}

function searchEntries(entries: CalendarEntry[], query: string): CalendarEntry[] {
  const eventIds = searchEventIds(query);
  const normalizedQuery = normalizeSearchText(query);
  return entries.filter((entry) => {
    if (!isFamilyEntry(entry)) return eventIds.has(entry.event.id);
    const { name, kind } = entry.familyDate;
    return listKindNames(kind).some((kindName) =>
      normalizeSearchText(name + kindName).includes(normalizedQuery),
    );
  });
}

/** A search covers every entry, so that `filter` never hides a match. */
export function filterEntries(
  entries: CalendarEntry[],
  filter: EntryFilter,
  query: string,
): CalendarEntry[] {
  if (isSearchQuery(query)) return searchEntries(entries, query);
  if (filter === 'all') return entries;
  if (filter === 'family') return entries.filter(isFamilyEntry);
  return entries.filter((entry) => isFamilyEntry(entry) || entry.event.tier === 'major');
}

/** Groups by month, with the entries before `firstDate` in sections after all the others. */
export function groupByMonth(entries: CalendarEntry[], firstDate: IsoDate): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const entry of entries) {
    const monthStart = getMonthStart(entry.date);
    const isPast = entry.date < firstDate;
    const lastSection = sections.at(-1);
    if (lastSection?.monthStart === monthStart && lastSection.isPast === isPast) {
      lastSection.entries.push(entry);
    } else {
      sections.push({ monthStart, isPast, entries: [entry] });
    }
  }
  return [...sections.filter(({ isPast }) => !isPast), ...sections.filter(({ isPast }) => isPast)];
}
