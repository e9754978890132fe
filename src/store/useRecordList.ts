import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PersistentStore } from './persistence/persistentStore';

/** Returns the records of `store` in insertion order, as an array that changes only with them. */
export function useRecordList<Item>(store: PersistentStore<Record<string, Item>>): Item[] {
  const records = useStore(store, (state) => state.records);
  return useMemo(() => Object.values(records), [records]);
}
