import SearchX from 'lucide-react-native/icons/search-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { getEntryKey, useCalendarEntries } from './calendarEntries';
import type { CalendarViewProps } from './calendarViewProps';
import { EntryRow } from './EntryRow';
import { filterEntries, groupByMonth, isSearchQuery, type EntryFilter } from './yearSections';
import { getAnimal, getGanzhi, getYearCycleIndex } from '../../domain/calendar/ganzhi';
import { createIsoDate, getDateParts, getMonthStart } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { almanacStrings } from '../../i18n/strings/almanac';
import { calendarStrings } from '../../i18n/strings/calendar';
import { commonStrings } from '../../i18n/strings/common';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FamilyDatesEmptyState } from '../../ui/FamilyDatesEmptyState';
import { ListBody } from '../../ui/ListBody';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useStrings } from '../../ui/useLanguage';

export function YearView({ date, header, onSelectDate }: CalendarViewProps): ReactNode {
  const strings = useStrings(calendarStrings);
  const almanac = useStrings(almanacStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const today = useToday();
  const [filter, setFilter] = useState<EntryFilter>('major');
  const [query, setQuery] = useState('');

  const { year } = getDateParts(date);
  const isCurrentYear = year === getDateParts(today).year;
  const yearStart = createIsoDate(year, 1, 1);
  const entries = useCalendarEntries(yearStart, createIsoDate(year, 12, 31));
  const sections = groupByMonth(
    filterEntries(entries, filter, query),
    isCurrentYear ? today : yearStart,
  ).map(({ monthStart, isPast, entries: items }) => {
    const month = format.formatMonth(monthStart);
    return { title: isPast ? joinFacts([month, strings.pastEvents]) : month, items };
  });

  const cycleIndex = getYearCycleIndex(year);
  const yearName = almanac.formatYearName(getGanzhi(cycleIndex), getAnimal(cycleIndex));

  return (
    <Screen
      header={header}
      footer={
        !isCurrentYear && (
          <Button
            label={strings.returnToThisYear}
            icon={Undo2}
            onPress={() => onSelectDate(today)}
          />
        )
      }
    >
      <ListBody
        scrollResetKey={yearStart}
        header={
          <>
            <PeriodStepper
              title={format.formatYear(year)}
              subtitle={joinFacts([format.formatMinguoYear(year), yearName])}
              previous={{ label: strings.previousYear, date: getMonthStart(date, -12) }}
              next={{ label: strings.nextYear, date: getMonthStart(date, 12) }}
              onSelectDate={onSelectDate}
            />
            <SearchField
              label={strings.searchLabel}
              placeholder={strings.searchPlaceholder}
              query={query}
              onChange={setQuery}
            />
            {!isSearchQuery(query) && (
              <SegmentedControl
                label={strings.filterLabel}
                options={strings.filters}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        sections={sections}
        getItemKey={getEntryKey}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={
          isSearchQuery(query) ? (
            <EmptyState
              icon={SearchX}
              title={strings.noResultsTitle}
              message={strings.noResultsMessage}
              action={{ label: strings.clearSearch, onPress: () => setQuery('') }}
            />
          ) : (
            <FamilyDatesEmptyState />
          )
        }
      />
    </Screen>
  );
}
