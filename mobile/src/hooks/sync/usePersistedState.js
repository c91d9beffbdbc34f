import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { userStateSlice } from '../../store/keyedSlices';
import { hasSameShape } from '../../utils/hasSameShape';

function selectValueOrDefault(state, key, defaultValue) {
  const value = userStateSlice.selectors.selectValue(state, key);
  return value !== undefined && hasSameShape(value, defaultValue) ? value : defaultValue;
}

/**
 * Works like useState for a small JSON value, which all users of key share. The value survives a
 * restart and is cleared with the account's data. One that lacks the type or a key of initialValue
 * counts as damaged, and initialValue replaces it.
 */
export function usePersistedState(key, initialValue) {
  const store = useStore();
  const [defaultValue] = useState(initialValue);
  const value = useSelector((state) => selectValueOrDefault(state, key, defaultValue));

  const setValue = useCallback(
    (update) => {
      const currentValue = selectValueOrDefault(store.getState(), key, defaultValue);
      const nextValue = typeof update === 'function' ? update(currentValue) : update;
      store.dispatch(userStateSlice.actions.valueStored({ key, value: nextValue }));
    },
    [store, key, defaultValue],
  );

  return [value, setValue];
}
