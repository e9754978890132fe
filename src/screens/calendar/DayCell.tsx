import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFamilyEntry, type CalendarEntry } from './calendarEntries';
import { DOT_SIZE, EventDot } from './EventDot';
import { FamilyMark } from './FamilyMark';
import { getEventText } from '../../content/events';
import { getTermText } from '../../content/terms';
import { getDateParts, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { findStartingSolarTerm } from '../../domain/calendar/solarTerms';
import { isPrimaryEvent } from '../../domain/worship/worshipDays';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { commonStrings } from '../../i18n/strings/common';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { getWeekdayColorName, type ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { estimateEmWidth, getFontSize, getLineFittingFontSize } from '../../theme/typography';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface DayCellProps {
  date: IsoDate;
  /** The entries on `date`. */
  entries: CalendarEntry[];
  width: number;
}

interface CellCaption {
  text: string;
  color: ColorName;
}

/** Of the cell width. It keeps the two-character captions of adjacent cells apart. */
const MAX_CAPTION_SIZE_RATIO = 0.4;

export function DayCell({ date, entries, width }: DayCellProps): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = useStrings(calendarStrings);
  const { formatNamedOccasion } = useStrings(familyDateStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { colors, textScale } = useTheme();
  const preferences = useWorshipPreferences();
  const isToday = useToday() === date;

  const weekday = getWeekday(date);
  const lunarDate = toLunarDate(date);
  const solarTerm = findStartingSolarTerm(date);
  const events = entries.flatMap((entry) => (isFamilyEntry(entry) ? [] : entry.event));
  const familyEntries = entries.filter(isFamilyEntry);
  const eventNames = events.map((event) => getEventText(event.id, language).shortName);
  const captionWidth = width - 2;

  /** Prefers a major event whose Chinese name fits, then the solar term, then the lunar day. */
  function getCaption(): CellCaption {
    const majorName = language === 'zh-TW' && events[0]?.tier === 'major' && eventNames[0];
    const maxEmWidth = Math.max(2, captionWidth / getFontSize('small', textScale));
    if (majorName && estimateEmWidth(majorName) <= maxEmWidth) {
      return { text: majorName, color: 'accent' };
    }
    if (solarTerm) return { text: getTermText(solarTerm, 'zh-TW').label, color: 'textSaturday' };
    if (lunarDate.lunarDay === 1) {
      const text = strings.formatCellMonth(lunarDate, format.formatLunarMonth(lunarDate));
      return { text, color: 'text' };
    }
    const text =
      language === 'en' ? `${lunarDate.lunarDay}` : format.formatLunarDay(lunarDate.lunarDay);
    return { text, color: 'textSecondary' };
  }

  const caption = getCaption();
  const label = joinPhrases([
    ...(isToday ? [strings.today] : []),
    format.formatMonthDay(date),
    format.formatWeekday(weekday),
    format.formatLabelledLunarDate(lunarDate),
    ...new Set([...(solarTerm ? [getTermText(solarTerm, language).label] : []), ...eventNames]),
    ...familyEntries.map(formatNamedOccasion),
  ]);

  return (
    <Pressable
      testID="day-cell"
      label={label}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today', params: { date } })}
      style={[styles.cell, { width }, isToday && { backgroundColor: colors.accent }]}
    >
      <Text
        variant="sectionTitle"
        color={isToday ? 'onAccent' : getWeekdayColorName(weekday)}
        maxFontSize={width * 0.62}
      >
        {getDateParts(date).day}
      </Text>
      <Text
        variant="small"
        color={isToday ? 'onAccent' : caption.color}
        isBold={caption.color !== 'textSecondary'}
        maxFontSize={Math.min(
          getLineFittingFontSize(caption.text, captionWidth),
          width * MAX_CAPTION_SIZE_RATIO,
        )}
        style={styles.caption}
      >
        {caption.text}
      </Text>
      <View style={styles.marks}>
        {events.length > 0 && (
          <EventDot
            isFilled={events.some((event) => isPrimaryEvent(event, preferences))}
            color={isToday ? 'onAccent' : 'accent'}
          />
        )}
        {familyEntries.length > 0 && <FamilyMark color={isToday ? 'onAccent' : 'text'} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 4,
    borderRadius: RADIUS.chip,
  },
  caption: { marginTop: -5 },
  marks: { height: DOT_SIZE, flexDirection: 'row', gap: 4 },
});
