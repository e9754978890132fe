import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from './appContext';
import type { PersistentState } from './persistence/persistentStore';

export type PersistentStatus = Omit<PersistentState<never>, 'records' | 'updateRecords'>;

/** Subscribes to every persistent store. `selectValue` must return a primitive or stable value. */
export function usePersistentStores<Value>(
  selectValue: (statuses: PersistentStatus[]) => Value,
): Value {
  const { persistent } = useStores();
  const subscribeToStores = useCallback(
    (listener: () => void) => {
      const unsubscribers = Object.values(persistent).map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [persistent],
  );
  return useSyncExternalStore(subscribeToStores, () =>
    selectValue(Object.values(persistent).map((store) => store.getState())),
  );
}
