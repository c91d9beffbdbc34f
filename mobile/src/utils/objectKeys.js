export function pickKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => keys.includes(key)));
}

export function omitKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

/** Returns the entries of object whose JSON value differs from that in previousObject. */
export function pickChangedKeys(object, previousObject) {
  return Object.fromEntries(
    Object.entries(object).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(previousObject[key]),
    ),
  );
}
