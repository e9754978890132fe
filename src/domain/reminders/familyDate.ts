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
