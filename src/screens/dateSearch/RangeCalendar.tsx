import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeDayCell } from './RangeDayCell';
import type { SearchRange } from '../../domain/almanac/searchRange';
import {
  getMonthEnd,
  getMonthStart,
  getWeekday,
  type IsoDate,
} from '../../domain/calendar/isoDate';
import { isSupportedDate, iterateDates } from '../../domain/calendar/supportedRange';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { getWeekdayColorName } from '../../theme/colors';
import { Card } from '../../ui/Card';
import type { IconSource } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';

interface RangeCalendarProps {
  range: SearchRange;
  /** Any date of the displayed month. */
  displayedDate: IsoDate;
  prompt: string;
  onDisplayDate: (date: IsoDate) => void;
  onSelectDate: (date: IsoDate) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const GRID_INSET = 4;

export function RangeCalendar(props: RangeCalendarProps): ReactNode {
  const { range, displayedDate, prompt, onDisplayDate, onSelectDate } = props;
  const strings = useStrings(calendarStrings);
  const format = useStrings(dateFormats);
  const cellWidth = Math.floor((useContentWidth() - 2 * GRID_INSET) / WEEKDAYS.length);
  const monthStart = getMonthStart(displayedDate);

  function renderArrow(label: string, icon: IconSource, monthOffset: number): ReactNode {
    const date = getMonthStart(monthStart, monthOffset);
    return (
      <IconButton
        label={label}
        icon={icon}
        variant="plain"
        disabled={!isSupportedDate(date)}
        onPress={() => onDisplayDate(date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        {renderArrow(strings.previousMonth, ChevronLeft, -1)}
        <View style={styles.titles}>
          <Text variant="sectionTitle" role="heading" maxFontSize={28} isCentered>
            {format.formatYearMonth(monthStart)}
          </Text>
          <Text variant="caption" color="accent" maxFontSize={20} isBold isCentered>
            {prompt}
          </Text>
        </View>
        {renderArrow(strings.nextMonth, ChevronRight, 1)}
      </View>
      <View style={[styles.grid, { width: cellWidth * WEEKDAYS.length }]}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={{ width: cellWidth }}>
            <Text
              variant="caption"
              color={getWeekdayColorName(weekday)}
              maxFontSize={22}
              isCentered
            >
              {format.formatNarrowWeekday(weekday)}
            </Text>
          </View>
        ))}
        <View style={{ width: cellWidth * getWeekday(monthStart) }} />
        {[...iterateDates(monthStart, getMonthEnd(monthStart))].map((date) => (
          <RangeDayCell
            key={date}
            date={date}
            range={range}
            width={cellWidth}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 8, gap: 4 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
});
