import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission, Notifications } from '../services/notifications';

export interface NotificationStatus {
  /** Null until the first sync has read it. */
  permission: NotificationPermission | null;
  canScheduleExactAlarms: boolean;
  /** True from a failed call to the notification service until the next complete sync. */
  hasFailed: boolean;
  /** Each increment starts a sync. */
  syncRequestCount: number;
  requestSync(): void;
  /** Shows the system's prompt if the permission is undetermined, and then requests a sync. */
  requestPermission(): Promise<void>;
}

export type NotificationStatusStore = StoreApi<NotificationStatus>;

export function createNotificationStatusStore(
  notifications: Notifications,
): NotificationStatusStore {
  return createStore<NotificationStatus>((set, get) => ({
    permission: null,
    canScheduleExactAlarms: true,
    hasFailed: false,
    syncRequestCount: 0,
    requestSync: () => set({ syncRequestCount: get().syncRequestCount + 1 }),
    async requestPermission() {
      try {
        if ((await notifications.getPermission()) === 'undetermined') {
          await notifications.requestPermission();
        }
        get().requestSync();
      } catch {
        set({ hasFailed: true });
      }
    },
  }));
}
