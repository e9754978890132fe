import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDayStacked } from './useIsDayStacked';
import { getDateParts, type IsoDate } from '../../domain/calendar/isoDate';
import { MAX_DATE, MIN_DATE } from '../../domain/calendar/supportedRange';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { commonStrings } from '../../i18n/strings/common';
import { speechStrings } from '../../i18n/strings/speech';
import { todayStrings } from '../../i18n/strings/today';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

interface DayHeaderProps {
  date: IsoDate;
  isToday: boolean;
  isSpeaking: boolean;
  onStep: (dayCount: 1 | -1) => void;
  onToggleSpeech: () => void;
}

export function DayHeader(props: DayHeaderProps): ReactNode {
  const { date, isToday, isSpeaking, onStep, onToggleSpeech } = props;
  const navigation = useNavigation();
  const strings = useStrings(todayStrings);
  const { readAloud, stopReading } = useStrings(speechStrings);
  const { goToDate } = useStrings(calendarStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  // In the stacked layout, DateDetails shows the years.
  const isStacked = useIsDayStacked();

  const { year } = getDateParts(date);
  const monthDay = format.formatMonthDay(date);
  const todayTitle = isStacked ? strings.today : joinFacts([monthDay, strings.today]);
  const title = isToday ? todayTitle : monthDay;
  const stackedSubtitle = isToday ? monthDay : null;
  const subtitle = isStacked
    ? stackedSubtitle
    : joinFacts([`${year}`, format.formatMinguoYear(year)]);

  return (
    <View style={styles.row}>
      <IconButton
        label={strings.previousDay}
        icon={ChevronLeft}
        disabled={date === MIN_DATE}
        onPress={() => onStep(-1)}
      />
      <Pressable
        label={title}
        accessibilityHint={goToDate}
        onPress={() => navigation.navigate('GoToDate', { date })}
        style={styles.title}
      >
        <Text variant="rowTitle" maxFontSize={isStacked ? 24 : 20} isCentered>
          {title}
        </Text>
        {subtitle !== null && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSize={17}
            isCentered
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </Pressable>
      <IconButton
        label={strings.nextDay}
        icon={ChevronRight}
        disabled={date === MAX_DATE}
        onPress={() => onStep(1)}
      />
      <IconButton
        label={isSpeaking ? stopReading : readAloud}
        icon={isSpeaking ? VolumeX : Volume2}
        variant={isSpeaking ? 'filled' : 'outlined'}
        onPress={onToggleSpeech}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  subtitle: { marginTop: -5 },
});
