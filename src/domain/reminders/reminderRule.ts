import type { FamilyDateKind } from './familyDate';

export type EventRuleType = 'first15' | 'feastDay' | 'deityBirthday' | 'festival';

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

export const MAX_DAYS_AHEAD = 7;

/** A festival takes more shopping and cooking, so its reminder comes earlier. */
export function getDefaultTiming(type: ReminderRule['type']): ReminderTiming {
  return { daysAhead: type === 'festival' ? 3 : 1, time: '08:00' };
}
