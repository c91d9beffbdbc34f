import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { selectEntries } from '../../store/outboxSlice';
import { buildListQuery } from '../../sync/cache/queries';
import { deleteRow, saveRow } from '../../sync/outbox/outboxWrites';
import { applyPendingMutations } from '../../sync/outbox/pendingMutations';
import { getLoadState, useAccountQuery } from './useAccountQuery';

/** Returns the outbox entries of resource, and re-renders only when those change. */
export function useOutboxEntries(resource) {
  return useSelector(
    (state) => selectEntries(state).filter((entry) => entry.resource.name === resource.name),
    shallowEqual,
  );
}

/** Returns saveRow(changes, baseRow) and deleteRow(rowId, baseRow), which outboxWrites.js documents. */
export function useResourceWrites(resource) {
  const runtime = useDataRuntime();
  return useMemo(
    () => ({
      saveRow: (changes, baseRow) => saveRow(runtime, resource, changes, baseRow),
      deleteRow: (rowId, baseRow) => deleteRow(runtime, resource, rowId, baseRow),
    }),
    [runtime, resource],
  );
}

/**
 * Returns a resource's rows with unsent writes applied, and its writes through the outbox. A row
 * with an unsent write has `isPending`, or `isFailed` and `syncError`.
 * @param {import('../../api/resource').Resource} resource
 */
export function useCollection(resource) {
  const query = useAccountQuery(buildListQuery(useDataRuntime().client, resource));
  const entries = useOutboxEntries(resource);
  const rows = useMemo(
    () => applyPendingMutations(query.data ?? [], entries),
    [query.data, entries],
  );
  // Unsent rows are shown even when the list itself has never been fetched.
  const data = rows.length > 0 ? rows : query.data;
  return { rows, ...getLoadState(query, data), ...useResourceWrites(resource) };
}
