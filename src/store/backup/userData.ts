import { FAMILY_DATES_FORMAT } from '../familyDates';
import { GUIDE_NOTES_FORMAT } from '../guideNotes';
import {
  CUSTOM_OFFERINGS_FORMAT,
  HIDDEN_OFFERINGS_FORMAT,
  OFFERING_CHECKS_FORMAT,
} from '../offerings';
import type { PersistentStore } from '../persistence/persistentStore';
import type { StorageFormat } from '../persistence/storedRecords';
import { REMINDER_RULES_FORMAT } from '../reminderRules';
import { SETTINGS_FORMAT, type Settings } from '../settings';
import type { Stores } from '../stores';

export type StoreName = keyof Stores['persistent'];

/** The records of every persistent store. */
export type UserData = {
  [Name in StoreName]: ReturnType<Stores['persistent'][Name]['getState']>['records'];
};

/** The records to add to, or replace in, each store. */
export type UserDataChanges = Omit<UserData, 'settings'> & { settings: Partial<Settings> };

/** In display order. A new persistent store fails the type check until it is listed here. */
export const STORE_FORMATS: { [Name in StoreName]: StorageFormat<UserData[Name]> } = {
  familyDates: FAMILY_DATES_FORMAT,
  reminderRules: REMINDER_RULES_FORMAT,
  guideNotes: GUIDE_NOTES_FORMAT,
  customOfferings: CUSTOM_OFFERINGS_FORMAT,
  hiddenOfferings: HIDDEN_OFFERINGS_FORMAT,
  offeringChecks: OFFERING_CHECKS_FORMAT,
  settings: SETTINGS_FORMAT,
};

export const STORE_NAMES = Object.keys(STORE_FORMATS) as StoreName[];

function saveStoreChanges<Name extends StoreName>(
  stores: { [Key in StoreName]: PersistentStore<UserData[Key]> },
  name: Name,
  changes: { [Key in StoreName]: Partial<UserData[Key]> },
): Promise<void> {
  return stores[name].getState().updateRecords(changes[name]);
}

/** Applies `changes` at once. Resolves when every write has ended, successfully or not. */
export async function saveUserDataChanges(
  stores: Stores['persistent'],
  changes: UserDataChanges,
): Promise<void> {
  const changedNames = STORE_NAMES.filter((name) => Object.keys(changes[name]).length > 0);
  await Promise.all(changedNames.map((name) => saveStoreChanges(stores, name, changes)));
}
