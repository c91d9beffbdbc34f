import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';

/** A family phone shows the group's time, to match the events below the clock. */
export function useHomeTimeZone() {
  const { isSenior } = useSession();
  const { localization } = useServices();
  const groupTimeZone = useGroupTimeZone();
  return isSenior ? localization.getLocaleInfo().timeZone : groupTimeZone;
}
