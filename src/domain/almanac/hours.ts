import { getItemAt } from '../arrays';
import { BRANCHES, getOppositeBranchIndex, type Branch } from '../calendar/ganzhi';

export interface AlmanacHour {
  branch: Branch;
  auspicious: boolean;
}

/** Indexes of the six 黃道 spirits among the twelve: 青龍, 明堂, 金匱, 天德, 玉堂, 司命. */
const AUSPICIOUS_SPIRIT_INDEXES = [0, 1, 4, 5, 7, 10];

function computeHours(dayBranchIndex: number): AlmanacHour[] {
  const spiritOffset = (8 - (dayBranchIndex % 6)) * 2;
  const clashBranchIndex = getOppositeBranchIndex(dayBranchIndex);
  return BRANCHES.map((branch, branchIndex) => ({
    branch,
    auspicious:
      branchIndex !== clashBranchIndex &&
      AUSPICIOUS_SPIRIT_INDEXES.includes((branchIndex + spiritOffset) % 12),
  }));
}

const HOURS_BY_DAY_BRANCH = BRANCHES.map((_, dayBranchIndex) => computeHours(dayBranchIndex));

/** Returns the twelve double-hours from 子. The hour that clashes with the day is inauspicious. */
export function getHours(dayBranchIndex: number): AlmanacHour[] {
  return getItemAt(HOURS_BY_DAY_BRANCH, dayBranchIndex);
}

/** Returns the double-hour of `clockHour` (0..23), or null at 23, which is the next day's 子. */
export function findHourBranch(clockHour: number): Branch | null {
  return BRANCHES[Math.ceil(clockHour / 2)] ?? null;
}
