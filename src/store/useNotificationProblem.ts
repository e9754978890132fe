import { useStore } from 'zustand';

import { useStores } from './appContext';
import type { NotificationStatus } from './notificationStatus';

export type NotificationProblem = 'undetermined' | 'denied' | 'failed' | 'inexact';

function getProblem(status: NotificationStatus): NotificationProblem | null {
  const { permission, hasFailed, canScheduleExactAlarms } = status;
  if (permission === 'undetermined' || permission === 'denied') return permission;
  if (hasFailed) return 'failed';
  return canScheduleExactAlarms ? null : 'inexact';
}

/** Returns the most serious reason why a reminder would not fire on time, or null. */
export function useNotificationProblem(): NotificationProblem | null {
  return useStore(useStores().notificationStatus, getProblem);
}
