import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sortByNextOccurrence } from '../../domain/reminders/anniversary';
import { listFamilyDateRules } from '../../domain/reminders/familyDate';
import {
  isEventRule,
  listCoveredEvents,
  type ReminderRule,
} from '../../domain/reminders/reminderRule';
import { getNextRemindersByRuleId, type Reminder } from '../../domain/reminders/reminders';
import { useStores } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { useRecordList } from '../../store/useRecordList';
import { useReminderClock } from '../../store/useReminderClock';
import { useReminderFormat } from '../../ui/useReminderFormat';

export interface RuleItem {
  rule: ReminderRule;
  title: string;
  nextReminder: Reminder | undefined;
}

interface RuleSections {
  /** In order of creation. */
  eventItems: RuleItem[];
  /** Both are by next date, so a row keeps its position when it is switched. */
  familyItems: RuleItem[];
  deathAnniversaryItems: RuleItem[];
}

/** Omits the rules whose event or family date no longer exists. */
export function useRuleSections(): RuleSections {
  const { reminderRules, familyDates } = useStores().persistent;
  const rules = useRecordList(reminderRules);
  const familyDatesById = useStore(familyDates, (state) => state.records);
  const clock = useReminderClock();
  const today = useToday();
  const { formatScope } = useReminderFormat();

  const nextReminders = useMemo(
    () => getNextRemindersByRuleId({ rules, familyDatesById }, clock),
    [rules, familyDatesById, clock],
  );
  const sortedFamilyDates = useMemo(
    () => sortByNextOccurrence(Object.values(familyDatesById), today),
    [familyDatesById, today],
  );

  function createItem(rule: ReminderRule, title: string): RuleItem {
    return { rule, title, nextReminder: nextReminders.get(rule.id) };
  }

  function listFamilyItems(isDeathAnniversary: boolean): RuleItem[] {
    return sortedFamilyDates
      .filter(({ kind }) => (kind === 'deathAnniversary') === isDeathAnniversary)
      .flatMap(({ id, name }) =>
        listFamilyDateRules(rules, id).map((rule) => createItem(rule, name)),
      );
  }

  return {
    eventItems: rules
      .filter(isEventRule)
      .filter((rule) => listCoveredEvents(rule).length > 0)
      .map((rule) => createItem(rule, formatScope(rule))),
    familyItems: listFamilyItems(false),
    deathAnniversaryItems: listFamilyItems(true),
  };
}
