import type { DateFormat, LunarDayName, LunarMonthName } from './dateFormat';
import { getItemAt } from '../../domain/arrays';
import { getDateParts, getWeekday } from '../../domain/calendar/isoDate';
import { toMinguoYear } from '../../domain/calendar/minguoYear';

const WEEKDAYS = ['日', '一', '二', '三', '四', '五', '六'];
const LUNAR_MONTHS = ['正', '二', '三', '四', '五', '六', '七', '八', '九', '十', '十一', '十二'];

// prettier-ignore
const LUNAR_DAYS = [
  '初一', '初二', '初三', '初四', '初五', '初六', '初七', '初八', '初九', '初十',
  '十一', '十二', '十三', '十四', '十五', '十六', '十七', '十八', '十九', '二十',
  '廿一', '廿二', '廿三', '廿四', '廿五', '廿六', '廿七', '廿八', '廿九', '三十',
];

// prettier-ignore
const DOUBLE_HOURS = [
  '前一晚11–1點', '凌晨1–3點', '凌晨3–5點', '清晨5–7點', '早上7–9點', '上午9–11點',
  '中午11–1點', '下午1–3點', '下午3–5點', '傍晚5–7點', '晚上7–9點', '晚上9–11點',
];

function getDayPeriod(hour: number): string {
  if (hour < 5) return '凌晨';
  if (hour < 9) return '早上';
  if (hour < 12) return '上午';
  if (hour < 13) return '中午';
  return hour < 18 ? '下午' : '晚上';
}

function formatShortWeekday(weekday: number): string {
  return `週${getItemAt(WEEKDAYS, weekday)}`;
}

function formatLunarMonth({ lunarMonth, isLeapMonth }: LunarMonthName): string {
  return `${isLeapMonth ? '閏' : ''}${getItemAt(LUNAR_MONTHS, lunarMonth - 1)}月`;
}

function formatLunarDay(lunarDay: number): string {
  return getItemAt(LUNAR_DAYS, lunarDay - 1);
}

function formatLunarDate(date: LunarDayName): string {
  return formatLunarMonth(date) + formatLunarDay(date.lunarDay);
}

export const zhTwDateFormat: DateFormat = {
  formatYear: (year) => `${year}年`,
  formatMinguoYear(year) {
    const minguoYear = toMinguoYear(year);
    if (minguoYear < 1) return `民國前${1 - minguoYear}年`;
    return minguoYear === 1 ? '民國元年' : `民國${minguoYear}年`;
  },
  formatYearMonth(date) {
    const { year, month } = getDateParts(date);
    return `${year}年${month}月`;
  },
  formatMonth: (date) => `${getDateParts(date).month}月`,
  formatMonthDay(date) {
    const { month, day } = getDateParts(date);
    return `${month}月${day}日`;
  },
  formatDate(date) {
    const { year, month, day } = getDateParts(date);
    return `${year}年${month}月${day}日`;
  },
  formatWeekday: (weekday) => `星期${getItemAt(WEEKDAYS, weekday)}`,
  formatShortWeekday,
  addShortWeekday: (dateText, date) => `${dateText} ${formatShortWeekday(getWeekday(date))}`,
  formatNarrowWeekday: (weekday) => getItemAt(WEEKDAYS, weekday),
  formatLunarMonth,
  formatLunarDay,
  formatLunarDate,
  formatLabelledLunarDate: (date) => `農曆${formatLunarDate(date)}`,
  formatLunarMonthRange(firstMonth, lastMonth) {
    const names = new Set([firstMonth, lastMonth].map(formatLunarMonth));
    return `農曆${[...names].join('～')}`;
  },
  formatTime(time) {
    const hour = Number(time.slice(0, 2));
    return `${getDayPeriod(hour)}${hour > 12 ? hour - 12 : hour}:${time.slice(3)}`;
  },
  formatDoubleHour: (branchIndex) => getItemAt(DOUBLE_HOURS, branchIndex),
  formatCountdown(dayCount) {
    if (dayCount < 0) return '已過';
    return ['今天', '明天'][dayCount] ?? `還有 ${dayCount} 天`;
  },
};
