/**
 * The keys that hooks add to a row with an unsent write. A confirmed row has none of them.
 * @typedef {object} SyncFlags
 * @property {boolean} [isPending] The write is waiting to be sent.
 * @property {boolean} [isFailed] The server rejected the write.
 * @property {{code: string, details: object} | null} [syncError] The reason for isFailed.
 */
export const SYNC_FLAG_KEYS = ['isPending', 'isFailed', 'syncError'];

export function addSyncFlags(row, syncError) {
  return { ...row, isPending: syncError === null, isFailed: syncError !== null, syncError };
}

/**
 * Returns confirmedRows with the outbox entries of their resource applied, and new rows last.
 * Rows without an entry keep their identity, so memoized list items do not render again.
 */
export function applyPendingMutations(confirmedRows, entries) {
  if (entries.length === 0) return confirmedRows;
  const rowsById = new Map(confirmedRows.map((row) => [row.id, row]));
  for (const { method, status, rowId, row, error } of entries) {
    if (status === 'conflict') continue;
    if (method === 'PUT') {
      rowsById.set(rowId, addSyncFlags(row, error));
    } else if (status === 'pending') {
      rowsById.delete(rowId);
    } else if (rowsById.has(rowId)) {
      rowsById.set(rowId, addSyncFlags(rowsById.get(rowId), error));
    }
  }
  return [...rowsById.values()];
}
