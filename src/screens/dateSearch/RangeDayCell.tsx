import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchRange } from '../../domain/almanac/searchRange';
import { getDateParts, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { calendarStrings } from '../../i18n/strings/calendar';
import { commonStrings } from '../../i18n/strings/common';
import { getWeekdayColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { getLineFittingFontSize } from '../../theme/typography';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface RangeDayCellProps {
  date: IsoDate;
  range: SearchRange;
  width: number;
  onPress: () => void;
}

export function RangeDayCell({ date, range, width, onPress }: RangeDayCellProps): ReactNode {
  const language = useLanguage();
  const { formatCellMonth } = useStrings(calendarStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { colors, tintBorderWidth } = useTheme();

  const isEndpoint = date === range.startDate || date === range.endDate;
  const isInside = date > range.startDate && date < range.endDate;
  const weekday = getWeekday(date);
  const lunarDate = toLunarDate(date);
  const { lunarDay } = lunarDate;
  const dayName = language === 'en' ? `${lunarDay}` : format.formatLunarDay(lunarDay);
  const caption =
    lunarDay === 1 ? formatCellMonth(lunarDate, format.formatLunarMonth(lunarDate)) : dayName;

  return (
    <Pressable
      testID="day-cell"
      label={joinPhrases([
        format.formatMonthDay(date),
        format.formatWeekday(weekday),
        format.formatLabelledLunarDate(lunarDate),
      ])}
      aria-selected={isEndpoint}
      onPress={onPress}
      style={[
        styles.cell,
        { width, borderColor: colors.accent },
        isInside && { backgroundColor: colors.surfaceAccent, borderBottomWidth: tintBorderWidth },
        isEndpoint && { backgroundColor: colors.accent, borderRadius: RADIUS.chip },
      ]}
    >
      <Text
        variant="sectionTitle"
        color={isEndpoint ? 'onAccent' : getWeekdayColorName(weekday)}
        maxFontSize={width * 0.62}
      >
        {getDateParts(date).day}
      </Text>
      <Text
        variant="small"
        color={isEndpoint ? 'onAccent' : 'textSecondary'}
        isBold={lunarDay === 1}
        maxFontSize={Math.min(getLineFittingFontSize(caption, width - 2), width * 0.4)}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 0, alignItems: 'center' },
  caption: { marginTop: -5 },
});
