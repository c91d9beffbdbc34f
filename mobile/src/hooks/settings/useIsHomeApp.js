import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useServiceState } from '../ui/useServiceState';

/** Returns whether Veranda is the home app, or null where that is not offered. */
export function useIsHomeApp() {
  const { isSenior } = useSession();
  const state = useServiceState(useServices().homeApp);
  return isSenior && state ? state.isHomeApp : null;
}
