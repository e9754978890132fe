import { searchEventIds } from '../../content/events';
import { getMonthStart, type IsoDate } from '../../domain/calendar/isoDate';
import { normalizeSearchText } from '../../domain/textSearch';
import type { EventOccurrence } from '../../domain/worship/worshipEvents';

export type TierFilter = 'major' | 'all';

export interface MonthSection {
  monthStart: IsoDate;
  isPast: boolean;
  occurrences: EventOccurrence[];
}

export function isSearchQuery(query: string): boolean {
  return normalizeSearchText(query) !== '';
}

/** A search covers every tier, so that `tierFilter` never hides a match. */
export function filterOccurrences(
  occurrences: EventOccurrence[],
  tierFilter: TierFilter,
  query: string,
): EventOccurrence[] {
  if (isSearchQuery(query)) {
    const eventIds = searchEventIds(query);
    return occurrences.filter(({ event }) => eventIds.has(event.id));
  }
  return occurrences.filter(({ event }) => tierFilter === 'all' || event.tier === 'major');
}

/** Groups by month, with the occurrences before `firstDate` in sections after all the others. */
export function groupByMonth(occurrences: EventOccurrence[], firstDate: IsoDate): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const occurrence of occurrences) {
    const monthStart = getMonthStart(occurrence.date);
    const isPast = occurrence.date < firstDate;
    const lastSection = sections.at(-1);
    if (lastSection?.monthStart === monthStart && lastSection.isPast === isPast) {
      lastSection.occurrences.push(occurrence);
    } else {
      sections.push({ monthStart, isPast, occurrences: [occurrence] });
    }
  }
  return [...sections.filter(({ isPast }) => !isPast), ...sections.filter(({ isPast }) => isPast)];
}
