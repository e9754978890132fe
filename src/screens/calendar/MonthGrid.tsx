import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFamilyEntry, type CalendarEntry } from './calendarEntries';
import { DayCell } from './DayCell';
import { EventDot } from './EventDot';
import { FamilyMark } from './FamilyMark';
import { splitIntoRows } from '../../domain/arrays';
import { getMonthEnd, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import { iterateDates } from '../../domain/calendar/supportedRange';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { getWeekdayColorName } from '../../theme/colors';
import { Text } from '../../ui/Text';
import { useContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface MonthGridProps {
  monthStart: IsoDate;
  entries: CalendarEntry[];
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_CELL_WIDTH = 40;
const GRID_PADDING = 4;

export function MonthGrid({ monthStart, entries }: MonthGridProps): ReactNode {
  const strings = useStrings(calendarStrings);
  const format = useStrings(dateFormats);
  const { borderWidth } = useTheme();
  const gridWidth = useContentWidth() - 2 * (borderWidth + GRID_PADDING);
  const cellWidth = Math.max(gridWidth / WEEKDAYS.length, MIN_CELL_WIDTH);

  const leadingBlanks = Array<null>(getWeekday(monthStart)).fill(null);
  const cells = [...leadingBlanks, ...iterateDates(monthStart, getMonthEnd(monthStart))];

  return (
    <View style={[styles.grid, { width: cellWidth * WEEKDAYS.length }]}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color={getWeekdayColorName(weekday)}
            isCentered
            maxFontSize={22}
            style={[styles.weekday, { width: cellWidth }]}
          >
            {format.formatNarrowWeekday(weekday)}
          </Text>
        ))}
      </View>
      {splitIntoRows(cells, WEEKDAYS.length).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) =>
            date === null ? (
              <View key={`blank ${weekday}`} style={{ width: cellWidth }} />
            ) : (
              <DayCell
                key={weekday}
                date={date}
                entries={entries.filter((entry) => entry.date === date)}
                width={cellWidth}
              />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        <LegendItem mark={<EventDot isFilled />} text={strings.worshipDayLegend} />
        <LegendItem mark={<EventDot isFilled={false} />} text={strings.otherEventLegend} />
        {entries.some(isFamilyEntry) && (
          <LegendItem mark={<FamilyMark />} text={strings.familyDateLegend} />
        )}
      </View>
    </View>
  );
}

function LegendItem({ mark, text }: { mark: ReactNode; text: string }): ReactNode {
  return (
    <View style={styles.legendItem}>
      {mark}
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekday: { paddingVertical: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
