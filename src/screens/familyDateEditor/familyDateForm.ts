import {
  convertDateInput,
  parseDateInput,
  parseInteger,
  parseYear,
  type DateInput,
  type DateInputError,
} from '../../domain/calendar/dateInput';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { findLunarMonthSpan, toGregorianDate, toLunarDate } from '../../domain/calendar/lunarDate';
import { MIN_DATE } from '../../domain/calendar/supportedRange';
import type { FamilyDateSchedule } from '../../domain/reminders/anniversary';
import type { FamilyDate, FamilyDateKind } from '../../domain/reminders/familyDate';
import {
  getDefaultTiming,
  type ReminderRule,
  type ReminderTiming,
} from '../../domain/reminders/reminderRule';
import { familyDateSchema } from '../../store/familyDates';

/** A family date and its reminder as the user typed them. */
export interface FamilyDateForm {
  kind: FamilyDateKind;
  name: string;
  dateInput: DateInput;
  timing: ReminderTiming;
  isReminderEnabled: boolean;
}

export type NameError = 'empty' | 'tooLong' | 'duplicate';

export type ScheduleError =
  | DateInputError
  | { field: 'day'; reason: 'lunarDay' }
  | { field: 'year'; reason: 'leapMonth' | 'shortMonth' | 'future' };

export type ScheduleResult =
  { schedule: FamilyDateSchedule; error: null } | { schedule: null; error: ScheduleError };

const nameSchema = familyDateSchema.get('name');
const monthSchema = familyDateSchema.get('lunarMonth');
const daySchema = familyDateSchema.get('lunarDay');
const yearSchema = familyDateSchema.get('lunarYear');

export function createForm(familyDate?: FamilyDate, rule?: ReminderRule): FamilyDateForm {
  const kind = familyDate?.kind ?? 'lunarBirthday';
  const { daysAhead, time } = rule ?? getDefaultTiming(kind);
  return {
    kind,
    name: familyDate?.name ?? '',
    dateInput: {
      calendarSystem: 'lunar',
      year: String(familyDate?.lunarYear ?? ''),
      month: String(familyDate?.lunarMonth ?? ''),
      day: String(familyDate?.lunarDay ?? ''),
      isLeapMonth: familyDate?.isLeapMonth ?? false,
    },
    timing: { daysAhead, time },
    isReminderEnabled: rule?.enabled ?? true,
  };
}

/**
 * Returns `form` with `kind`. The stored year in `initialForm` applies only to the stored kind,
 * because a year of birth is not a year of death. A year that the user typed is kept.
 */
export function changeFormKind(
  form: FamilyDateForm,
  kind: FamilyDateKind,
  initialForm: FamilyDateForm,
): FamilyDateForm {
  const getInitialYear = (formKind: FamilyDateKind): string =>
    formKind === initialForm.kind ? initialForm.dateInput.year : '';
  const isYearUnedited = form.dateInput.year === getInitialYear(form.kind);
  // A worship day has no year, which a Gregorian date needs.
  const dateInput =
    kind === 'householdWorship' ? convertDateInput(form.dateInput, 'lunar') : form.dateInput;
  const year = isYearUnedited ? getInitialYear(kind) : dateInput.year;
  return { ...form, kind, dateInput: { ...dateInput, year } };
}

/** Returns the Gregorian date of the birth or death, or null when it is unknown or unsupported. */
export function findOriginDate(schedule: FamilyDateSchedule): IsoDate | null {
  const { lunarYear } = schedule;
  return lunarYear === null ? null : toGregorianDate({ ...schedule, lunarYear });
}

function createFailure(error: ScheduleError): ScheduleResult {
  return { schedule: null, error };
}

function parseGregorianSchedule({ kind, dateInput }: FamilyDateForm): ScheduleResult {
  const { date, error } = parseDateInput(dateInput);
  return error ? createFailure(error) : { schedule: { kind, ...toLunarDate(date) }, error: null };
}

function parseLunarSchedule({ kind, dateInput }: FamilyDateForm): ScheduleResult {
  const lunarMonth = parseInteger(dateInput.month);
  if (!monthSchema.allows(lunarMonth)) return createFailure({ field: 'month' });
  const lunarDay = parseInteger(dateInput.day);
  if (!daySchema.allows(lunarDay)) return createFailure({ field: 'day', reason: 'lunarDay' });

  const annualDate = { lunarMonth, lunarDay, isLeapMonth: dateInput.isLeapMonth };
  if (kind === 'householdWorship' || dateInput.year.trim() === '') {
    return { schedule: { kind, ...annualDate, lunarYear: null }, error: null };
  }

  const lunarYear = parseYear(dateInput.year);
  if (lunarYear === null || !yearSchema.allows(lunarYear)) return createFailure({ field: 'year' });
  const span = findLunarMonthSpan({ ...annualDate, lunarYear });
  if (span === null) return createFailure({ field: 'year', reason: 'leapMonth' });
  if (lunarDay > span.dayCount) return createFailure({ field: 'year', reason: 'shortMonth' });
  return { schedule: { kind, ...annualDate, lunarYear }, error: null };
}

/** Rejects a birth or death after `today`, unless the device clock is before the supported range. */
export function parseSchedule(form: FamilyDateForm, today: IsoDate): ScheduleResult {
  const result =
    form.dateInput.calendarSystem === 'lunar'
      ? parseLunarSchedule(form)
      : parseGregorianSchedule(form);
  const originDate = result.schedule && findOriginDate(result.schedule);
  const isInFuture = originDate !== null && today >= MIN_DATE && originDate > today;
  return isInFuture ? createFailure({ field: 'year', reason: 'future' }) : result;
}

/** `name` is trimmed. `otherDates` excludes the record that the form edits. */
export function findNameError(
  name: string,
  schedule: FamilyDateSchedule | null,
  otherDates: readonly FamilyDate[],
): NameError | null {
  if (!nameSchema.allows(name)) return name === '' ? 'empty' : 'tooLong';
  const isDuplicate = otherDates.some(
    (other) =>
      other.name === name &&
      other.kind === schedule?.kind &&
      other.lunarMonth === schedule.lunarMonth &&
      other.lunarDay === schedule.lunarDay &&
      other.isLeapMonth === schedule.isLeapMonth,
  );
  return isDuplicate ? 'duplicate' : null;
}
