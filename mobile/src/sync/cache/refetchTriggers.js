import { isTransientError } from '../../api/ApiError';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { subscribeToSocketEvent } from '../connection';
import { refreshRow } from './listUpdates';
import { getQuery, isLongList, refreshResources, subscribeToQueryActions } from './queries';

const MAX_ROW_REQUEST_COUNT = 10;

function hasTransientError({ state }) {
  return state.error !== null && isTransientError(state.error);
}

/** Returns how many changed rows are fetched one by one in place of the whole list. */
function getMaxRowRequestCount({ queryClient }, resourceName) {
  const hasIdFilter = getQuery(queryClient, [resourceName])?.meta?.resource?.hasIdFilter;
  return hasIdFilter && isLongList(queryClient, resourceName) ? MAX_ROW_REQUEST_COUNT : 1;
}

/** Returns reportChange(rowId), which resolves after its refetch. A burst shares one request. */
function createRefresher(context, resourceName) {
  // An element is undefined for a change that names no row.
  const changedRowIds = new Set();
  const requestRefresh = coalesceCalls(async () => {
    const rowIds = [...changedRowIds];
    changedRowIds.clear();
    const maxRowCount = getMaxRowRequestCount(context, resourceName);
    if (rowIds.length > maxRowCount || !rowIds.every(Boolean))
      await refreshResources(context.queryClient, [resourceName]);
    else for (const rowId of rowIds) await refreshRow(context, resourceName, rowId);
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
