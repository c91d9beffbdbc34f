import { useServices } from '../../context/ServicesContext';
import { useServiceState } from '../ui/useServiceState';
import { useDeviceSettings } from './useDeviceSettings';

function getStatus(isEnabled, isSystemPinned) {
  if (isEnabled) return isSystemPinned ? 'pinned' : 'notPinned';
  return isSystemPinned ? 'systemOnly' : 'off';
}

/** Combines the `pinned` setting with the system's state. mechanism is undefined until it is read. */
export function usePinnedModeStatus() {
  const { pinned } = useDeviceSettings().settings;
  const { mechanism, isPinned } = useServiceState(useServices().pinning) ?? {};
  return { mechanism, status: getStatus(pinned, isPinned) };
}
