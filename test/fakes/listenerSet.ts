interface ListenerSet {
  /** Returns a function that removes the listener. */
  addListener(listener: () => void): () => void;
  notifyListeners(): void;
}

export function createListenerSet(): ListenerSet {
  const listeners = new Set<() => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => [...listeners].forEach((listener) => listener()),
  };
}
