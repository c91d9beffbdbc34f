import { hashKey, QueryClient, QueryObserver } from '@tanstack/react-query';
import { fetchRow, fetchRows } from '../../api/resource';
import { runOnAbort } from '../../utils/taskScheduling';

const DETAIL_KEY = 'detail';
// Refetching a list of this length, or listing its files, takes long enough to notice.
export const LONG_LIST_ROW_COUNT = 200;

/** Creates a client whose queries are refetched only by refetchTriggers.js and revisionTracker.js. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function buildListQuery(client, resource) {
  return {
    queryKey: [resource.name],
    queryFn: ({ signal }) => fetchRows(client, resource, { signal }),
    meta: { resource },
  };
}

/** The key does not begin with resource.name, so a change to one row refetches no other detail. */
export function buildDetailQuery(client, resource, rowId) {
  return {
    queryKey: [DETAIL_KEY, resource.name, rowId],
    queryFn: () => fetchRow(client, resource, rowId),
  };
}

export function isLongList(queryClient, resourceName) {
  return queryClient.getQueryData([resourceName])?.length >= LONG_LIST_ROW_COUNT;
}

/** QueryCache.find compares every key, and the cache can hold thousands of details. */
export function getQuery(queryClient, queryKey) {
  return queryClient.getQueryCache().get(hashKey(queryKey));
}

export function isDetailQuery(query) {
  return query.queryKey[0] === DETAIL_KEY;
}

/** Returns null for a query that is not a detail. */
export function getDetailRowId(query) {
  return isDetailQuery(query) ? query.queryKey[2] : null;
}

/** Removes the unobserved details of the rows of resource that retainedRowIds lacks. */
export function removeOtherDetails(queryClient, resource, retainedRowIds) {
  queryClient.removeQueries({
    queryKey: [DETAIL_KEY, resource.name],
    predicate: (query) =>
      query.getObserversCount() === 0 && !retainedRowIds.has(getDetailRowId(query)),
  });
}

/** Refetches the observed queries that match filters, and marks the others stale. Never rejects. */
export async function refreshQueries(queryClient, filters) {
  // invalidateQueries alone reuses a running first fetch, whose response can predate the change.
  // Its request is aborted only if its queryFn passes the signal on.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refreshResources(queryClient, resourceNames) {
  return refreshQueries(queryClient, {
    predicate: (query) => resourceNames.includes(query.queryKey[0]),
  });
}

/** Calls listener(query) for each query action of actionType until signal aborts. */
export function subscribeToQueryActions({ queryClient, signal }, actionType, listener) {
  const unsubscribe = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === actionType) listener(query);
  });
  runOnAbort(signal, unsubscribe);
}

/** Keeps a query refetched without a mounted hook, and calls onData after each success. */
export function observeQuery(context, queryOptions, onData) {
  const observer = new QueryObserver(context.queryClient, queryOptions);
  subscribeToQueryActions(context, 'success', (query) => {
    if (query === observer.getCurrentQuery()) onData(query.state.data);
  });
  // A query is active while its observer has a subscriber.
  runOnAbort(
    context.signal,
    observer.subscribe(() => undefined),
  );
}

/** Drops all data. Unlike queryClient.clear(), this also empties the queries of mounted hooks. */
export function clearQueries(queryClient) {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
}
