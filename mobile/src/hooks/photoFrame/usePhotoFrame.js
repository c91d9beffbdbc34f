import { useCurrentRoute } from '../../context/AppNavigationContext';
import { EXTENDED_IDLE_TIMEOUT_MS } from '../../utils/settings/autoReturn';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useIdleTimer } from '../settings/useIdleTimer';
import { useIsForeground } from '../ui/useIsForeground';
import { useIsScreenReaderEnabled } from '../ui/useIsScreenReaderEnabled';
import { useKeyedState } from '../ui/useKeyedState';

const IDLE_TIMEOUT_MS = 120_000;

/** With showsPhotoFrame, offers the photo frame on an idle Home outside quiet hours. */
export function usePhotoFrame({ isActive }) {
  const { name } = useCurrentRoute();
  const { showsPhotoFrame } = useDeviceSettings().settings;
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  const hasScreenReader = useIsScreenReaderEnabled();
  const isEligible = name === 'Home' && isForeground;
  const [isIdle, setIsIdle] = useKeyedState(isEligible, false);

  useIdleTimer({
    // Exploring Home with a screen reader reports no interaction.
    timeoutMs: hasScreenReader ? EXTENDED_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS,
    restartKey: `${isEligible}:${isIdle}`,
    onIdle: () => setIsIdle(true),
    // The frame closes when the finger lifts, so that the waking touch cannot press a tile on Home.
    onInteraction: () => !isActive && setIsIdle(false),
  });

  const isOffered = showsPhotoFrame && isEligible && isIdle && !isQuietHours;
  return isOffered ? { onClose: () => setIsIdle(false) } : null;
}
