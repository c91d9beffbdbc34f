import { isTransientError } from '../../api/ApiError';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { subscribeToSocketEvent } from '../connection';
import { refreshRow } from './listUpdates';
import { refreshResources, subscribeToQueryActions } from './queries';

function hasTransientError({ state }) {
  return state.error !== null && isTransientError(state.error);
}

/** Returns reportChange(rowId), which resolves after its refetch. A burst shares one request. */
function createRefresher(context, resourceName) {
  // An element is undefined for a change that names no row.
  const changedRowIds = new Set();
  const requestRefresh = coalesceCalls(() => {
    const [rowId, ...otherRowIds] = changedRowIds;
    changedRowIds.clear();
    return rowId && otherRowIds.length === 0
      ? refreshRow(context, resourceName, rowId)
      : refreshResources(context.queryClient, [resourceName]);
  });
  return function reportChange(rowId) {
    changedRowIds.add(rowId);
    return requestRefresh();
  };
}

/** Refetches the row or the whole resource that each `resource:changed` names. */
export function refetchChangedResources(context, onChangeCached) {
  const refreshers = new Map();
  subscribeToSocketEvent(context, 'resource:changed', async (change) => {
    const { resource, rowId } = change;
    if (!refreshers.has(resource)) refreshers.set(resource, createRefresher(context, resource));
    await refreshers.get(resource)(rowId);
    onChangeCached(change);
  });
}

/** Refetches observed queries after a transient error, with backoff and without end. */
export function refetchFailedQueries(context) {
  const { queryClient, signal } = context;
  const filters = { type: 'active', predicate: hasTransientError };
  const retryTimer = createRetryTimer(async () => {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
    if (!retryTimer.isWaiting()) retryTimer.reset();
  }, signal);

  subscribeToQueryActions(context, 'error', (query) => {
    if (hasTransientError(query)) retryTimer.scheduleRetry();
  });
}
