import { getCyclicItem, wrapIndex } from '../arrays';
import type { CardinalDirection } from './directions';
import { CYCLE_LENGTH, getYearCycleIndex } from '../calendar/ganzhi';

const MAX_CLASH_AGE = 100;

/** Indexed by day branch modulo 4: 申子辰, 巳酉丑, 寅午戌, 亥卯未. */
const CLASH_DIRECTIONS: readonly CardinalDirection[] = ['S', 'E', 'N', 'W'];

export function getClashDirection(dayCycleIndex: number): CardinalDirection {
  return getCyclicItem(CLASH_DIRECTIONS, dayCycleIndex);
}

/** Returns the nominal ages (虛歲) in `lunarYear`, up to 100, that the day clashes with most. */
export function getClashAges(dayCycleIndex: number, lunarYear: number): number[] {
  const birthYearCycleIndex = dayCycleIndex - 6;
  const age = wrapIndex(getYearCycleIndex(lunarYear) - birthYearCycleIndex, CYCLE_LENGTH) + 1;
  return [age, age + CYCLE_LENGTH].filter((candidateAge) => candidateAge <= MAX_CLASH_AGE);
}
