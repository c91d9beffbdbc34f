import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useInteractions } from '../../context/settings/InteractionContext';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { usePersistedState } from '../sync/usePersistedState';

// Each change is written to disk and reported.
const RESOLUTION_MS = 60_000;

/** Returns when this device was last touched, by the server's clock, or null. */
export function useLastTouchTime() {
  const store = useStore();
  const { subscribeToTouches } = useInteractions();
  const [touchTimeMs, setTouchTimeMs] = usePersistedState('lastTouchTimeMs', 0);

  useEffect(
    () =>
      subscribeToTouches(() => {
        const nowMs = getServerTimeMs(store);
        if (Math.abs(nowMs - touchTimeMs) >= RESOLUTION_MS) setTouchTimeMs(nowMs);
      }),
    [store, subscribeToTouches, touchTimeMs, setTouchTimeMs],
  );

  return touchTimeMs > 0 ? new Date(touchTimeMs).toISOString() : null;
}
