import { omitKeys } from '../../utils/objectKeys';
import { isListCurrent, refreshRow, replaceRow } from '../cache/listUpdates';
import { buildDetailQuery, buildListQuery, refreshResources } from '../cache/queries';

/** Puts the server's row into the query cache, in memory and on disk. No serverRow removes it. */
export async function cacheServerRow(context, { resource, rowId }, serverRow) {
  const { queryClient, client, signal, saveCache } = context;
  const { queryKey } = buildListQuery(client, resource);
  // A running fetch can predate the write, and its response would erase the row.
  await queryClient.cancelQueries({ queryKey });
  if (signal.aborted) return;

  const wasListCurrent = isListCurrent(queryClient.getQueryState(queryKey));
  if (serverRow && resource.detailFields.length > 0) {
    queryClient.setQueryData(buildDetailQuery(client, resource, rowId).queryKey, serverRow);
  }
  const listRow = serverRow && omitKeys(serverRow, resource.detailFields);
  queryClient.setQueryData(queryKey, (rows = []) => replaceRow(rows, rowId, listRow));
  // serverRow can be older than an edit that was fetched while the response was in transit.
  if (wasListCurrent) refreshRow(context, resource.name, rowId);
  else queryClient.invalidateQueries({ queryKey });
  await saveCache();
}

export async function cacheConfirmedWrite(context, entry, serverRow) {
  if (entry.resource.methods.includes('GET')) await cacheServerRow(context, entry, serverRow);
  const { affectedNames, affectedRow } = entry.resource;
  if (affectedRow)
    await refreshRow(context, affectedRow.resourceName, entry.row[affectedRow.idField]);
  await refreshResources(context.queryClient, affectedNames);
}
