import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { resolveTimeZone } from '../../utils/timeZones';
import { useGroup } from '../account/useGroup';

/** Returns the zone of the group's wall-clock times, or the device's until the group has loaded. */
export function useGroupTimeZone() {
  const { localization } = useServices();
  const { group } = useGroup();
  const timeZone = group?.timeZone ?? localization.getLocaleInfo().timeZone;
  return useMemo(() => resolveTimeZone(timeZone), [timeZone]);
}
