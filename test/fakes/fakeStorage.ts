import type { KeyValueStorage } from '../../src/services/storage';

export interface FakeStorage extends KeyValueStorage {
  items: Record<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

/** `items` is the backing object. Passing it to a second fake simulates a restart. */
export function createFakeStorage(items: Record<string, string> = {}): FakeStorage {
  const storage: FakeStorage = {
    items,
    failsReads: false,
    failsWrites: false,
    async getItem(key) {
      if (storage.failsReads) throw new Error(`Simulated read failure for key ${key}`);
      return items[key] ?? null;
    },
    async setItem(key, value) {
      if (storage.failsWrites) throw new Error(`Simulated write failure for key ${key}`);
      items[key] = value;
    },
  };
  return storage;
}
