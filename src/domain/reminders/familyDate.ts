import type { ReminderRule } from './reminderRule';
import type { AlmanacDay } from '../almanac/almanacDay';
import { listTaiSuiYears } from '../almanac/taiSui';
import { getAnimal, getYearCycleIndex, type Animal } from '../calendar/ganzhi';
import type { IsoDate } from '../calendar/isoDate';
import { toLunarDate } from '../calendar/lunarDate';
import { isSupportedDate } from '../calendar/supportedRange';

export type FamilyDateKind = 'lunarBirthday' | 'deathAnniversary' | 'householdWorship';

export interface FamilyDate {
  id: string;
  kind: FamilyDateKind;
  name: string;
  lunarMonth: number;
  lunarDay: number;
  isLeapMonth: boolean;
  /** The lunar year of the birth or death, when known. */
  lunarYear: number | null;
}

export const MAX_FAMILY_DATE_COUNT = 200;

/** Returns the rules of `familyDateId`: exactly one, unless stored data was damaged. */
export function listFamilyDateRules(
  rules: readonly ReminderRule[],
  familyDateId: string,
): ReminderRule[] {
  return rules.filter((rule) => rule.targetId === familyDateId);
}

export interface ZodiacProfile {
  animal: Animal;
  /** 虛歲: 1 in the lunar year of the birth, and one more at every 春節. */
  nominalAge: number;
  /** The lunar year of 犯太歲. `next` is reported from lunar month 11. */
  taiSuiYear: 'current' | 'next' | null;
}

type BirthYear = Pick<FamilyDate, 'kind' | 'lunarYear'>;

/** Returns null unless `familyDate` is a birthday with a year. */
export function getBirthAnimal({ kind, lunarYear }: BirthYear): Animal | null {
  if (kind !== 'lunarBirthday' || lunarYear === null) return null;
  return getAnimal(getYearCycleIndex(lunarYear));
}

/** Returns null without a birth year, before that year, and when `date` is unsupported. */
export function getZodiacProfile(familyDate: BirthYear, date: IsoDate): ZodiacProfile | null {
  const animal = getBirthAnimal(familyDate);
  if (animal === null || familyDate.lunarYear === null || !isSupportedDate(date)) return null;
  const lunarDate = toLunarDate(date);
  const nominalAge = lunarDate.lunarYear - familyDate.lunarYear + 1;
  if (nominalAge < 1) return null;

  const taiSui = listTaiSuiYears(lunarDate).find(({ animals }) => animals.includes(animal));
  if (taiSui === undefined) return { animal, nominalAge, taiSuiYear: null };
  const taiSuiYear = taiSui.lunarYear === lunarDate.lunarYear ? 'current' : 'next';
  return { animal, nominalAge, taiSuiYear };
}

export interface ClashingMember {
  name: string;
  /** 正沖: the nominal age matches as well as the animal. */
  isDirectClash: boolean;
}

/** Returns the people born by the year of `day` whose animal it clashes with. */
export function listClashingMembers(
  familyDates: readonly FamilyDate[],
  day: AlmanacDay,
): ClashingMember[] {
  return familyDates.flatMap((familyDate) => {
    if (getBirthAnimal(familyDate) !== day.clashAnimal) return [];
    const profile = getZodiacProfile(familyDate, day.gregorianDate);
    if (profile === null) return [];
    return { name: familyDate.name, isDirectClash: day.clashAges.includes(profile.nominalAge) };
  });
}
