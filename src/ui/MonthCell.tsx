import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from './Text';
import { useLanguage, useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { getDateParts, getWeekday, type IsoDate } from '../domain/calendar/isoDate';
import { toLunarDate, type LunarDate } from '../domain/calendar/lunarDate';
import type { Language } from '../domain/language';
import { dateFormats } from '../i18n/dates/dateFormats';
import { calendarStrings } from '../i18n/strings/calendar';
import { commonStrings } from '../i18n/strings/common';
import { getWeekdayColorName, type ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { getLineFittingFontSize } from '../theme/typography';

export interface CellCaption {
  text: string;
  color: ColorName;
}

interface MonthCellProps extends PropsWithChildren {
  date: IsoDate;
  width: number;
  isHighlighted: boolean;
  onPress: () => void;
  /** Defaults to the lunar day, or the lunar month on its first day. */
  caption?: CellCaption;
  /** What a screen reader says before and after the dates. */
  leadingPhrases?: string[];
  trailingPhrases?: string[];
  style?: StyleProp<ViewStyle>;
}

/** The part of the cell width that a caption cannot use. */
export const CAPTION_INSET = 2;

/** Font size divided by cell width. MAX_CAPTION_SIZE_RATIO keeps adjacent captions apart. */
const MAX_NUMBER_SIZE_RATIO = 0.62;
const MAX_CAPTION_SIZE_RATIO = 0.4;

function getLunarCaption(lunarDate: LunarDate, language: Language): CellCaption {
  const format = dateFormats[language];
  const { lunarDay } = lunarDate;
  if (lunarDay === 1) {
    const monthName = format.formatLunarMonth(lunarDate);
    return { text: calendarStrings[language].formatCellMonth(lunarDate, monthName), color: 'text' };
  }
  const text = language === 'en' ? `${lunarDay}` : format.formatLunarDay(lunarDay);
  return { text, color: 'textSecondary' };
}

/** A day of a MonthCard. `children` follow the caption. */
export function MonthCell(props: MonthCellProps): ReactNode {
  const { date, width, isHighlighted, onPress, style, children } = props;
  const language = useLanguage();
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { colors } = useTheme();

  const weekday = getWeekday(date);
  const lunarDate = toLunarDate(date);
  const caption = props.caption ?? getLunarCaption(lunarDate, language);
  const label = joinPhrases([
    ...(props.leadingPhrases ?? []),
    format.formatMonthDay(date),
    format.formatWeekday(weekday),
    format.formatLabelledLunarDate(lunarDate),
    ...(props.trailingPhrases ?? []),
  ]);

  return (
    <Pressable
      testID="day-cell"
      label={label}
      aria-selected={isHighlighted}
      onPress={onPress}
      style={[
        styles.cell,
        { width },
        style,
        isHighlighted && { backgroundColor: colors.accent, borderRadius: RADIUS.chip },
      ]}
    >
      <Text
        variant="sectionTitle"
        color={isHighlighted ? 'onAccent' : getWeekdayColorName(weekday)}
        maxFontSize={width * MAX_NUMBER_SIZE_RATIO}
      >
        {getDateParts(date).day}
      </Text>
      <Text
        variant="small"
        color={isHighlighted ? 'onAccent' : caption.color}
        isBold={caption.color !== 'textSecondary'}
        maxFontSize={Math.min(
          getLineFittingFontSize(caption.text, width - CAPTION_INSET),
          width * MAX_CAPTION_SIZE_RATIO,
        )}
        style={styles.caption}
      >
        {caption.text}
      </Text>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'space-between', paddingBottom: 4 },
  caption: { marginTop: -5 },
});
