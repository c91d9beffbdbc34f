import { TZDate } from '@date-fns/tz';
import { isWithinQuietHours } from '../../utils/care/quietHours';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useSeniorDevice } from './useSeniorDevice';

/** Returns the senior's local time, as a TZDate, and whether it is in the senior's quiet hours. */
export function useSeniorQuietHours() {
  const { remoteSettings } = useSeniorDevice();
  const seniorTime = new TZDate(useCurrentMinute(), useGroupTimeZone());
  return {
    seniorTime,
    isQuietHours: isWithinQuietHours(remoteSettings?.values.quietHours, seniorTime),
  };
}
