import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useHasActivity, useOpenPrompt } from '../../context/ActivityContext';
import { useAppNavigation, useCurrentRoute } from '../../context/AppNavigationContext';
import { useSession } from '../../context/SessionContext';
import { usePin } from '../../context/settings/PinContext';
import { useIsSystemSheetOpen } from '../../context/settings/SystemSheetContext';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useIdleTimer } from '../../hooks/settings/useIdleTimer';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { useIsScreenReaderEnabled } from '../../hooks/ui/useIsScreenReaderEnabled';
import { EXTENDED_IDLE_TIMEOUT_MS, getAutoReturnTimeoutMs } from '../../utils/settings/autoReturn';

/** Calls onResume when the app becomes active after at least minAbsenceMs in the background. */
function useResumeAfterAbsence(minAbsenceMs, onResume) {
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    let backgroundStartMs = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundStartMs = Date.now();
      if (appState !== 'active' || backgroundStartMs === null) return;
      if (Date.now() - backgroundStartMs >= minAbsenceMs) handleResume();
      backgroundStartMs = null;
    });
    return () => subscription.remove();
  }, [minAbsenceMs]);
}

/** Playback does not restart the countdown; it only delays the return until it has finished. */
function AutoReturnCountdown({ timeoutMs }) {
  const { returnHome } = useAppNavigation();
  const isPlaying = useHasActivity('playback');
  const [isIdle, setIsIdle] = useState(false);
  useIdleTimer({ timeoutMs, onIdle: () => setIsIdle(true), onInteraction: () => setIsIdle(false) });

  useEffect(() => {
    if (isIdle && !isPlaying) returnHome();
  }, [isIdle, isPlaying, returnHome]);

  return null;
}

/** Returns to Home after an idle timeout. A new route or timeout restarts the countdown. */
export default function AutoReturn() {
  const { name, autoReturn } = useCurrentRoute();
  const { returnHome } = useAppNavigation();
  const { isSenior } = useSession();
  const { isUnlocked } = usePin();
  const { autoReturnSec } = useDeviceSettings().settings;
  const openPrompt = useOpenPrompt();
  const isSystemSheetOpen = useIsSystemSheetOpen();
  const isForeground = useIsForeground();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const timeoutMs = getAutoReturnTimeoutMs({
    autoReturn,
    autoReturnSec,
    isSenior,
    isScreenReaderEnabled,
  });
  const canReturn = timeoutMs !== null && !openPrompt && !isSystemSheetOpen;

  // The countdown stops in the background, so a device that slept would wake in unlocked Settings.
  useResumeAfterAbsence(EXTENDED_IDLE_TIMEOUT_MS, () => {
    if (canReturn && isUnlocked) returnHome();
  });

  if (!canReturn || !isForeground) return null;
  return <AutoReturnCountdown key={`${name}:${timeoutMs}`} timeoutMs={timeoutMs} />;
}
