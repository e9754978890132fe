import { getDefaultTiming, type ReminderRule } from '../../domain/reminders/reminderRule';
import { useServices, useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';

interface First15Reminder {
  /** An enabled rule that covers both the 1st and the 15th. */
  enabledRule: ReminderRule | undefined;
  /** Reuses a stored rule when there is one. */
  setEnabled: (enabled: boolean) => void;
}

export function useFirst15Reminder(): First15Reminder {
  const { ids } = useServices();
  const saveRule = useSaveReminderRule();
  const rules = useRecordList(useStores().persistent.reminderRules).filter(
    (rule) => rule.type === 'first15' && rule.targetId === null,
  );

  function enableRule(): void {
    const rule = rules[0] ?? {
      id: ids.createId(),
      type: 'first15',
      targetId: null,
      ...getDefaultTiming('first15'),
    };
    void saveRule({ ...rule, enabled: true });
  }

  function disableRules(): void {
    for (const rule of rules) void saveRule({ ...rule, enabled: false });
  }

  return {
    enabledRule: rules.find((rule) => rule.enabled),
    setEnabled: (enabled) => (enabled ? enableRule() : disableRules()),
  };
}
