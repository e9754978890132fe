import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';
import type { ReminderRule } from '../domain/reminders/reminderRule';

const reminderRuleSchema = type({
  id: 'string > 0',
  type: "'first15' | 'feastDay' | 'deityBirthday' | 'festival' | 'lunarBirthday' | 'deathAnniversary' | 'householdWorship'",
  targetId: 'string | null',
  daysAhead: '0 <= number.integer <= 7',
  time: /^([01]\d|2[0-3]):[0-5]\d$/,
  enabled: 'boolean',
});

export const REMINDER_RULES_FORMAT: StorageFormat<Record<string, ReminderRule>> = {
  storageKey: 'reminderRules',
  migrations: [],
  isValidRecord: (id, record) => reminderRuleSchema.allows(record) && record.id === id,
  defaultRecords: {},
};
