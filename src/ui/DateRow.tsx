import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Text } from './Text';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { getDateParts, getWeekday, type IsoDate } from '../domain/calendar/isoDate';
import { dateFormats } from '../i18n/dates/dateFormats';
import { getWeekdayColorName } from '../theme/colors';
import { getFontSize } from '../theme/typography';

interface DateRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading' | 'leadingLabel'> {
  date: IsoDate;
  /** Sets the day number in ink on every weekday, as a death anniversary needs. */
  isNeutral?: boolean;
}

const MAX_WEEKDAY_FONT_SIZE = 20;

/** A ListRow that leads with the day of the month and the weekday. */
export function DateRow({ date, isNeutral = false, ...rowProps }: DateRowProps): ReactNode {
  const format = useStrings(dateFormats);
  const { textScale } = useTheme();
  const weekday = getWeekday(date);
  const weekdayFontSize = Math.min(getFontSize('small', textScale), MAX_WEEKDAY_FONT_SIZE);
  return (
    <ListRow
      {...rowProps}
      leadingLabel={`${format.formatMonthDay(date)} ${format.formatWeekday(weekday)}`}
      leading={
        <View style={{ minWidth: weekdayFontSize * 2.6, alignItems: 'center' }}>
          <Text
            variant="screenTitle"
            color={isNeutral ? 'text' : getWeekdayColorName(weekday)}
            maxFontSize={weekdayFontSize * 1.9}
            style={{ marginVertical: -4 }}
          >
            {getDateParts(date).day}
          </Text>
          <Text variant="small" color="textSecondary" maxFontSize={weekdayFontSize}>
            {format.formatShortWeekday(weekday)}
          </Text>
        </View>
      }
    />
  );
}
