import { listFamilyDateRules, type FamilyDate } from '../../domain/reminders/familyDate';
import type { ReminderRule } from '../../domain/reminders/reminderRule';
import { useServices, useStores } from '../../store/appContext';
import { useSaveReminderRule } from '../../store/useSaveReminderRule';

type RuleSettings = Pick<ReminderRule, 'daysAhead' | 'time' | 'enabled'>;

interface FamilyDateActions {
  /** Stores `familyDate` with exactly one rule, however many it had. */
  saveFamilyDate(familyDate: FamilyDate, ruleSettings: RuleSettings): void;
  deleteFamilyDate(familyDateId: string): void;
}

/** Changes apply in memory at once. StorageBanner reports a failed write and retries it. */
export function useFamilyDateActions(): FamilyDateActions {
  const { ids } = useServices();
  const { familyDates, reminderRules } = useStores().persistent;
  const saveReminderRule = useSaveReminderRule();

  function listRules(familyDateId: string): ReminderRule[] {
    return listFamilyDateRules(Object.values(reminderRules.getState().records), familyDateId);
  }

  function deleteRules(rules: ReminderRule[]): void {
    if (rules.length === 0) return;
    const changes = Object.fromEntries(rules.map(({ id }) => [id, undefined]));
    void reminderRules.getState().updateRecords(changes);
  }

  return {
    saveFamilyDate(familyDate, ruleSettings) {
      const [rule, ...duplicateRules] = listRules(familyDate.id);
      void familyDates.getState().updateRecords({ [familyDate.id]: familyDate });
      void saveReminderRule({
        id: rule?.id ?? ids.createId(),
        type: familyDate.kind,
        targetId: familyDate.id,
        ...ruleSettings,
      });
      deleteRules(duplicateRules);
    },
    deleteFamilyDate(familyDateId) {
      void familyDates.getState().updateRecords({ [familyDateId]: undefined });
      deleteRules(listRules(familyDateId));
    },
  };
}
