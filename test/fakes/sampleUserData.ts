import { indexById } from '../../src/domain/arrays';
import type { FamilyDate } from '../../src/domain/reminders/familyDate';
import type { ReminderRule } from '../../src/domain/reminders/reminderRule';
import type { UserData } from '../../src/store/backup/userData';
import type { OfferingCheck } from '../../src/store/offerings';
import { SETTINGS_FORMAT } from '../../src/store/settings';

export const GRANDMOTHER_BIRTHDAY: FamilyDate = {
  id: 'grandmother',
  kind: 'lunarBirthday',
  name: '阿嬤',
  lunarMonth: 8,
  lunarDay: 15,
  isLeapMonth: false,
  lunarYear: 1945,
};

export const GRANDMOTHER_RULE: ReminderRule = {
  id: 'grandmother-rule',
  type: 'lunarBirthday',
  targetId: 'grandmother',
  daysAhead: 3,
  time: '09:30',
  enabled: true,
};

export const FIRST_15_RULE: ReminderRule = {
  id: 'first15-rule',
  type: 'first15',
  targetId: null,
  daysAhead: 1,
  time: '08:00',
  enabled: true,
};

export const PEANUTS = { id: 'peanuts', guideId: 'dijizhu', name: '花生糖' };

export const PEANUTS_CHECK: OfferingCheck = {
  guideId: 'dijizhu',
  itemId: 'peanuts',
  checked: true,
  updatedAt: '2027-01-20T02:00:00.000Z',
};

/** Returns the data of a fresh install, with each store in `overrides` replaced. */
export function createUserData(overrides: Partial<UserData> = {}): UserData {
  return {
    settings: SETTINGS_FORMAT.defaultRecords,
    offeringChecks: {},
    hiddenOfferings: {},
    customOfferings: {},
    guideNotes: {},
    familyDates: {},
    reminderRules: {},
    ...overrides,
  };
}

/** Returns `birthdayCount` birthdays with distinct ids and names, both starting with `prefix`. */
export function createFamilyDates(birthdayCount: number, prefix: string): UserData['familyDates'] {
  const ids = Array.from({ length: birthdayCount }, (_, index) => `${prefix}${index + 1}`);
  return indexById(ids.map((id) => ({ ...GRANDMOTHER_BIRTHDAY, id, name: id })));
}

/** Has a record in every store. */
export const SAMPLE_USER_DATA: UserData = {
  settings: { ...SETTINGS_FORMAT.defaultRecords, region: 'south' },
  offeringChecks: { 'dijizhu/peanuts': PEANUTS_CHECK },
  hiddenOfferings: { 'dijizhu/fruit': { guideId: 'dijizhu', itemId: 'fruit' } },
  customOfferings: { peanuts: PEANUTS },
  guideNotes: { dijizhu: '矮桌收在後陽台。\n雞腿不要切。' },
  familyDates: { grandmother: GRANDMOTHER_BIRTHDAY },
  reminderRules: { 'grandmother-rule': GRANDMOTHER_RULE, 'first15-rule': FIRST_15_RULE },
};
