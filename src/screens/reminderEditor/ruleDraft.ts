import {
  getDefaultTiming,
  getMinDaysAhead,
  listCoveredEvents,
  MAJOR_EVENTS_TARGET_ID,
  type EventRule,
  type EventRuleType,
} from '../../domain/reminders/reminderRule';

const DEFAULT_TARGET_IDS: Record<EventRuleType, string | null> = {
  first15: null,
  feastDay: null,
  deityBirthday: MAJOR_EVENTS_TARGET_ID,
  festival: MAJOR_EVENTS_TARGET_ID,
};

export function createDraft(
  id: string,
  type: EventRuleType = 'first15',
  targetId = DEFAULT_TARGET_IDS[type],
): EventRule {
  return { id, type, targetId, enabled: true, ...getDefaultTiming(type) };
}

/** Resets the target, and `daysAhead` too while it is still the previous type's default. */
export function changeDraftType(draft: EventRule, type: EventRuleType): EventRule {
  if (type === draft.type) return draft;
  const hasDefaultDays = draft.daysAhead === getDefaultTiming(draft.type).daysAhead;
  const { daysAhead } = hasDefaultDays ? getDefaultTiming(type) : draft;
  return { ...draft, type, targetId: DEFAULT_TARGET_IDS[type], daysAhead };
}

export function changeDraftTarget(draft: EventRule, targetId: string | null): EventRule {
  return { ...draft, targetId, daysAhead: Math.max(draft.daysAhead, getMinDaysAhead(targetId)) };
}

/** True when the rule covers an event whose minimum overrides or limits `daysAhead`. */
export function isLimitedByMinDaysAhead(rule: EventRule): boolean {
  return (
    getMinDaysAhead(rule.targetId) > 0 ||
    listCoveredEvents(rule).some(({ id }) => getMinDaysAhead(id) > rule.daysAhead)
  );
}
