import { useState } from 'react';
import { useCurrentRoute } from '../../context/AppNavigationContext';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useIdleTimer } from '../settings/useIdleTimer';
import { useIsQuietHours } from './useIsQuietHours';

/** Offers the night clock on an idle Home during quiet hours. */
export function useNightClock({ isActive }) {
  const { name } = useCurrentRoute();
  const { autoReturnSec } = useDeviceSettings().settings;
  const isQuietHours = useIsQuietHours();
  const [isInUse, setIsInUse] = useState(false);
  const isOffered = isQuietHours && name === 'Home' && !isInUse;

  useIdleTimer({
    timeoutMs: autoReturnSec * 1000,
    onIdle: () => setIsInUse(false),
    // The clock closes when the finger lifts, so that the waking touch cannot press a tile on Home.
    onInteraction: () => !isActive && setIsInUse(true),
  });

  return isOffered ? { onWake: () => setIsInUse(true) } : null;
}
