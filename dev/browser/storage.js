import { ANDROID_MAX_VALUE_LENGTH, createStorageStandIn } from 'veranda-mobile/test/standIns';

/** Backs the storage stand-in with the localStorage keys that start with `namespace`. */
export function createBrowserStorage(namespace) {
  return createStorageStandIn({
    maxValueLength: ANDROID_MAX_VALUE_LENGTH,
    values: {
      get: (key) => localStorage.getItem(`${namespace}:${key}`),
      set: (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
      delete: (key) => localStorage.removeItem(`${namespace}:${key}`),
    },
  });
}
