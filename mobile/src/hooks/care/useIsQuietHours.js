import { TZDate } from '@date-fns/tz';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { subscribeToMinutes } from '../ui/useCurrentMinute';

/** Returns whether this device is in its quiet hours, and does not re-render on other minutes. */
export function useIsQuietHours() {
  const { localization } = useServices();
  const { quietHours } = useDeviceSettings().settings;
  return useSyncExternalStore(subscribeToMinutes, () =>
    isWithinQuietHours(quietHours, TZDate.tz(localization.getLocaleInfo().timeZone)),
  );
}
