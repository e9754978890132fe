import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFamilyEntry, type CalendarEntry, type EventEntry } from './calendarEntries';
import { DOT_SIZE, EventDot } from './EventDot';
import { FamilyMark } from './FamilyMark';
import { getEventText } from '../../content/events';
import { getTermText } from '../../content/terms';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { findStartingSolarTerm } from '../../domain/calendar/solarTerms';
import { calendarStrings } from '../../i18n/strings/calendar';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useToday } from '../../store/useDevice';
import { estimateEmWidth } from '../../theme/textWidth';
import { CAPTION_INSET, MonthCell, type CellCaption } from '../../ui/MonthCell';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface DayCellProps {
  date: IsoDate;
  /** The entries on `date`. */
  entries: CalendarEntry[];
  width: number;
}

const MIN_CAPTION_FONT_SIZE = 14;

export function DayCell({ date, entries, width }: DayCellProps): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = useStrings(calendarStrings);
  const { formatNamedOccasion } = useStrings(familyDateStrings);
  const isToday = useToday() === date;

  const solarTerm = findStartingSolarTerm(date);
  const eventEntries = entries.filter((entry): entry is EventEntry => !isFamilyEntry(entry));
  const events = eventEntries.map(({ event }) => event);
  const familyEntries = entries.filter(isFamilyEntry);
  const eventNames = events.map((event) => getEventText(event.id, language).shortName);
  const termNames = solarTerm ? [getTermText(solarTerm, language).label] : [];

  /** Returns a major event whose Chinese name fits, or else the solar term. */
  function findCaption(): CellCaption | undefined {
    const majorName = language === 'zh-TW' && events[0]?.tier === 'major' && eventNames[0];
    const maxEmWidth = Math.max(2, (width - CAPTION_INSET) / MIN_CAPTION_FONT_SIZE);
    if (majorName && estimateEmWidth(majorName) <= maxEmWidth) {
      return { text: majorName, color: 'accent' };
    }
    if (solarTerm) return { text: getTermText(solarTerm, 'zh-TW').label, color: 'textSaturday' };
    return undefined;
  }

  return (
    <MonthCell
      date={date}
      width={width}
      isHighlighted={isToday}
      caption={findCaption()}
      leadingPhrases={isToday ? [strings.today] : []}
      trailingPhrases={[
        ...new Set([...termNames, ...eventNames]),
        ...familyEntries.map(formatNamedOccasion),
      ]}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today', params: { date } })}
    >
      <View style={styles.marks}>
        {events.length > 0 && (
          <EventDot
            isFilled={eventEntries.some(({ isPrimary }) => isPrimary)}
            color={isToday ? 'onAccent' : 'accent'}
          />
        )}
        {familyEntries.length > 0 && <FamilyMark color={isToday ? 'onAccent' : 'text'} />}
      </View>
    </MonthCell>
  );
}

const styles = StyleSheet.create({
  marks: { height: DOT_SIZE, flexDirection: 'row', gap: 4 },
});
