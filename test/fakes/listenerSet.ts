interface ListenerSet<Arguments extends unknown[]> {
  /** Returns a function that removes the listener. */
  addListener(listener: (...values: Arguments) => void): () => void;
  notifyListeners(...values: Arguments): void;
}

export function createListenerSet<Arguments extends unknown[] = []>(): ListenerSet<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}
