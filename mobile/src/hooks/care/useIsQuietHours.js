import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useCurrentMinute } from '../ui/useCurrentMinute';

/** Returns whether this device is in its quiet hours. */
export function useIsQuietHours() {
  const { settings } = useDeviceSettings();
  return isWithinQuietHours(settings.quietHours, useCurrentMinute());
}
