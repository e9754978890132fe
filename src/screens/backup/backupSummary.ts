import {
  STORE_NAMES,
  type StoreName,
  type UserData,
  type UserDataChanges,
} from '../../store/backup/userData';
import { SETTINGS_FORMAT, type Settings } from '../../store/settings';

export type RecordCounts = Record<StoreName, number>;

/** Counts the options of the Settings screen that differ from their defaults. */
function countChosenSettings(settings: Partial<Settings>): number {
  return (Object.keys(settings) as (keyof Settings)[]).filter(
    (name) =>
      name !== 'isWelcomeDismissed' && settings[name] !== SETTINGS_FORMAT.defaultRecords[name],
  ).length;
}

/** Counts the records that a user would recognise: not cleared ticks or default settings. */
export function countRecords(data: UserDataChanges): RecordCounts {
  return {
    settings: countChosenSettings(data.settings),
    familyDates: Object.keys(data.familyDates).length,
    reminderRules: Object.keys(data.reminderRules).length,
    customOfferings: Object.keys(data.customOfferings).length,
    hiddenOfferings: Object.keys(data.hiddenOfferings).length,
    offeringChecks: Object.values(data.offeringChecks).filter(({ checked }) => checked).length,
    guideNotes: Object.keys(data.guideNotes).length,
  };
}

/** Like `countRecords`, but counts each tick that `changes` sets or clears in `local`. */
export function countChanges(local: UserData, changes: UserDataChanges): RecordCounts {
  const toggledChecks = Object.entries(changes.offeringChecks).filter(
    ([key, { checked }]) => checked !== (local.offeringChecks[key]?.checked ?? false),
  );
  return { ...countRecords(changes), offeringChecks: toggledChecks.length };
}

export function listNonEmptyStores(...counts: RecordCounts[]): StoreName[] {
  return STORE_NAMES.filter((name) => counts.some((count) => count[name] > 0));
}

export function hasRecords(counts: RecordCounts): boolean {
  return listNonEmptyStores(counts).length > 0;
}
