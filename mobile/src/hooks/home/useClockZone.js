import { tzOffset } from '@date-fns/tz';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { getTimeZoneCity } from '../../utils/timeZoneCity';
import { useGroup } from '../account/useGroup';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';

/**
 * Returns the timeZone of Home's clock. A family phone shows the group's time, like the events
 * below it, and gets a zoneNote that says so when its own time differs.
 */
export function useClockZone() {
  const { translate } = useLocale();
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const deviceTimeZone = useServices().localization.getLocaleInfo().timeZone;
  const timeZone = useGroupTimeZone();
  const now = new Date();

  if (isSenior) return { timeZone: deviceTimeZone, zoneNote: null };
  if (tzOffset(timeZone, now) === tzOffset(deviceTimeZone, now))
    return { timeZone, zoneNote: null };
  const zoneNote = senior
    ? translate('home.seniorTime', { name: senior.displayName })
    : translate('home.groupTime', { city: getTimeZoneCity(timeZone) });
  return { timeZone, zoneNote };
}
