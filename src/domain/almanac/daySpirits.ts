import type { Direction } from './directions';

export const SPIRIT_IDS = ['fetus-spirit', 'joy-spirit', 'wealth-spirit'] as const;

export type SpiritId = (typeof SPIRIT_IDS)[number];

export type FetusSpiritFixture =
  | 'door'
  | 'mortar'
  | 'mill'
  | 'kitchen'
  | 'storeroom'
  | 'bedroom'
  | 'toilet'
  | 'stove'
  | 'coop'
  | 'bed';

export interface FetusSpirit {
  /** The fixture given by the day's stem. */
  stemFixture: FetusSpiritFixture;
  /** The fixture given by the day's branch. */
  branchFixture: FetusSpiritFixture;
  isIndoors: boolean;
  direction: Direction;
}

/** The positions of 胎神, 喜神 and 財神 on one day of the 60-day cycle. */
export interface DaySpirits {
  fetusSpirit: FetusSpirit;
  joyDirection: Direction;
  wealthDirection: Direction;
}
