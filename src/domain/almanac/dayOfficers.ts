import { getCyclicItem } from '../arrays';

/** From 建 to 閉. */
// prettier-ignore
export const DAY_OFFICER_IDS = [
  'establish', 'remove', 'full', 'balance', 'stable', 'initiate',
  'destruction', 'danger', 'success', 'receive', 'open', 'close',
] as const;

export type DayOfficerId = (typeof DAY_OFFICER_IDS)[number];

/** A 節 day repeats the previous day's officer, because both indexes advance on it. */
export function getDayOfficer(dayBranchIndex: number, monthBranchIndex: number): DayOfficerId {
  return getCyclicItem(DAY_OFFICER_IDS, dayBranchIndex - monthBranchIndex);
}
