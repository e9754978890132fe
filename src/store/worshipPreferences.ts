import type { Settings } from './settings';
import type { ReminderRule } from '../domain/reminders/reminderRule';
import type { WorshipPreferences } from '../domain/worship/worshipDays';

export function getWorshipPreferences(
  { observesFirst15, observesFeastDays }: Pick<Settings, 'observesFirst15' | 'observesFeastDays'>,
  rules: ReminderRule[],
): WorshipPreferences {
  const remindedEventIds = rules.flatMap(({ type, targetId, enabled }) =>
    enabled && targetId !== null && (type === 'deityBirthday' || type === 'festival')
      ? [targetId]
      : [],
  );
  return { observesFirst15, observesFeastDays, remindedEventIds };
}
