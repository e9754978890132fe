import type { Services } from '../services/services';
import type { Stores } from '../store/stores';

/** Called once the stores have loaded. Returns a function that stops the synchronization. */
export function startNotificationSync(stores: Stores, services: Services): () => void {
  return () => {};
}
