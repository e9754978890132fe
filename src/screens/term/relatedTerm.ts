import { DAY_OFFICER_IDS } from '../../domain/almanac/dayOfficers';
import type { TermId } from '../../domain/almanac/termIds';
import { SOLAR_TERM_IDS } from '../../domain/calendar/solarTermIds';

const RELATED_TERM_IDS: Partial<Record<TermId, TermId>> = {
  clash: 'nominal-age',
  'leap-month': 'ganzhi',
  'tou-ya': 'zuo-ya',
  'wei-ya': 'zuo-ya',
  'an-tai-sui': 'tai-sui',
  'xie-tai-sui': 'an-tai-sui',
  'sheng-jiao': 'zhi-jiao',
  'xiao-jiao': 'zhi-jiao',
  'yin-jiao': 'zhi-jiao',
  'wu-sheng': 'san-sheng',
  'su-san-sheng': 'san-sheng',
  'he-lu': 'dui-nian',
};

/** Returns the term that a reader needs in order to understand `termId`, or null. */
export function findRelatedTerm(termId: TermId): TermId | null {
  if (DAY_OFFICER_IDS.some((id) => id === termId)) return 'day-officer';
  if (SOLAR_TERM_IDS.some((id) => id === termId)) return 'solar-term';
  return RELATED_TERM_IDS[termId] ?? null;
}
