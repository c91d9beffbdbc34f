import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { PLAY_LOGS } from '../../api/stories';
import { selectClockOffsetMs } from '../../store/sessionSlice';
import { useResourceWrites } from '../sync/useCollection';

/**
 * Returns logPlay({id, storyId, startedAtMs, secondsWatched, trigger, isCompleted}), which queues one
 * play log. The server stores each optional id once.
 * startedAtMs is a value of Date.now(), and is corrected here for a wrong device clock.
 */
export function usePlayLog() {
  const store = useStore();
  const { saveRow } = useResourceWrites(PLAY_LOGS);

  const logPlay = useCallback(
    ({ id, storyId, startedAtMs, secondsWatched, trigger, isCompleted = false }) => {
      const startedAt = new Date(startedAtMs + selectClockOffsetMs(store.getState())).toISOString();
      return saveRow({
        id,
        storyId,
        startedAt,
        secondsWatched: Math.round(secondsWatched),
        trigger,
        isCompleted,
      });
    },
    [store, saveRow],
  );

  return { logPlay };
}
