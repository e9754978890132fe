import { AppState } from 'react-native';

export interface Lifecycle {
  /** Returns a function that removes the listener. */
  addForegroundListener(listener: () => void): () => void;
}

export const nativeLifecycle: Lifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
