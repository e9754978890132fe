import { getDateParts, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import type { LunarDayName } from '../dates/dateFormat';
import { enDateFormat } from '../dates/enDateFormat';
import { zhTwDateFormat } from '../dates/zhTwDateFormat';
import { defineTranslations } from '../translations';

function formatEnMonthDay({ lunarMonth, lunarDay }: LunarDayName): string {
  return `${lunarMonth}/${lunarDay}`;
}

/** Widget text. Except for `clockErrorLines`, an array holds alternatives, longest first. */
export const widgetFaceStrings = defineTranslations(
  {
    badges: { favourable: '宜', unfavourable: '忌' },
    termSeparator: ' ',
    hiddenTerms: '點開看',
    genericEventName: '拜拜',
    clockErrorLines: ['手機的日期', '好像不對', '請到設定調整'],
    formatCountdown: (dayCount: number) => ['今天', '明天'][dayCount] ?? `${dayCount}天後`,
    formatWorshipLine: (countdown: string, name: string) => `${countdown} ${name}`,
    todayHeadings: ['今天拜什麼'],
    listLunarDates: (date: LunarDayName) => [zhTwDateFormat.formatLunarDate(date)],
    listLunarCaptions: (date: LunarDayName) => {
      const month = zhTwDateFormat.formatLunarMonth(date);
      return [`農曆${month}`, month];
    },
    formatLunarDay: (date: LunarDayName) => zhTwDateFormat.formatLunarDay(date.lunarDay),
    listGregorianDates: (date: IsoDate) => {
      const { month, day } = getDateParts(date);
      const weekday = zhTwDateFormat.formatShortWeekday(getWeekday(date));
      return [`${month}/${day} ${weekday}`, `${month}/${day}`];
    },
    listYearCaptions: (yearName: string) => [`農曆・${yearName}`, yearName],
  },
  {
    badges: { favourable: '✓', unfavourable: '✕' },
    termSeparator: ', ',
    hiddenTerms: 'See app',
    genericEventName: 'Worship',
    clockErrorLines: ['Check the', 'phone’s date', 'in Settings'],
    formatCountdown: (dayCount) => ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`,
    formatWorshipLine: (countdown, name) => `${countdown}: ${name}`,
    todayHeadings: ['What to worship today', 'Worship today'],
    listLunarDates: (date) =>
      (date.isLeapMonth ? ['Lunar leap', 'Leap'] : ['Lunar']).map(
        (prefix) => `${prefix} ${formatEnMonthDay(date)}`,
      ),
    listLunarCaptions: (date) => (date.isLeapMonth ? ['Lunar leap', 'Leap'] : ['Lunar']),
    formatLunarDay: formatEnMonthDay,
    listGregorianDates: (date) => {
      const monthDay = enDateFormat.formatMonthDay(date);
      return [`${enDateFormat.formatShortWeekday(getWeekday(date))} ${monthDay}`, monthDay];
    },
    listYearCaptions: (yearName) => [yearName],
  },
);
