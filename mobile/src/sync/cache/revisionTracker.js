import { fetchRevisions } from '../../api/account/group';
import { isTransientError } from '../../api/ApiError';
import { selectIsAuthRejected } from '../../store/sessionSlice';
import { logWarning } from '../../utils/logWarning';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { getServerTimeMs } from '../session/serverClock';
import { isDetailQuery, refreshQueries, refreshResources } from './queries';
import { getMaxAgeMs, isQueryOutdated } from './stalenessRules';

/**
 * What the cache holds of one resource: each of its queries has all changes up to `revision`, or is
 * invalidated.
 * @typedef {{revision: number, refreshedAtMs: number}} Checkpoint
 */

/** Compares the cache with the group's revision counters until context.signal aborts. */
export function createRevisionTracker(context) {
  const { client, queryClient, store, signal, user } = context;
  /** @type {Map<string, Checkpoint>} */
  const checkpoints = new Map();
  let firstCheckTimeMs = null;

  /** After the first check, a resource without a checkpoint is one that had no counter then. */
  function getCheckpoint(resourceName) {
    const initialCheckpoint = firstCheckTimeMs && { revision: 0, refreshedAtMs: firstCheckTimeMs };
    return checkpoints.get(resourceName) ?? initialCheckpoint;
  }

  function isResourceOutdated(resourceName, revision) {
    const checkpoint = getCheckpoint(resourceName);
    // Not "less than": a revision falls when a backup is restored, and so can the device's clock.
    return (
      checkpoint?.revision !== revision ||
      Math.abs(Date.now() - checkpoint.refreshedAtMs) >= getMaxAgeMs(resourceName, user)
    );
  }

  function refreshOutdatedQueries(revisions) {
    const queries = queryClient.getQueryCache().findAll();
    const outdatedNames = new Set(
      [...Object.keys(revisions), ...queries.map(({ queryKey }) => queryKey[0])].filter((name) =>
        isResourceOutdated(name, revisions[name] ?? 0),
      ),
    );
    for (const name of outdatedNames)
      checkpoints.set(name, { revision: revisions[name] ?? 0, refreshedAtMs: Date.now() });
    firstCheckTimeMs ??= Date.now();
    // Only a fetched profile ends the pause that a rejected token caused.
    if (selectIsAuthRejected(store.getState())) outdatedNames.add('me');

    const serverTimeMs = getServerTimeMs(store);
    const outdatedQueries = new Set(
      queries.filter(
        (query) =>
          // A detail follows its summary's contentVersion.
          !isDetailQuery(query) &&
          (outdatedNames.has(query.queryKey[0]) || isQueryOutdated(query, serverTimeMs)),
      ),
    );
    refreshQueries(queryClient, { predicate: (query) => outdatedQueries.has(query) });
  }

  function handleFailure(error) {
    if (isTransientError(error)) retryTimer.scheduleRetry();
    // The profile tells whether the user has left the group. The session manager handles a 401.
    else if (error.status === 403) refreshResources(queryClient, ['me']);
    else if (error.status !== 401) logWarning('Checking the revisions failed', error);
  }

  const checkRevisions = coalesceCalls(async () => {
    try {
      if (signal.aborted) return;
      const revisions = await fetchRevisions(client);
      if (signal.aborted) return;
      retryTimer.reset();
      refreshOutdatedQueries(revisions);
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
  });
  const retryTimer = createRetryTimer(checkRevisions, signal);

  return {
    /** Refetches what has changed since the last check. Never rejects. */
    checkRevisions,

    /** Records that the cache has one more change. After a missed one, the next check refetches. */
    advanceRevision({ resource, previousRevision, revision }) {
      const checkpoint = getCheckpoint(resource);
      if (checkpoint && checkpoint.revision === previousRevision)
        checkpoints.set(resource, { ...checkpoint, revision });
    },
  };
}
