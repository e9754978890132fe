import type { WidgetContent } from './widgetContent';
import { getWidgetDay, type WidgetDay } from './widgetDay';
import { addDays, type IsoDate } from '../domain/calendar/isoDate';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import type { Language } from '../domain/language';
import type { WorshipPreferences } from '../domain/worship/worshipDays';
import type { ColorScheme } from '../theme/colors';

export interface WidgetPreferences extends WorshipPreferences {
  language: Language;
  theme: ColorScheme | 'system';
  highContrast: boolean;
  /** The system font scale, which Android applies to widget text and does not report. */
  fontScale: number;
}

export interface WidgetSnapshot {
  preferences: WidgetPreferences;
  days: WidgetDay[];
}

// The checks are plain functions because arktype would be larger than the whole widget bundle.
type FieldChecks<Value> = Record<keyof Value, (value: unknown) => boolean>;

const isString = (value: unknown): boolean => typeof value === 'string';
const isBoolean = (value: unknown): boolean => typeof value === 'boolean';
const isStringArray = (value: unknown): boolean => Array.isArray(value) && value.every(isString);

function isIntegerInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

const PREFERENCE_CHECKS: FieldChecks<WidgetPreferences> = {
  language: (value) => value === 'zh-TW' || value === 'en',
  theme: (value) => value === 'system' || value === 'light' || value === 'dark',
  highContrast: isBoolean,
  fontScale: (value) => typeof value === 'number' && value > 0,
  observesFirst15: isBoolean,
  observesFeastDays: isBoolean,
  remindedEventIds: isStringArray,
};

const DAY_CHECKS: FieldChecks<WidgetDay> = {
  date: isString,
  lunarMonth: (value) => isIntegerInRange(value, 1, 12),
  lunarDay: (value) => isIntegerInRange(value, 1, 30),
  isLeapMonth: isBoolean,
  yearName: isString,
  clash: isString,
  clashDirection: isString,
  favourable: isStringArray,
  unfavourable: isStringArray,
  eventNames: isStringArray,
  daysUntilWorship: (value) => isIntegerInRange(value, 0, 366),
};

function hasValidFields<Value>(value: unknown, checks: FieldChecks<Value>): value is Value {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries<(field: unknown) => boolean>(checks).every(([name, isValid]) =>
    isValid((value as Record<string, unknown>)[name]),
  );
}

/** Returns the preferences with those days from `today` to `today` + 2 that are supported. */
export function createSnapshot(
  today: IsoDate,
  preferences: WidgetPreferences,
  content: WidgetContent,
): WidgetSnapshot {
  const dates = isSupportedDate(today) ? [0, 1, 2].map((offset) => addDays(today, offset)) : [];
  const days = dates
    .filter(isSupportedDate)
    .map((date) => getWidgetDay(date, preferences, content));
  return { preferences, days };
}

/** Returns null when `json` is missing or has no valid preferences. Drops each invalid day. */
export function parseSnapshot(json: string | undefined): WidgetSnapshot | null {
  if (json === undefined) return null;
  try {
    const { preferences, days }: Record<string, unknown> = JSON.parse(json);
    if (!hasValidFields<WidgetPreferences>(preferences, PREFERENCE_CHECKS)) return null;
    const validDays = (Array.isArray(days) ? days : []).filter((day) =>
      hasValidFields<WidgetDay>(day, DAY_CHECKS),
    );
    return { preferences, days: validDays };
  } catch {
    return null;
  }
}
