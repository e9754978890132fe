import { createDeviceStore, type DeviceStore } from './deviceStore';
import type { Services } from '../services/services';
import { createPersistentStore, type PersistentStore } from './persistence/persistentStore';
import { SETTINGS_FORMAT, type Settings } from './settings';

export interface Stores {
  device: DeviceStore;
  /** App loads each of these at launch, and StorageBanner reports their problems. */
  persistent: {
    settings: PersistentStore<Settings>;
  };
}

export function createStores(services: Services): Stores {
  return {
    device: createDeviceStore(services),
    persistent: {
      settings: createPersistentStore(services.storage, SETTINGS_FORMAT),
    },
  };
}
