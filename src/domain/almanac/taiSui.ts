import {
  getAnimal,
  getGanzhi,
  getOppositeBranchIndex,
  getYearCycleIndex,
  type Animal,
  type Ganzhi,
} from '../calendar/ganzhi';
import type { LunarMonth } from '../calendar/lunarDate';

/** Temples take 安太歲 registrations for the coming year from this lunar month. */
const REGISTRATION_START_MONTH = 11;

export interface TaiSuiYear {
  lunarYear: number;
  ganzhiYear: Ganzhi;
  /** The year's own animal, then the opposite one. */
  animals: [Animal, Animal];
}

function getTaiSuiYear(lunarYear: number): TaiSuiYear {
  const cycleIndex = getYearCycleIndex(lunarYear);
  return {
    lunarYear,
    ganzhiYear: getGanzhi(cycleIndex),
    animals: [getAnimal(cycleIndex), getAnimal(getOppositeBranchIndex(cycleIndex))],
  };
}

/** Returns the animals that 犯太歲 in `lunarYear`, and from month 11 in the next year too. */
export function listTaiSuiYears({ lunarYear, lunarMonth }: LunarMonth): TaiSuiYear[] {
  const years = lunarMonth >= REGISTRATION_START_MONTH ? [lunarYear, lunarYear + 1] : [lunarYear];
  return years.map(getTaiSuiYear);
}
