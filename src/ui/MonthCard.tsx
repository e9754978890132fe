import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { PeriodStepper } from './PeriodStepper';
import { Text } from './Text';
import { useContentWidth } from './useContentWidth';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { splitIntoRows } from '../domain/arrays';
import { getMonthEnd, getMonthStart, getWeekday, type IsoDate } from '../domain/calendar/isoDate';
import { iterateDates } from '../domain/calendar/supportedRange';
import { dateFormats } from '../i18n/dates/dateFormats';
import { calendarStrings } from '../i18n/strings/calendar';
import { getWeekdayColorName } from '../theme/colors';

interface MonthCardProps extends PropsWithChildren {
  /** Any date of the month. */
  date: IsoDate;
  subtitle: string;
  onChangeMonth: (date: IsoDate) => void;
  renderDay: (date: IsoDate, cellWidth: number) => ReactNode;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MIN_CELL_WIDTH = 40;
const GRID_PADDING = 4;

/** A month's title, arrows and grid. `children` follow the grid. */
export function MonthCard(props: MonthCardProps): ReactNode {
  const { date, subtitle, onChangeMonth, renderDay, children } = props;
  const strings = useStrings(calendarStrings);
  const format = useStrings(dateFormats);
  const { borderWidth } = useTheme();
  const gridWidth = useContentWidth() - 2 * (borderWidth + GRID_PADDING);
  const cellWidth = Math.max(gridWidth / WEEKDAYS.length, MIN_CELL_WIDTH);

  const monthStart = getMonthStart(date);
  const leadingBlanks = Array<null>(getWeekday(monthStart)).fill(null);
  const cells = [...leadingBlanks, ...iterateDates(monthStart, getMonthEnd(monthStart))];

  return (
    <Card style={styles.card}>
      <PeriodStepper
        title={format.formatYearMonth(date)}
        subtitle={subtitle}
        previous={{ label: strings.previousMonth, date: getMonthStart(date, -1) }}
        next={{ label: strings.nextMonth, date: getMonthStart(date, 1) }}
        onSelectDate={onChangeMonth}
      />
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
            {week.map((cellDate, weekday) => (
              <Fragment key={weekday}>
                {cellDate ? renderDay(cellDate, cellWidth) : <View style={{ width: cellWidth }} />}
              </Fragment>
            ))}
          </View>
        ))}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 8 },
  grid: { alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekday: { paddingVertical: 4 },
});
