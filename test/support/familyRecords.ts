import { createFamilyRule } from './reminderRecords';
import { indexById } from '../../src/domain/arrays';

/** Returns a birthday on lunar 8/15 without a year, with `overrides` applied. */
export function createFamilyDate(overrides = {}) {
  return {
    id: overrides.name ?? '阿嬤',
    kind: 'lunarBirthday',
    name: '阿嬤',
    lunarMonth: 8,
    lunarDay: 15,
    isLeapMonth: false,
    lunarYear: null,
    ...overrides,
  };
}

/** Returns the stored records of `familyDates` and of one enabled rule for each. */
export function createFamilyRecords(familyDates) {
  const rules = familyDates.map((familyDate) => createFamilyRule(familyDate));
  return { familyDates: indexById(familyDates), reminderRules: indexById(rules) };
}

/** Returns `birthdayCount` birthdays that are spread over the months, days and animals. */
export function createBirthdays(birthdayCount) {
  return Array.from({ length: birthdayCount }, (_, index) =>
    createFamilyDate({
      name: `家人${index + 1}`,
      lunarMonth: (index % 12) + 1,
      lunarDay: (index % 29) + 1,
      lunarYear: 1940 + (index % 80),
    }),
  );
}
