import { TZDate } from '@date-fns/tz';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCurrentMinute } from './useCurrentMinute';

/**
 * Returns the current minute as a TZDate in the device's zone. Use that zone for every date and
 * time on screen, because Hermes caches the zone of a plain Date until the next launch.
 */
export function useDeviceMinute() {
  const { localization } = useServices();
  const minute = useCurrentMinute();
  return useMemo(
    () => new TZDate(minute, localization.getLocaleInfo().timeZone),
    [minute, localization],
  );
}
