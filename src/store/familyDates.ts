import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';
import type { FamilyDate } from '../domain/reminders/familyDate';
import { isValidName } from '../domain/userText';

export const familyDateSchema = type({
  id: 'string > 0',
  kind: "'lunarBirthday' | 'deathAnniversary' | 'householdWorship'",
  name: type('string').narrow(isValidName),
  lunarMonth: '1 <= number.integer <= 12',
  lunarDay: '1 <= number.integer <= 30',
  isLeapMonth: 'boolean',
  lunarYear: '(1899 <= number.integer <= 2100) | null',
});

export const FAMILY_DATES_FORMAT: StorageFormat<Record<string, FamilyDate>> = {
  storageKey: 'familyDates',
  migrations: [],
  isValidRecord: (id, record) => familyDateSchema.allows(record) && record.id === id,
  defaultRecords: {},
};
