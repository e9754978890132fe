import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  /** Resolves to null when `key` has no value, and rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export const nativeStorage: KeyValueStorage = AsyncStorage;
