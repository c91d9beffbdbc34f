import { useServices } from '../../context/ServicesContext';
import { useServiceState } from './useServiceState';

/** Returns null until the first read, so that narration does not start over the screen reader. */
export function useIsScreenReaderEnabled() {
  return useServiceState(useServices().screenReader)?.isEnabled ?? null;
}
