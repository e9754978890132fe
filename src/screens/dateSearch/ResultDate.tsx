import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDateParts, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { getWeekdayColorName } from '../../theme/colors';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useStrings } from '../../ui/useLanguage';

/** Repeats the month, because the lunar month beside it could be mistaken for the Gregorian one. */
export function ResultDate({ date }: { date: IsoDate }): ReactNode {
  const { abbreviateMonth } = useStrings(dateSearchStrings).results;
  const format = useStrings(dateFormats);
  const isStacked = useIsRowStacked();
  const weekday = getWeekday(date);
  const color = getWeekdayColorName(weekday);

  if (isStacked) {
    return (
      <View style={styles.line}>
        <Text variant="screenTitle" color={color}>
          {format.formatMonthDay(date)}
        </Text>
        <Text color="textSecondary">{format.formatShortWeekday(weekday)}</Text>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <Text variant="small" color="textSecondary">
        {abbreviateMonth(format.formatMonth(date))}
      </Text>
      <Text variant="screenTitle" color={color} style={styles.day}>
        {getDateParts(date).day}
      </Text>
      <Text variant="small" color="textSecondary">
        {format.formatShortWeekday(weekday)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  column: { minWidth: 40, alignItems: 'center', paddingTop: 2 },
  day: { marginTop: -7, marginBottom: -5 },
});
