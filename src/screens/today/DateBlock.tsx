import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDayStacked } from './useIsDayStacked';
import { getTermText } from '../../content/terms';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { countDaysBetween, getDateParts, getWeekday } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { todayStrings } from '../../i18n/strings/today';
import { getWeekdayColorName } from '../../theme/colors';
import { getFittingFontSize } from '../../theme/typography';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

const GREGORIAN_COLUMN_WIDTH = 108;
const COLUMN_GAP = 12;
const TWO_LINE_FONT_SIZE = 20;

/** The Gregorian date beside the lunar date and solar term, or above them when stacked. */
export function DateBlock({ day }: { day: AlmanacDay }): ReactNode {
  const { gregorianDate: date, solarTermPeriod } = day;
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const almanac = useStrings(almanacStrings);
  const { joinFacts, joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const openTerm = useOpenTerm(date);
  const cardWidth = useCardContentWidth();
  const isStacked = useIsDayStacked();

  const { year, day: dayOfMonth } = getDateParts(date);
  const weekday = getWeekday(date);
  const weekdayColor = getWeekdayColorName(weekday);
  const lunarDate = format.formatLunarDate(day);
  const lunarWidth = isStacked
    ? cardWidth
    : cardWidth - GREGORIAN_COLUMN_WIDTH - 2 * COLUMN_GAP - 4;
  const isOnTwoLines = language === 'en' && !isStacked;
  const cycleNames = strings.formatCycleNames(
    almanac.formatYearName(day.ganzhiYear, day.yearAnimal),
    almanac.formatDayName(day.ganzhiDay),
  );

  const termLabel = getTermText(solarTermPeriod.id, language).label;
  const { startDate, startTime } = solarTermPeriod;
  const termText = day.solarTerm
    ? strings.formatSolarTermStart(termLabel, startTime && format.formatTime(startTime))
    : strings.formatSolarTermDay(termLabel, countDaysBetween(startDate, date) + 1);

  const lunarColumn = (
    <View style={{ width: lunarWidth }}>
      <Pressable
        label={joinPhrases([cycleNames, lunarDate])}
        onPress={() => openTerm(day.isLeapMonth ? 'leap-month' : 'ganzhi')}
      >
        <Text variant="caption" color="textSecondary">
          {cycleNames}
        </Text>
        <Text
          variant={language === 'en' ? 'sectionTitle' : 'display'}
          maxFontSize={
            isOnTwoLines ? TWO_LINE_FONT_SIZE : getFittingFontSize(lunarDate, lunarWidth)
          }
        >
          {isOnTwoLines ? lunarDate.replace('month ', 'month\n') : lunarDate}
        </Text>
      </Pressable>
      <Pressable label={termText} onPress={() => openTerm(solarTermPeriod.id)} style={styles.term}>
        <Pill text={termText} />
      </Pressable>
    </View>
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {joinFacts([format.formatYear(year), format.formatMinguoYear(year)])}
          </Text>
          <View style={styles.stackedDate}>
            <Text variant="screenTitle">{format.formatMonthDay(date)}</Text>
            <Text variant="rowTitle" color={weekdayColor}>
              {format.formatWeekday(weekday)}
            </Text>
          </View>
        </View>
        {lunarColumn}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={joinPhrases([format.formatDate(date), format.formatWeekday(weekday)])}
        style={styles.gregorianColumn}
      >
        <Text variant="dayNumber" color={weekdayColor}>
          {dayOfMonth}
        </Text>
        <Text color={weekdayColor} isBold maxFontSize={18}>
          {format.formatWeekday(weekday)}
        </Text>
      </View>
      <Divider isVertical />
      {lunarColumn}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  gregorianColumn: { width: GREGORIAN_COLUMN_WIDTH, alignItems: 'center' },
  stack: { gap: 8 },
  stackedDate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  term: { alignItems: 'flex-start', marginTop: -6, marginBottom: -4 },
});
