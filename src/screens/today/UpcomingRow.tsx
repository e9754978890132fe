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

/** Splits `text` so that the segments at odd indexes are the matches of `pattern`'s one group. */
function renderEmphasized(
  text: string,
  pattern: RegExp,
  renderMatch: (match: string) => ReactNode,
): ReactNode[] {
  return text.split(pattern).map((segment, index) => (index % 2 ? renderMatch(segment) : segment));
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
        {renderEmphasized(sentence, /((?<=\().+(?=\))|in\s\d+\sdays?$)/, (match) => (
          <Text
            key={match}
            variant="caption"
            color={match === name ? 'onPrimary' : 'secondary'}
            isBold
          >
            {match}
          </Text>
        ))}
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
          {renderEmphasized(countdown, /(\d+)/, (digits) => (
            <Text key={digits} variant="sectionTitle" color="secondary">
              {digits}
            </Text>
          ))}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4 },
  content: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  names: { flexGrow: 1, maxWidth: '100%' },
});
