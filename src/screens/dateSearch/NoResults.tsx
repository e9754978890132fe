import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getActivityNames } from './activityChoices';
import { toSearchQuery, type SearchViewProps } from './searchForm';
import { formatConditions, formatFullDate } from './searchTexts';
import { findNextResult } from '../../domain/almanac/dateSearch';
import { adjustRangeToInclude } from '../../domain/almanac/searchRange';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import type { DateSearchParams } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';
import { SECTION_GAP } from '../../theme/metrics';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface Suggestion {
  message: string;
  actionLabel: string;
  changes: DateSearchParams;
}

/** Names the nearest later match, and offers a range that includes it. */
export function NoResults({ form, onChange }: Omit<SearchViewProps, 'formAddress'>): ReactNode {
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).noResults;
  const { joinFacts } = useStrings(commonStrings);
  const today = useToday();

  function getSuggestion(): Suggestion {
    const nextDate = findNextResult(toSearchQuery(form))?.gregorianDate;
    if (nextDate === undefined) {
      const changes = { isSubmitted: false };
      return { message: strings.noLaterMatch, actionLabel: strings.relaxConditions, changes };
    }
    const range = adjustRangeToInclude(form.range, nextDate);
    return {
      message: strings.formatNextMatch(formatFullDate(nextDate, language)),
      actionLabel:
        range.startDate === form.range.startDate ? strings.widenRange : strings.moveRange,
      changes: { range },
    };
  }

  const { message, actionLabel, changes } = getSuggestion();
  const activityName = getActivityNames(form.activityId, language).name;
  return (
    <View style={{ gap: SECTION_GAP }}>
      <EmptyState
        icon={CalendarSearch}
        title={strings.title}
        message={message}
        action={{ label: actionLabel, onPress: () => onChange(changes) }}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {joinFacts([activityName, formatConditions(form, today, language)])}
      </Text>
    </View>
  );
}
