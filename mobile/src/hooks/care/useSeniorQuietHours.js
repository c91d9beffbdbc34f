import { TZDate } from '@date-fns/tz';
import { buildSeniorDeviceQuery } from '../../api/seniorDevice';
import { useDataRuntime } from '../../context/SessionContext';
import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useSeniorDevice } from './useSeniorDevice';

/**
 * Returns checkQuietHours(), which resolves with the senior's local time, as a TZDate, and whether
 * it is in the senior's quiet hours. It awaits a request only when the settings are not cached.
 */
export function useSeniorQuietHours() {
  const { client, queryClient } = useDataRuntime();
  const timeZone = useGroupTimeZone();
  // Observing the query keeps the cached settings current.
  useSeniorDevice();

  return async function checkQuietHours() {
    // A failed request must not prevent a call.
    const device = await queryClient
      .ensureQueryData(buildSeniorDeviceQuery(client))
      .catch(() => null);
    const seniorTime = TZDate.tz(timeZone);
    return {
      seniorTime,
      isQuietHours: isWithinQuietHours(device?.settings?.values.quietHours, seniorTime),
    };
  };
}
