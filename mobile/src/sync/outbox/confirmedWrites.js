import { omitKeys } from '../../utils/objectKeys';
import { buildDetailQuery, buildListQuery, refreshResources } from '../cache/queries';

function upsertRow(rows, nextRow) {
  if (!rows.some(({ id }) => id === nextRow.id)) return [...rows, nextRow];
  return rows.map((row) => (row.id === nextRow.id ? nextRow : row));
}

async function updateCachedList({ queryClient, client, signal, saveCache }, entry, serverRow) {
  const { resource, method, rowId } = entry;
  const { queryKey } = buildListQuery(client, resource);
  // A running fetch can predate the write, and its response would erase the row.
  await queryClient.cancelQueries({ queryKey });
  if (signal.aborted) return;

  if (method === 'PUT' && resource.detailFields.length > 0) {
    queryClient.setQueryData(buildDetailQuery(client, resource, rowId).queryKey, serverRow);
  }
  queryClient.setQueryData(queryKey, (rows = []) =>
    method === 'PUT'
      ? upsertRow(rows, omitKeys(serverRow, resource.detailFields))
      : rows.filter(({ id }) => id !== rowId),
  );
  // serverRow can be older than an edit that was fetched while the response was in transit.
  queryClient.invalidateQueries({ queryKey });
  await saveCache();
}

/** Puts a write that the server accepted into the query cache, in memory and on disk. */
export async function cacheConfirmedWrite(context, entry, serverRow) {
  if (entry.resource.methods.includes('GET')) await updateCachedList(context, entry, serverRow);
  await refreshResources(context.queryClient, entry.resource.affectedNames);
}
