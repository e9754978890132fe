import { useMemo } from 'react';

import { useServices } from './appContext';
import { useDevice } from './useDevice';
import type { ReminderClock } from '../domain/reminders/reminders';

/** Returns a clock that changes once a minute, which is the resolution of a reminder's time. */
export function useReminderClock(): ReminderClock {
  const { createLocalInstant } = useServices().clock;
  const minuteTimestamp = useDevice((state) => state.minuteTimestamp);
  return useMemo(
    () => ({ now: new Date(minuteTimestamp), createLocalInstant }),
    [createLocalInstant, minuteTimestamp],
  );
}
