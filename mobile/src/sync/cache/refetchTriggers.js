import { isTransientError } from '../../api/ApiError';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { subscribeToSocketEvent } from '../connection';
import {
  isDetailQuery,
  refreshQueries,
  refreshResources,
  subscribeToQueryActions,
} from './queries';

function hasTransientError({ state }) {
  return state.error !== null && isTransientError(state.error);
}

/** Refetches a resource on `resource:changed`. A burst of events shares one further request. */
export function refetchChangedResources(context) {
  const refreshers = new Map();
  subscribeToSocketEvent(context, 'resource:changed', ({ resource }) => {
    if (!refreshers.has(resource)) {
      refreshers.set(
        resource,
        coalesceCalls(() => refreshResources(context.queryClient, [resource])),
      );
    }
    refreshers.get(resource)();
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

/** Refetches everything except details, which follow their summary's contentVersion. */
export function refetchAllResources({ queryClient }) {
  return refreshQueries(queryClient, { predicate: (query) => !isDetailQuery(query) });
}
