import { listFamilyDateOccurrences } from './anniversary';
import type { FamilyDate } from './familyDate';
import {
  coversEvent,
  getMinDaysAhead,
  isEventRule,
  type EventRule,
  type ReminderRule,
  type ReminderTiming,
} from './reminderRule';
import { addDays, getUtcDate, type IsoDate } from '../calendar/isoDate';
import { listEventOccurrences } from '../worship/worshipEvents';

export interface ReminderClock {
  now: Date;
  /** Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. */
  createLocalInstant(date: IsoDate, time: string): Date;
}

export interface ReminderSources {
  rules: readonly ReminderRule[];
  familyDatesById: Readonly<Record<string, FamilyDate>>;
}

/** One occurrence of an event or family date that a rule covers. */
interface RuleOccurrence extends ReminderTiming {
  ruleId: string;
  /** The id of the event or of the family date. */
  subjectId: string;
  subjectKind: 'event' | FamilyDate['kind'];
  date: IsoDate;
  isFirstDeathAnniversary: boolean;
}

export interface Reminder extends RuleOccurrence {
  /** The date of `fireAt` on the device's calendar. */
  fireDate: IsoDate;
  fireAt: Date;
}

/** Longer than the 385 days of a lunar leap year, so it holds every yearly date. */
export const YEARLY_WINDOW_DAYS = 400;

function listEventRuleOccurrences(
  rules: readonly EventRule[],
  startDate: IsoDate,
  endDate: IsoDate,
): RuleOccurrence[] {
  if (rules.length === 0) return [];
  return listEventOccurrences(startDate, endDate).flatMap(({ date, event }) =>
    rules
      .filter((rule) => coversEvent(rule, event))
      .map(({ id, daysAhead, time }) => ({
        ruleId: id,
        subjectId: event.id,
        subjectKind: 'event',
        date,
        isFirstDeathAnniversary: false,
        daysAhead: Math.max(daysAhead, getMinDaysAhead(event.id)),
        time,
      })),
  );
}

function listFamilyRuleOccurrences(
  { rules, familyDatesById }: ReminderSources,
  startDate: IsoDate,
  endDate: IsoDate,
): RuleOccurrence[] {
  return rules.flatMap((rule) => {
    const familyDate = findRuleFamilyDate(rule, familyDatesById);
    if (familyDate === null) return [];
    return listFamilyDateOccurrences(familyDate, startDate, endDate).map((occurrence) => ({
      ruleId: rule.id,
      subjectId: familyDate.id,
      subjectKind: familyDate.kind,
      date: occurrence.date,
      isFirstDeathAnniversary: occurrence.isFirstDeathAnniversary,
      daysAhead: rule.daysAhead,
      time: rule.time,
    }));
  });
}

/** Returns null for an event rule, and for a family rule whose family date was deleted. */
function findRuleFamilyDate(
  rule: ReminderRule,
  familyDatesById: ReminderSources['familyDatesById'],
): FamilyDate | null {
  if (isEventRule(rule) || rule.targetId === null) return null;
  if (!Object.hasOwn(familyDatesById, rule.targetId)) return null;
  return familyDatesById[rule.targetId] ?? null;
}

/** Returns the future reminders of the enabled rules for the next `dayCount` days, by `fireAt`. */
export function listReminders(
  { rules, familyDatesById }: ReminderSources,
  { now, createLocalInstant }: ReminderClock,
  dayCount: number,
): Reminder[] {
  // The device's date is at most one day before the date in UTC.
  const startDate = addDays(getUtcDate(now.getTime()), -1);
  const endDate = addDays(startDate, dayCount);
  const enabledRules = rules.filter((rule) => rule.enabled);
  return [
    ...listEventRuleOccurrences(enabledRules.filter(isEventRule), startDate, endDate),
    ...listFamilyRuleOccurrences({ rules: enabledRules, familyDatesById }, startDate, endDate),
  ]
    .map((occurrence) => {
      const fireDate = addDays(occurrence.date, -occurrence.daysAhead);
      return { ...occurrence, fireDate, fireAt: createLocalInstant(fireDate, occurrence.time) };
    })
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** Returns each enabled rule's next reminder. A rule without one has no entry. */
export function getNextRemindersByRuleId(
  sources: ReminderSources,
  clock: ReminderClock,
): Map<string, Reminder> {
  const reminders = listReminders(sources, clock, YEARLY_WINDOW_DAYS);
  // The last entry of a key wins.
  return new Map(reminders.reverse().map((reminder) => [reminder.ruleId, reminder]));
}
