import { DAY_OFFICER_IDS } from '../../domain/almanac/dayOfficers';
import type { ConceptId, TermId } from '../../domain/almanac/termIds';
import { SOLAR_TERM_IDS } from '../../domain/calendar/solarTermIds';

/** Returns the concept that a reader needs in order to understand `termId`, or null. */
export function findRelatedConcept(termId: TermId): ConceptId | null {
  if (DAY_OFFICER_IDS.some((id) => id === termId)) return 'day-officer';
  if (SOLAR_TERM_IDS.some((id) => id === termId)) return 'solar-term';
  if (termId === 'clash') return 'nominal-age';
  return termId === 'leap-month' ? 'ganzhi' : null;
}
