import type { ActivityTermId } from './activityIds';
import type { DayOfficerId } from './dayOfficers';
import type { SpiritId } from './daySpirits';
import type { MarkerId } from './markers';
import type { SolarTermId } from '../calendar/solarTermIds';
import type { PaperId } from '../worship/papers';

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
  | SpiritId
  | 'tai-sui';

/** Everything that has an explanation. Ids are unique across the groups. */
export type TermId = ActivityTermId | DayOfficerId | SolarTermId | MarkerId | ConceptId | PaperId;
