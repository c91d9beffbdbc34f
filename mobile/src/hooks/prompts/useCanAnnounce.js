import { useCurrentRoute } from '../../context/AppNavigationContext';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { useIsForeground } from '../ui/useIsForeground';

/** Returns whether an unscheduled prompt can open: on Home, in the foreground, outside quiet hours. */
export function useCanAnnounce() {
  const isOnHome = useCurrentRoute().name === 'Home';
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  return isOnHome && isForeground && !isQuietHours;
}
