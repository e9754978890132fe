import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventText } from '../../content/events';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import type { UpcomingWorshipDay } from '../../domain/worship/worshipDays';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { worshipStrings } from '../../i18n/strings/worship';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface UpcomingRowProps {
  upcomingDay: UpcomingWorshipDay;
  /** False when the countdown starts from a date other than today. */
  isFromToday: boolean;
  variant: 'first' | 'later' | 'afterWorshipDay';
  onPress: () => void;
}

const NO_BREAK_SPACE = '\u00A0';

function renderWithLargeDigits(text: string): ReactNode[] {
  // With a capture group, split puts the matches at the odd indexes.
  return text.split(/(\d+)/).map((segment, index) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <Text key={index} variant="sectionTitle" color="secondary">
        {segment}
      </Text>
    ),
  );
}

export function UpcomingRow(props: UpcomingRowProps): ReactNode {
  const { upcomingDay, isFromToday, variant, onPress } = props;
  const { date, daysUntil, primaryEvents } = upcomingDay;
  const language = useLanguage();
  const strings = useStrings(worshipStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);

  const name = getEventText(primaryEvents[0].id, language).shortName;
  const lunarDate = format.formatLunarDate(toLunarDate(date));
  const sentence = strings.formatNextSentence(lunarDate, name, daysUntil);
  const countdown = isFromToday
    ? format.formatCountdown(daysUntil)
    : strings.formatDaysAfter(daysUntil);

  function renderSentence(): ReactNode {
    return (
      <Text variant="caption" color="onPrimary" style={styles.content}>
        {`${strings.next}: ${lunarDate}\n`}
        <Text variant="label" color="onPrimary">{`(${name}) `}</Text>
        <Text variant="label" color="secondary">
          {strings.formatDaysAfter(daysUntil).replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      </Text>
    );
  }

  function renderColumns(): ReactNode {
    return (
      <View style={[styles.content, styles.wrappingRow]}>
        <View style={[styles.wrappingRow, styles.names]}>
          {variant === 'afterWorshipDay' && (
            <Text variant="caption" color="onPrimary">
              {strings.next}
            </Text>
          )}
          <Text variant={variant === 'first' ? 'screenTitle' : 'sectionTitle'} color="onPrimary">
            {name}
          </Text>
          {variant !== 'afterWorshipDay' && (
            <Text variant="caption" color="onPrimary">
              {lunarDate}
            </Text>
          )}
        </View>
        <Text variant={daysUntil === 1 ? 'sectionTitle' : 'body'} color="secondary">
          {renderWithLargeDigits(countdown)}
        </Text>
      </View>
    );
  }

  const isEnglish = language === 'en';
  return (
    <Pressable
      label={isEnglish ? sentence : joinPhrases([strings.next, name, lunarDate, countdown])}
      onPress={onPress}
      style={styles.row}
    >
      {isEnglish ? renderSentence() : renderColumns()}
      <Icon source={ChevronRight} color="onPrimary" size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 6 },
  content: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  names: { flexGrow: 1, maxWidth: '100%' },
});
