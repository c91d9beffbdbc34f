import { replaceEqualDeep } from '@tanstack/react-query';
import { fetchRows } from '../../api/resource';
import { getQuery, refreshResources } from './queries';

/** Returns rows with nextRow replacing the row with rowId or added last. No nextRow removes it. */
export function replaceRow(rows, rowId, nextRow) {
  if (!nextRow) return rows.filter(({ id }) => id !== rowId);
  if (!rows.some(({ id }) => id === rowId)) return [...rows, nextRow];
  return rows.map((row) => (row.id === rowId ? nextRow : row));
}

/** Whether a list has every change that this device knows of, given its query's state. */
export function isListCurrent(state) {
  return state?.status === 'success' && state.fetchStatus === 'idle' && !state.isInvalidated;
}

/** Skips an unchanged row: the author's device fetches it after its write, and again on the event. */
function cacheRow(queryClient, queryKey, rowId, nextRow) {
  const rows = queryClient.getQueryData(queryKey);
  const nextRows = replaceEqualDeep(rows, replaceRow(rows, rowId, nextRow));
  if (nextRows !== rows) queryClient.setQueryData(queryKey, nextRows);
}

/** Refetches one row of a list, or all of it when one row would not make it current. Never rejects. */
export async function refreshRow(context, resourceName, rowId) {
  const { queryClient, client } = context;
  const queryKey = [resourceName];
  const refreshList = () => refreshResources(queryClient, [resourceName]);
  const resource = getQuery(queryClient, queryKey)?.meta?.resource;
  const stateBeforeRequest = queryClient.getQueryState(queryKey);
  if (!resource?.hasIdFilter || !isListCurrent(stateBeforeRequest)) return refreshList();

  const fetchedRows = await fetchRows(client, resource, { params: { id: rowId } }).catch(
    () => null,
  );
  if (!fetchedRows) return refreshList();

  // A list that changed during the request can be newer than the response.
  const hasListChanged = queryClient.getQueryState(queryKey) !== stateBeforeRequest;
  if (hasListChanged) return refreshRow(context, resourceName, rowId);

  const fetchedRow = fetchedRows.find(({ id }) => id === rowId);
  return cacheRow(queryClient, queryKey, rowId, fetchedRow);
}
