/** subscribe(listener) returns an unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // The copy excludes a listener that subscribes during the notification.
    notifyListeners: () => [...listeners].forEach((listener) => listener()),
  };
}
