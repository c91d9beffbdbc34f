import { useServices } from '../../context/ServicesContext';
import { useServiceState } from '../settings/useServiceState';

export function useIsScreenReaderEnabled() {
  return useServiceState(useServices().screenReader)?.isEnabled ?? false;
}
