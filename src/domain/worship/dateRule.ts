import type { IsoDate } from '../calendar/isoDate';
import { isLastDayOfLunarMonth, toLunarDate, type LunarDate } from '../calendar/lunarDate';
import type { SolarTermId } from '../calendar/solarTermIds';
import { findStartingSolarTerm } from '../calendar/solarTerms';
import { iterateDates } from '../calendar/supportedRange';

export type DateRule =
  | { type: 'monthly'; lunarDay: number }
  | { type: 'lunarDate'; lunarMonth: number; lunarDay: number }
  | { type: 'lunarMonthEnd'; lunarMonth: number }
  | { type: 'solarTerm'; solarTerm: SolarTermId };

/** The properties of one date that a DateRule tests. */
export interface RuleDay extends LunarDate {
  solarTerm: SolarTermId | null;
}

export function getRuleDay(date: IsoDate): RuleDay {
  return { ...toLunarDate(date), solarTerm: findStartingSolarTerm(date) };
}

/** Of the lunar rules, only `monthly` matches in a leap month. */
export function matchesDateRule(rule: DateRule, day: RuleDay): boolean {
  switch (rule.type) {
    case 'monthly':
      return day.lunarDay === rule.lunarDay;
    case 'lunarDate':
      return (
        day.lunarMonth === rule.lunarMonth && day.lunarDay === rule.lunarDay && !day.isLeapMonth
      );
    case 'lunarMonthEnd':
      return day.lunarMonth === rule.lunarMonth && !day.isLeapMonth && isLastDayOfLunarMonth(day);
    case 'solarTerm':
      return day.solarTerm === rule.solarTerm;
  }
}

/** Returns the first match on or after `fromDate`, or null when none is in the supported range. */
export function findNextRuleDate(rule: DateRule, fromDate: IsoDate): IsoDate | null {
  for (const date of iterateDates(fromDate)) {
    if (matchesDateRule(rule, getRuleDay(date))) return date;
  }
  return null;
}
