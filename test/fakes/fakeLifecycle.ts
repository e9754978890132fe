import { createListenerSet } from './listenerSet';
import type { Lifecycle } from '../../src/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { addListener, notifyListeners } = createListenerSet();
  return { addForegroundListener: addListener, enterForeground: notifyListeners };
}
