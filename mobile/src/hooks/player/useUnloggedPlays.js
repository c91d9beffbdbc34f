import { usePersistedState } from '../sync/usePersistedState';

/**
 * Returns [plays, setPlays]: the plays that have not reached the outbox yet, each
 * `{id, storyId, trigger, startedAtMs, secondsWatched, isCompleted, hasEnded}`. They are persisted
 * from their start, so that a play is also logged when the app is killed during it.
 */
export function useUnloggedPlays() {
  return usePersistedState('unloggedPlays', []);
}
