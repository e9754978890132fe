import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { NoResults } from './NoResults';
import { ResultRow } from './ResultRow';
import { ResultsHeader } from './ResultsHeader';
import { ResultsSummary } from './ResultsSummary';
import { toSearchQuery, type SearchViewProps } from './searchForm';
import { searchDates, type SearchResult } from '../../domain/almanac/dateSearch';
import { findRangeError } from '../../domain/almanac/searchRange';
import type { DateFormat } from '../../i18n/dates/dateFormat';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { EmptyState } from '../../ui/EmptyState';
import { ListBody, type ListSection } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';

function groupByMonth(results: SearchResult[], format: DateFormat): ListSection<SearchResult>[] {
  const sections: { title: string; items: SearchResult[] }[] = [];
  for (const result of results) {
    const title = format.formatYearMonth(result.gregorianDate);
    if (sections.at(-1)?.title !== title) sections.push({ title, items: [] });
    sections.at(-1)?.items.push(result);
  }
  return sections;
}

/** Replaces the form, so that the first result is on the first screen of a small phone. */
export function ResultsView({ form, formAddress, onChange }: SearchViewProps): ReactNode {
  const { range } = form;
  const navigation = useNavigation();
  const strings = useStrings(dateSearchStrings);
  const format = useStrings(dateFormats);

  const query = toSearchQuery(form);
  const rangeError = findRangeError(range);
  const errorTexts = rangeError && strings.range.errors[rangeError];
  const results = rangeError ? [] : searchDates(query);
  const hasResults = results.length > 0;
  const outcome = hasResults
    ? strings.results.formatCount(results.length)
    : strings.noResults.title;
  useAnnouncement(errorTexts?.title ?? outcome);

  return (
    <Screen header={<ResultsHeader onEdit={() => onChange({ isSubmitted: false })} />}>
      <ListBody
        scrollResetKey={JSON.stringify(query)}
        header={hasResults && <ResultsSummary form={form} results={results} />}
        sections={groupByMonth(results, format)}
        getItemKey={(result) => result.gregorianDate}
        renderItem={(result) => (
          <ResultRow date={result.gregorianDate} activityId={form.activityId} />
        )}
        emptyState={
          errorTexts ? (
            <EmptyState
              icon={CalendarX}
              {...errorTexts}
              action={{
                label: strings.range.edit,
                onPress: () => navigation.navigate('SearchRange', { formAddress, range }),
              }}
            />
          ) : (
            <NoResults form={form} onChange={onChange} />
          )
        }
      />
    </Screen>
  );
}
