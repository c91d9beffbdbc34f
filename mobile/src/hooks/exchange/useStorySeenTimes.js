import { useCallback, useMemo } from 'react';
import { useDataRuntime, useSession } from '../../context/SessionContext';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { usePersistedState } from '../sync/usePersistedState';
import { useStoryReceipts } from './useStoryReceipts';

// An entry is needed only until the receipt's lastSeenAt includes its play.
const MAX_RECENT_PLAY_COUNT = 200;

/** Each entry is `[storyId, startedAtMs]`, oldest first. */
function useRecentPlays() {
  return usePersistedState('recentPlays', []);
}

/** Returns markStorySeen(storyId), which has an effect only on the senior's device. */
export function useMarkStorySeen() {
  const { store } = useDataRuntime();
  const { isSenior } = useSession();
  const [, setRecentPlays] = useRecentPlays();

  return useCallback(
    (storyId) => {
      if (!isSenior) return;
      setRecentPlays((plays) =>
        [...plays.filter(([id]) => id !== storyId), [storyId, getServerTimeMs(store)]].slice(
          -MAX_RECENT_PLAY_COUNT,
        ),
      );
    },
    [store, isSenior, setRecentPlays],
  );
}

/**
 * Returns a Map from story id to the time in ms at which the senior last saw it, including plays
 * that the server lacks. It is null until the receipts have been fetched once.
 */
export function useStorySeenTimes() {
  const { receiptsByStoryId, isLoading, error } = useStoryReceipts();
  const [recentPlays] = useRecentPlays();
  const hasReceipts = !isLoading && !error;

  return useMemo(() => {
    if (!hasReceipts) return null;
    const seenTimes = new Map(recentPlays);
    for (const { id, lastSeenAt } of receiptsByStoryId.values()) {
      if (lastSeenAt) seenTimes.set(id, Math.max(Date.parse(lastSeenAt), seenTimes.get(id) ?? 0));
    }
    return seenTimes;
  }, [hasReceipts, receiptsByStoryId, recentPlays]);
}
