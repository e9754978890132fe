import { useStores } from './appContext';
import type { ReminderRule } from '../domain/reminders/reminderRule';

/**
 * Returns a function that stores `rule` and, when it is enabled, requests the notification
 * permission if that is undetermined. It resolves after the write, without waiting for the prompt.
 */
export function useSaveReminderRule(): (rule: ReminderRule) => Promise<void> {
  const { persistent, notificationStatus } = useStores();
  return (rule) => {
    if (rule.enabled) void notificationStatus.getState().requestPermission();
    return persistent.reminderRules.getState().updateRecords({ [rule.id]: rule });
  };
}
