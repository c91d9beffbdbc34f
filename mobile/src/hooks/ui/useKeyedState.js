import { useState } from 'react';

/** Like useState, but the value returns to initialValue in the render in which key changes. */
export function useKeyedState(key, initialValue) {
  const [value, setValue] = useState(initialValue);
  const [previousKey, setPreviousKey] = useState(key);
  if (key === previousKey) return [value, setValue];

  setPreviousKey(key);
  setValue(initialValue);
  return [initialValue, setValue];
}
