import { getTermText } from '../../content/terms';
import type { Language } from '../../domain/language';
import type { DateRule } from '../../domain/worship/dateRule';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { eventDetailStrings } from '../../i18n/strings/eventDetail';

export function formatDateRule(rule: DateRule, language: Language): string {
  const strings = eventDetailStrings[language];
  const format = dateFormats[language];
  switch (rule.type) {
    case 'monthly':
      return strings.formatMonthlyRule(format.formatLunarDay(rule.lunarDay));
    case 'lunarDate':
      return format.formatLabelledLunarDate({ ...rule, isLeapMonth: false });
    case 'lunarMonthEnd':
      return strings.formatMonthEndRule(format.formatLunarMonth({ ...rule, isLeapMonth: false }));
    case 'solarTerm':
      return strings.formatSolarTermRule(getTermText(rule.solarTerm, language).label);
  }
}
