import { usePersistedState } from '../sync/usePersistedState';

/** Returns `[deferrals, setDeferrals]`: the routine prompts that this device has put off. */
export function useRoutineDeferrals() {
  return usePersistedState('routineDeferrals', {});
}
