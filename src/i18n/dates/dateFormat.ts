import type { IsoDate } from '../../domain/calendar/isoDate';
import type { LunarDate } from '../../domain/calendar/lunarDate';

export type LunarMonthName = Pick<LunarDate, 'lunarMonth' | 'isLeapMonth'>;
export type LunarDayName = Omit<LunarDate, 'lunarYear'>;

export interface DateFormat {
  /** 2027年; 2027 */
  formatYear(year: number): string;
  /** 民國116年; ROC 116 */
  formatMinguoYear(year: number): string;
  /** 2027年2月; February 2027 */
  formatYearMonth(date: IsoDate): string;
  /** 2月; February */
  formatMonth(date: IsoDate): string;
  /** 2月8日; Feb 8 */
  formatMonthDay(date: IsoDate): string;
  /** 2027年2月8日; February 8, 2027 */
  formatDate(date: IsoDate): string;
  /** 星期一; Monday. `weekday` is 0 for Sunday. */
  formatWeekday(weekday: number): string;
  /** 週一; Mon */
  formatShortWeekday(weekday: number): string;
  /** 2月8日 週一; Mon, Feb 8. `dateText` is `date` in any format. */
  addShortWeekday(dateText: string, date: IsoDate): string;
  /** 一; M */
  formatNarrowWeekday(weekday: number): string;
  /** 正月; 1st lunar month */
  formatLunarMonth(month: LunarMonthName): string;
  /** 初九; 9th */
  formatLunarDay(lunarDay: number): string;
  /** 正月初九; 1st lunar month 9th */
  formatLunarDate(date: LunarDayName): string;
  /** 農曆正月初九; 1st lunar month 9th */
  formatLabelledLunarDate(date: LunarDayName): string;
  /** 農曆十二月～正月; Lunar months 12–1 */
  formatLunarMonthRange(firstMonth: LunarMonthName, lastMonth: LunarMonthName): string;
  /** 下午3:30; 3:30 pm. `time` is `HH:mm`. */
  formatTime(time: string): string;
  /** 上午9–11點; 9–11 am. `branchIndex` is 0 for 子. */
  formatDoubleHour(branchIndex: number): string;
  /** 明天, 還有 3 天, 已過; Tomorrow, In 3 days, Past. `dayCount` counts from today. */
  formatCountdown(dayCount: number): string;
}
