import { createContext, useContext } from 'react';

export const InputLockContext = createContext(null);

/** @returns {ReturnType<typeof import('../../utils/settings/inputLock').createInputLock>} */
export function useInputLock() {
  return useContext(InputLockContext);
}
