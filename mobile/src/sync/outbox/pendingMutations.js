import { mergeRows } from '../../utils/merge/mergeRows';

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

/** Returns the edits that entry holds, oldest first. */
export function listEdits({ id, method, baseRow, row, supersededEdits }) {
  return method === 'PUT' ? [...supersededEdits, { id, baseRow, row }] : supersededEdits;
}

/** Applies edits to remoteRow in order. winner is as in mergeRows. */
export function applyEdits(edits, remoteRow, resource, winner) {
  return edits.reduce(
    (mergedRow, { baseRow, row }) => mergeRows(baseRow, row, mergedRow, resource, winner),
    remoteRow,
  );
}

/** Returns the row that a PUT entry leads to, over confirmedRow when this device has one. */
export function buildUnsentRow(entry, confirmedRow) {
  const edits = listEdits(entry);
  return confirmedRow
    ? applyEdits(edits, confirmedRow, entry.resource)
    : applyEdits(edits.slice(1), edits[0].row, entry.resource, 'local');
}

/**
 * Returns confirmedRows with the outbox entries of their resource applied, and new rows last.
 * Rows without an entry keep their identity, so memoized list items do not render again.
 */
export function applyPendingMutations(confirmedRows, entries) {
  if (entries.length === 0) return confirmedRows;
  const rowsById = new Map(confirmedRows.map((row) => [row.id, row]));
  for (const entry of entries) {
    const { method, status, rowId, error } = entry;
    if (status === 'conflict') continue;
    if (method === 'PUT') {
      rowsById.set(rowId, addSyncFlags(buildUnsentRow(entry, rowsById.get(rowId)), error));
    } else if (status === 'pending') {
      rowsById.delete(rowId);
    } else if (rowsById.has(rowId)) {
      rowsById.set(rowId, addSyncFlags(rowsById.get(rowId), error));
    }
  }
  return [...rowsById.values()];
}
