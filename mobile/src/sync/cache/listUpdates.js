import { replaceEqualDeep } from '@tanstack/react-query';
import { fetchRows } from '../../api/resource';
import { refreshResources } from './queries';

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

/** Refetches one row of a list, or all of it when one row would not make it current. Never rejects. */
export async function refreshRow({ queryClient, client }, resourceName, rowId) {
  const queryKey = [resourceName];
  const resource = queryClient.getQueryCache().find({ queryKey })?.meta?.resource;
  const getListState = () => queryClient.getQueryState(queryKey);
  while (resource?.hasIdFilter && isListCurrent(getListState())) {
    const requestState = getListState();
    const [result] = await Promise.allSettled([fetchRows(client, resource, { id: rowId })]);
    if (result.status === 'rejected') break;
    // A list that was written during the request can be newer than the response.
    if (getListState() !== requestState) continue;
    const nextRow = result.value.find(({ id }) => id === rowId);
    const rows = replaceEqualDeep(requestState.data, replaceRow(requestState.data, rowId, nextRow));
    // The author's device asks for the row twice: after its write, and on the event.
    if (rows !== requestState.data) queryClient.setQueryData(queryKey, rows);
    return;
  }
  await refreshResources(queryClient, [resourceName]);
}
