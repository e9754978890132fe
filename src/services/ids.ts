import { randomUUID } from 'expo-crypto';

export interface Ids {
  createId(): string;
}

export const nativeIds: Ids = { createId: randomUUID };
