import { getCyclicItem, wrapIndex } from '../arrays';
import { countDaysBetween, type IsoDate } from './isoDate';

export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'] as const;

// prettier-ignore
export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'] as const;

/** In branch order. */
// prettier-ignore
export const ANIMALS = [
  'rat', 'ox', 'tiger', 'rabbit', 'dragon', 'snake',
  'horse', 'goat', 'monkey', 'rooster', 'dog', 'pig',
] as const;

export type Stem = (typeof STEMS)[number];
export type Branch = (typeof BRANCHES)[number];
export type Animal = (typeof ANIMALS)[number];
export type Ganzhi = `${Stem}${Branch}`;

export const CYCLE_LENGTH = 60;

/** A 甲子 day and a 甲子 year: index 0 of their cycles. */
const CYCLE_START_DATE = '1899-12-22';
const CYCLE_START_YEAR = 4;

export function getDayCycleIndex(date: IsoDate): number {
  return wrapIndex(countDaysBetween(CYCLE_START_DATE, date), CYCLE_LENGTH);
}

/** The year's cycle index changes at 春節, not at 立春. */
export function getYearCycleIndex(lunarYear: number): number {
  return wrapIndex(lunarYear - CYCLE_START_YEAR, CYCLE_LENGTH);
}

export function getGanzhi(cycleIndex: number): Ganzhi {
  return `${getCyclicItem(STEMS, cycleIndex)}${getCyclicItem(BRANCHES, cycleIndex)}`;
}

/** `index` is a branch index or a cycle index. */
export function getAnimal(index: number): Animal {
  return getCyclicItem(ANIMALS, index);
}

/** `index` is a branch index or a cycle index. */
export function getOppositeBranchIndex(index: number): number {
  return (index + 6) % BRANCHES.length;
}
