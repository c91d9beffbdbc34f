import { fetchRevisions } from '../../api/account/group';
import { isTransientError } from '../../api/ApiError';
import { selectIsAuthRejected } from '../../store/sessionSlice';
import { logWarning } from '../../utils/logWarning';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { getServerTimeMs } from '../session/serverClock';
import { isDetailQuery, isLongList, refreshQueries, refreshResources } from './queries';
import { getMaxAgeMs, isQueryOutdated } from './stalenessRules';

// As a query, the checkpoints reach the disk in the same write as the lists that they describe.
const CHECKPOINTS_KEY = 'revisionCheckpoints';

/**
 * What the cache holds of one resource: each of its queries has all changes up to `revision`, or is
 * invalidated.
 * @typedef {{revision: number, refreshedAtMs: number}} Checkpoint
 */

/** Compares the cache with the group's revision counters until context.signal aborts. */
export function createRevisionTracker(context) {
  const { client, queryClient, store, signal, user } = context;
  /** @type {Map<string, Checkpoint>} */
  const checkpoints = new Map(Object.entries(queryClient.getQueryData([CHECKPOINTS_KEY]) ?? {}));
  let firstCheckTimeMs = null;

  /** After the first check, a resource without a checkpoint is one that had no counter then. */
  function getCheckpoint(resourceName) {
    const initialCheckpoint = firstCheckTimeMs && { revision: 0, refreshedAtMs: firstCheckTimeMs };
    return checkpoints.get(resourceName) ?? initialCheckpoint;
  }

  /** A launch refetches every other resource, which also repairs a damaged one. */
  function saveLongListCheckpoints() {
    if (signal.aborted) return;
    const entries = [...checkpoints].filter(([name]) => isLongList(queryClient, name));
    if (entries.length > 0)
      queryClient.setQueryData([CHECKPOINTS_KEY], Object.fromEntries(entries));
  }

  function isResourceOutdated(resourceName, revision) {
    const checkpoint = getCheckpoint(resourceName);
    // Both values can decrease: revision after a backup is restored, and Date.now() at any time.
    return (
      checkpoint?.revision !== revision ||
      Math.abs(Date.now() - checkpoint.refreshedAtMs) >= getMaxAgeMs(resourceName, user)
    );
  }

  function refreshOutdatedQueries(revisions) {
    // A detail follows its summary's contentVersion.
    const queries = queryClient.getQueryCache().findAll({
      predicate: (query) => !isDetailQuery(query) && query.queryKey[0] !== CHECKPOINTS_KEY,
    });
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
        (query) => outdatedNames.has(query.queryKey[0]) || isQueryOutdated(query, serverTimeMs),
      ),
    );
    const predicate = (query) => outdatedQueries.has(query);
    refreshQueries(queryClient, { predicate }).then(saveLongListCheckpoints);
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
      if (!checkpoint || checkpoint.revision !== previousRevision) return;
      checkpoints.set(resource, { ...checkpoint, revision });
      if (isLongList(queryClient, resource)) saveLongListCheckpoints();
    },
  };
}
