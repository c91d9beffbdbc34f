import { useServices } from '../../context/ServicesContext';
import { useServiceState } from './useServiceState';

export function useIsScreenReaderEnabled() {
  return useServiceState(useServices().screenReader)?.isEnabled ?? false;
}
