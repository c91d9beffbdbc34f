import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { selectSettings } from '../../store/settingsSlice';
import { logWarning } from '../../utils/logWarning';
import { useIsForeground } from '../ui/useIsForeground';

function logFailure(error) {
  logWarning('Changing the screen pinning state failed', error);
}

/** Makes the system's screen pinning follow the `pinned` setting. */
export function useScreenPinning(isPinnedMode) {
  const { pinning } = useServices();
  const store = useStore();
  const isForeground = useIsForeground();

  // A restart or Android's system gesture ends pinning, and only a foreground app can start it.
  useEffect(() => {
    if (isPinnedMode && isForeground) pinning.startPinning().catch(logFailure);
  }, [pinning, isPinnedMode, isForeground]);

  useEffect(() => {
    if (!isPinnedMode) return undefined;
    return () => {
      // Sign-out resets the setting and must unpin. A remount after a render error must not.
      if (!selectSettings(store.getState()).pinned) pinning.stopPinning().catch(logFailure);
    };
  }, [pinning, store, isPinnedMode]);
}
