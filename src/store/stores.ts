import { createDeviceStore, type DeviceStore } from './deviceStore';
import { FAMILY_DATES_FORMAT } from './familyDates';
import { GUIDE_NOTES_FORMAT } from './guideNotes';
import { NOTIFICATION_SCHEDULE_FORMAT, type NotificationSchedule } from './notificationSchedule';
import { createNotificationStatusStore, type NotificationStatusStore } from './notificationStatus';
import {
  CUSTOM_OFFERINGS_FORMAT,
  HIDDEN_OFFERINGS_FORMAT,
  OFFERING_CHECKS_FORMAT,
  type CustomOffering,
  type OfferingCheck,
  type OfferingReference,
} from './offerings';
import { createPersistentStore, type PersistentStore } from './persistence/persistentStore';
import { REMINDER_RULES_FORMAT } from './reminderRules';
import { SETTINGS_FORMAT, type Settings } from './settings';
import type { FamilyDate } from '../domain/reminders/familyDate';
import type { ReminderRule } from '../domain/reminders/reminderRule';
import type { Services } from '../services/services';

export interface Stores {
  device: DeviceStore;
  notificationStatus: NotificationStatusStore;
  /** Derived from the rules, so launch does not wait for it and its loss is not reported. */
  notificationSchedule: PersistentStore<NotificationSchedule>;
  /** App loads each of these at launch, and StorageBanner reports their problems. */
  persistent: {
    settings: PersistentStore<Settings>;
    offeringChecks: PersistentStore<Record<string, OfferingCheck>>;
    hiddenOfferings: PersistentStore<Record<string, OfferingReference>>;
    customOfferings: PersistentStore<Record<string, CustomOffering>>;
    guideNotes: PersistentStore<Record<string, string>>;
    familyDates: PersistentStore<Record<string, FamilyDate>>;
    reminderRules: PersistentStore<Record<string, ReminderRule>>;
  };
}

export function createStores(services: Services): Stores {
  const { storage } = services;
  return {
    device: createDeviceStore(services),
    notificationStatus: createNotificationStatusStore(services.notifications),
    notificationSchedule: createPersistentStore(storage, NOTIFICATION_SCHEDULE_FORMAT),
    persistent: {
      settings: createPersistentStore(storage, SETTINGS_FORMAT),
      offeringChecks: createPersistentStore(storage, OFFERING_CHECKS_FORMAT),
      hiddenOfferings: createPersistentStore(storage, HIDDEN_OFFERINGS_FORMAT),
      customOfferings: createPersistentStore(storage, CUSTOM_OFFERINGS_FORMAT),
      guideNotes: createPersistentStore(storage, GUIDE_NOTES_FORMAT),
      familyDates: createPersistentStore(storage, FAMILY_DATES_FORMAT),
      reminderRules: createPersistentStore(storage, REMINDER_RULES_FORMAT),
    },
  };
}

/** Reads or saves every persistent store that needs it. Resolves when all have ended. */
export async function synchronizeStores({ persistent }: Stores): Promise<void> {
  await Promise.all(Object.values(persistent).map((store) => store.getState().synchronize()));
}
