export const ANDROID_MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/**
 * Stands in for `keyValueStorage` and `secureStorage`. Passing the same instance to a second
 * render simulates a restart. Set `isFull` or `maxValueLength` to make writes reject.
 */
export function createStorageStandIn({ maxValueLength = Infinity, values = new Map() } = {}) {
  const storage = {
    values,
    isFull: false,
    maxValueLength,
    getItem: async (key) => storage.values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error(`Cannot write key ${key}: storage is full`);
      }
      if (value.length > storage.maxValueLength) {
        throw new Error(
          `value.length ${value.length} exceeds maxValueLength ${storage.maxValueLength}`,
        );
      }
      storage.values.set(key, value);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}
