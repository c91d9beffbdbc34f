import { useSyncExternalStore } from 'react';
import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { subscribeToMinutes } from '../ui/useCurrentMinute';

/** Returns whether this device is in its quiet hours, and does not re-render on other minutes. */
export function useIsQuietHours() {
  const { quietHours } = useDeviceSettings().settings;
  return useSyncExternalStore(subscribeToMinutes, () => isWithinQuietHours(quietHours, new Date()));
}
