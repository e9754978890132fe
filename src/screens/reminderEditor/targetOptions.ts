import { addDays, type IsoDate } from '../../domain/calendar/isoDate';
import { MAJOR_EVENTS_TARGET_ID, type EventRuleType } from '../../domain/reminders/reminderRule';
import { YEARLY_WINDOW_DAYS } from '../../domain/reminders/reminders';
import { listEventOccurrences, WORSHIP_EVENTS } from '../../domain/worship/worshipEvents';

export interface TargetOption {
  targetId: string | null;
  /** Set for a single event that has a next date. */
  nextDate?: IsoDate;
}

export function listGroupOptions(type: EventRuleType): TargetOption[] {
  const hasMajorEvents = WORSHIP_EVENTS.some(({ kind, tier }) => kind === type && tier === 'major');
  return [...(hasMajorEvents ? [{ targetId: MAJOR_EVENTS_TARGET_ID }] : []), { targetId: null }];
}

/** Returns the events of `type` by next date, followed by those that have none. */
export function listEventOptions(
  type: EventRuleType,
  today: IsoDate,
): (TargetOption & { targetId: string })[] {
  const occurrences = listEventOccurrences(today, addDays(today, YEARLY_WINDOW_DAYS));
  const events = new Set([...occurrences.map(({ event }) => event), ...WORSHIP_EVENTS]);
  return [...events]
    .filter(({ kind }) => kind === type)
    .map((event) => ({
      targetId: event.id,
      nextDate: occurrences.find((occurrence) => occurrence.event === event)?.date,
    }));
}
