/** Creates a listener set with the `subscribe` convention that the services share. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
  };
}
