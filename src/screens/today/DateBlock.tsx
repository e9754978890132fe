import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LunarDateButton } from './LunarDateButton';
import { SolarTermButton } from './SolarTermButton';
import { useIsDayStacked } from './useIsDayStacked';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { getDateParts, getWeekday } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { getWeekdayColorName } from '../../theme/colors';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';

const GREGORIAN_COLUMN_WIDTH = 108;
const COLUMN_GAP = 12;

/** The Gregorian date beside the lunar date, or above it when stacked. */
export function DateBlock({ day }: { day: AlmanacDay }): ReactNode {
  const { gregorianDate: date } = day;
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const cardWidth = useCardContentWidth();
  const isStacked = useIsDayStacked();

  const weekday = getWeekday(date);
  const weekdayColor = getWeekdayColorName(weekday);

  if (isStacked) {
    return (
      <View>
        <View accessible style={styles.stackedDate}>
          <Text variant="rowTitle">{format.formatMonthDay(date)}</Text>
          <Text variant="rowTitle" color={weekdayColor}>
            {format.formatWeekday(weekday)}
          </Text>
        </View>
        <LunarDateButton day={day} width={cardWidth} isStacked />
      </View>
    );
  }

  const lunarWidth = cardWidth - GREGORIAN_COLUMN_WIDTH - 2 * COLUMN_GAP - 4;
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={joinPhrases([format.formatDate(date), format.formatWeekday(weekday)])}
        style={styles.gregorianColumn}
      >
        <Text variant="dayNumber" color={weekdayColor}>
          {getDateParts(date).day}
        </Text>
        <Text color={weekdayColor} isBold maxFontSize={18}>
          {format.formatWeekday(weekday)}
        </Text>
      </View>
      <Divider isVertical />
      <View style={{ width: lunarWidth }}>
        <LunarDateButton day={day} width={lunarWidth} isStacked={false} />
        <SolarTermButton day={day} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  gregorianColumn: { width: GREGORIAN_COLUMN_WIDTH, alignItems: 'center' },
  stackedDate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
