import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';

import { formatFullDate } from './searchTexts';
import { findNextResult, type SearchQuery } from '../../domain/almanac/dateSearch';
import { adjustRangeToInclude } from '../../domain/almanac/searchRange';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import type { DateSearchParams } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface NoResultsProps {
  query: SearchQuery;
  onChange: (changes: DateSearchParams) => void;
}

/** Names the nearest later match, and offers a range that includes it. */
export function NoResults({ query, onChange }: NoResultsProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).noResults;
  const nextDate = findNextResult(query)?.gregorianDate;

  if (nextDate === undefined) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title={strings.title}
        message={strings.noLaterMatch}
        action={{ label: strings.relaxConditions, onPress: () => onChange({ isSubmitted: false }) }}
      />
    );
  }
  const range = adjustRangeToInclude(query, nextDate);
  return (
    <EmptyState
      icon={CalendarSearch}
      title={strings.title}
      message={strings.formatNextMatch(formatFullDate(nextDate, language))}
      action={{
        label: range.startDate === query.startDate ? strings.widenRange : strings.moveRange,
        onPress: () => onChange({ range }),
      }}
    />
  );
}
