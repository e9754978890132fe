import type { FamilyDateKind } from './familyDate';
import { WORSHIP_EVENTS, type WorshipEvent } from '../worship/worshipEvents';

const EVENT_RULE_TYPES = ['first15', 'feastDay', 'deityBirthday', 'festival'] as const;

export type EventRuleType = (typeof EVENT_RULE_TYPES)[number];

export interface ReminderTiming {
  /** 0..7 */
  daysAhead: number;
  /** `HH:mm` on the device's clock. */
  time: string;
}

export interface ReminderRule extends ReminderTiming {
  id: string;
  type: EventRuleType | FamilyDateKind;
  /**
   * For an event type: one event's id, `major` for the type's major events, or null for all of
   * them. For a family kind: the family date's id.
   */
  targetId: string | null;
  enabled: boolean;
}

export interface EventRule extends ReminderRule {
  type: EventRuleType;
}

export type EventRuleScope = Pick<EventRule, 'type' | 'targetId'>;

export const MAJOR_EVENTS_TARGET_ID = 'major';
export const MAX_DAYS_AHEAD = 7;

/** The rite of 天公生 is over by morning. */
const PRE_DAWN_EVENT_ID = 'tiangong-birthday';

/** A festival takes more shopping and cooking, so its reminder comes earlier. */
export function getDefaultTiming(type: ReminderRule['type']): ReminderTiming {
  return { daysAhead: type === 'festival' ? 3 : 1, time: '08:00' };
}

export function getMinDaysAhead(eventId: string | null): number {
  return eventId === PRE_DAWN_EVENT_ID ? 1 : 0;
}

export function isEventRule(rule: ReminderRule): rule is EventRule {
  return EVENT_RULE_TYPES.some((type) => type === rule.type);
}

/** A rule for a monthly feast also covers 頭牙 or 尾牙, which replaces it once a year. */
export function coversEvent({ type, targetId }: EventRuleScope, event: WorshipEvent): boolean {
  if (event.kind !== type) return false;
  if (targetId === null) return true;
  if (targetId === MAJOR_EVENTS_TARGET_ID) return event.tier === 'major';
  return targetId === event.id || targetId === event.replacedEventId;
}

/** Returns an empty list when `scope.targetId` is not an event of `scope.type`. */
export function listCoveredEvents(scope: EventRuleScope): WorshipEvent[] {
  return WORSHIP_EVENTS.filter((event) => coversEvent(scope, event));
}

/** Compares what the rules remind of and when, ignoring `id` and `enabled`. */
export function isSameReminder(first: ReminderRule, second: ReminderRule): boolean {
  return (
    first.type === second.type &&
    first.targetId === second.targetId &&
    first.daysAhead === second.daysAhead &&
    first.time === second.time
  );
}
