import type { SolarTermId } from '../calendar/solarTermIds';
import type { ActivityTermId } from './activityIds';
import type { DayOfficerId } from './dayOfficers';
import type { MarkerId } from './markers';

export type ConceptId =
  | 'favourable'
  | 'unfavourable'
  | 'clash'
  | 'direction'
  | 'hours'
  | 'day-officer'
  | 'solar-term'
  | 'ganzhi'
  | 'nominal-age'
  | 'leap-month'
  | 'fetus-spirit'
  | 'joy-spirit'
  | 'wealth-spirit'
  | 'tai-sui';

/** Everything that has an explanation. Ids are unique across the five groups. */
export type TermId = ActivityTermId | DayOfficerId | SolarTermId | MarkerId | ConceptId;
