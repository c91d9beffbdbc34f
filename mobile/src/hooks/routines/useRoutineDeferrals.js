import { usePersistedState } from '../sync/usePersistedState';

/** Returns `[deferrals, setDeferrals]`: the routine prompts that this device has deferred. */
export function useRoutineDeferrals() {
  return usePersistedState('routineDeferrals', {});
}
