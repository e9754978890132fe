import { createStore, type StoreApi } from 'zustand';

import {
  decodeRecords,
  encodeRecords,
  type StorageFormat,
  type UnknownRecords,
} from './storedRecords';
import { saveUnreadableCopy } from './unreadableCopy';
import type { KeyValueStorage } from '../../services/storage';

export type StorageProblem = 'read-failed' | 'newer-version' | 'save-failed' | 'damaged';

export interface PersistentState<Records> {
  records: Records;
  /** True once the first read has ended, successfully or not. */
  isLoaded: boolean;
  problem: StorageProblem | null;
  /** Applies `changes` at once and then saves them. An undefined value deletes the record. */
  updateRecords(changes: Partial<Records>): Promise<void>;
  /** Reads the stored records unless already read, then saves any unsaved changes. */
  synchronize(): Promise<void>;
  /** Clears the `damaged` problem and stores only the valid records. */
  acknowledgeDamage(): Promise<void>;
}

export type PersistentStore<Records> = StoreApi<PersistentState<Records>>;

function applyChanges(records: UnknownRecords, changes: UnknownRecords): UnknownRecords {
  const entries = Object.entries({ ...records, ...changes });
  return Object.fromEntries(entries.filter(([, record]) => record !== undefined));
}

/**
 * Creates a store of records by id that never overwrites data it has not read. Changes made
 * before a successful read stay in memory and are then applied on top of the stored records.
 */
export function createPersistentStore<Records extends object>(
  storage: KeyValueStorage,
  format: StorageFormat<Records>,
): PersistentStore<Records> {
  /** Null until a read succeeds. */
  let storedRecords: UnknownRecords | null = null;
  /** Replaced by a new object on every change, and null when there is nothing to save. */
  let unsavedChanges: UnknownRecords | null = null;
  let hasUnacknowledgedDamage = false;
  let operationQueue = Promise.resolve();

  return createStore<PersistentState<Records>>((set) => {
    function publishRecords(): void {
      const records = applyChanges(storedRecords ?? {}, unsavedChanges ?? {});
      set({ records: { ...format.defaultRecords, ...records } });
    }

    async function readRecords(): Promise<StorageProblem | null> {
      try {
        const text = (await storage.getItem(format.storageKey)) ?? encodeRecords(format, {});
        const result = decodeRecords(format, text);
        if (result.status === 'newer-version') return 'newer-version';
        if (result.status === 'damaged') {
          await saveUnreadableCopy(storage, format.storageKey, text);
          hasUnacknowledgedDamage = true;
        }
        storedRecords = result.records;
      } catch {
        return 'read-failed';
      }
      publishRecords();
      return null;
    }

    async function saveChanges(): Promise<StorageProblem | null> {
      const changes = unsavedChanges;
      if (storedRecords === null || changes === null) return null;
      const records = applyChanges(storedRecords, changes);
      try {
        await storage.setItem(format.storageKey, encodeRecords(format, records));
      } catch {
        return 'save-failed';
      }
      storedRecords = records;
      if (unsavedChanges === changes) unsavedChanges = null;
      return null;
    }

    function synchronize(): Promise<void> {
      operationQueue = operationQueue.then(async () => {
        const readProblem = storedRecords === null ? await readRecords() : null;
        const problem = readProblem ?? (await saveChanges());
        set({ isLoaded: true, problem: problem ?? (hasUnacknowledgedDamage ? 'damaged' : null) });
      });
      return operationQueue;
    }

    function updateRecords(changes: Partial<Records>): Promise<void> {
      unsavedChanges = { ...unsavedChanges, ...changes };
      publishRecords();
      return synchronize();
    }

    return {
      records: format.defaultRecords,
      isLoaded: false,
      problem: null,
      updateRecords,
      synchronize,
      acknowledgeDamage() {
        hasUnacknowledgedDamage = false;
        return updateRecords({});
      },
    };
  });
}
