import type { DateFormat, LunarDayName, LunarMonthName } from './dateFormat';
import { getItemAt } from '../../domain/arrays';
import { getDateParts, getWeekday, type IsoDate } from '../../domain/calendar/isoDate';
import { toMinguoYear } from '../../domain/calendar/minguoYear';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

// prettier-ignore
const MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

// prettier-ignore
const DOUBLE_HOURS = [
  '11 pm (eve)–1 am', '1–3 am', '3–5 am', '5–7 am', '7–9 am', '9–11 am',
  '11 am–1 pm', '1–3 pm', '3–5 pm', '5–7 pm', '7–9 pm', '9–11 pm',
];

/** `value` is in 1..31. */
function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  const suffix = isTeen ? undefined : ['st', 'nd', 'rd'][(value % 10) - 1];
  return `${value}${suffix ?? 'th'}`;
}

function formatMonth(date: IsoDate): string {
  return getItemAt(MONTHS, getDateParts(date).month - 1);
}

function formatShortWeekday(weekday: number): string {
  return getItemAt(WEEKDAYS, weekday).slice(0, 3);
}

function formatLunarMonth({ lunarMonth, isLeapMonth }: LunarMonthName): string {
  return `${isLeapMonth ? 'Leap ' : ''}${formatOrdinal(lunarMonth)} lunar month`;
}

function formatLunarDate(date: LunarDayName): string {
  return `${formatLunarMonth(date)} ${formatOrdinal(date.lunarDay)}`;
}

export const enDateFormat: DateFormat = {
  formatYear: (year) => String(year),
  formatMinguoYear(year) {
    const minguoYear = toMinguoYear(year);
    return minguoYear < 1 ? `${1 - minguoYear} before ROC` : `ROC ${minguoYear}`;
  },
  formatYearMonth: (date) => `${formatMonth(date)} ${getDateParts(date).year}`,
  formatMonth,
  formatMonthDay: (date) => `${formatMonth(date).slice(0, 3)} ${getDateParts(date).day}`,
  formatDate(date) {
    const { year, day } = getDateParts(date);
    return `${formatMonth(date)} ${day}, ${year}`;
  },
  formatWeekday: (weekday) => getItemAt(WEEKDAYS, weekday),
  formatShortWeekday,
  addShortWeekday: (dateText, date) => `${formatShortWeekday(getWeekday(date))}, ${dateText}`,
  formatNarrowWeekday: (weekday) => getItemAt(WEEKDAYS, weekday).slice(0, 1),
  formatLunarMonth,
  formatLunarDay: formatOrdinal,
  formatLunarDate,
  formatLabelledLunarDate: formatLunarDate,
  formatLunarMonthRange(firstMonth, lastMonth) {
    const [firstName, lastName] = [firstMonth, lastMonth].map(
      ({ lunarMonth, isLeapMonth }) => `${isLeapMonth ? 'leap ' : ''}${lunarMonth}`,
    );
    return firstName === lastName
      ? `Lunar month ${firstName}`
      : `Lunar months ${firstName}–${lastName}`;
  },
  formatTime(time) {
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)}\u00A0${hour < 12 ? 'am' : 'pm'}`;
  },
  formatDoubleHour: (branchIndex) =>
    getItemAt(DOUBLE_HOURS, branchIndex).replace(/ (?=[ap]m)/g, '\u00A0'),
  formatCountdown(dayCount) {
    if (dayCount < 0) return 'Past';
    return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
  },
};
