import { useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import { fetchWeather } from '../../api/weather';
import { useApiClient } from '../../context/SessionContext';
import { selectIsOnline } from '../../store/connectionSlice';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { getFreshness } from '../../utils/weather/readings';
import { roundCoordinates } from '../../utils/weather/roundCoordinates';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useAccountQuery } from '../sync/useAccountQuery';
import { subscribeToMinutes } from '../ui/useCurrentMinute';

/**
 * Returns the `reading` for this device's weather location, or null when there is none or it has
 * expired. isUnsupported is true when the server has no weather provider.
 */
export function useWeather() {
  const client = useApiClient();
  const store = useStore();
  const isOnline = useSelector(selectIsOnline);
  const { weatherLocation } = useDeviceSettings().settings;
  const coordinates = weatherLocation && roundCoordinates(weatherLocation);
  const { data } = useAccountQuery({
    queryKey: ['weather', coordinates],
    queryFn: () => fetchWeather(client, coordinates),
    enabled: Boolean(coordinates),
  });
  const reading = data?.current;
  const freshness = useSyncExternalStore(subscribeToMinutes, () =>
    reading ? getFreshness(reading, getServerTimeMs(store)) : 'expired',
  );

  return {
    reading: freshness === 'expired' ? null : reading,
    isOutdated: !isOnline || freshness === 'stale',
    isUnsupported: reading === null,
  };
}
