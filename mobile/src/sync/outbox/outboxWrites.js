import {
  entryAdded,
  entryCommitted,
  entryRemoved,
  entryRolledBack,
  outboxSlice,
  selectRowEntry,
} from '../../store/outboxSlice';
import { omitKeys, pickKeys } from '../../utils/objectKeys';
import { getServerTimeMs } from '../session/serverClock';
import { SYNC_FLAG_KEYS } from './pendingMutations';

/** Returns the values of all keys that end in "Id", at any depth of value. */
function collectReferencedIds(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key.endsWith('Id') && typeof child === 'string' ? child : collectReferencedIds(child),
  );
}

function findConfirmedRow({ queryClient }, resource, rowId) {
  return queryClient.getQueryData([resource.name])?.find(({ id }) => id === rowId);
}

/** Returns the latest version of a row on this device, whether unsent or confirmed. */
export function findLatestRow(runtime, resource, rowId) {
  return (
    selectRowEntry(runtime.store.getState(), rowId)?.row ??
    findConfirmedRow(runtime, resource, rowId)
  );
}

function computeUpdatedAt(store, previousRows) {
  const minimumTimesMs = previousRows
    .filter((row) => row?.updatedAt)
    .map((row) => Date.parse(row.updatedAt) + 1);
  return new Date(Math.max(getServerTimeMs(store), ...minimumTimesMs)).toISOString();
}

/** A PUT carries the whole row, so a new entry supersedes the row's unsent entry. */
function commitEntry({ services, store, commitSlice, runOutboxCommit }, fields) {
  // Commits never overlap, so a rollback cannot restore an entry that was itself rolled back.
  return runOutboxCommit(async () => {
    const entry = { id: services.generateUuid(), status: 'pending', error: null, ...fields };
    const supersededEntry = selectRowEntry(store.getState(), entry.rowId);
    store.dispatch(entryAdded({ entry, supersededEntry }));
    try {
      await commitSlice(outboxSlice);
    } catch (error) {
      // Nobody is told about a disposable write, so it is still sent from memory.
      if (!entry.resource.isDisposable) {
        store.dispatch(entryRolledBack({ entry, supersededEntry }));
        throw error;
      }
    }
    store.dispatch(entryCommitted(entry.id));
  });
}

/**
 * Queues a PUT of `changes` merged into the row with changes.id, or of a new row without an id.
 * Resolves with the row once the entry is on disk; rejects with DeviceStorageError.
 * @param {object} [bodyOverrides] Values whose form in the request differs from that in the row.
 */
export async function saveRow(runtime, resource, changes, bodyOverrides = {}) {
  const rowId = changes.id ?? runtime.services.generateUuid();
  const confirmedRow = findConfirmedRow(runtime, resource, rowId);
  const latestRow = findLatestRow(runtime, resource, rowId);
  const updatedAt = computeUpdatedAt(runtime.store, [confirmedRow, latestRow]);
  const row = { ...latestRow, ...omitKeys(changes, SYNC_FLAG_KEYS), id: rowId, updatedAt };
  const body = pickKeys({ ...row, ...bodyOverrides, updatedAt }, resource.fields);
  await commitEntry(runtime, {
    resource,
    method: 'PUT',
    rowId,
    body,
    row,
    dependencyIds: collectReferencedIds(body),
    isCreation: resource.methods.includes('GET') && !confirmedRow,
  });
  return row;
}

/** Queues a DELETE, also for an unsent row: its PUT can have arrived with the response lost. */
export function deleteRow(runtime, resource, rowId) {
  return commitEntry(runtime, {
    resource,
    method: 'DELETE',
    rowId,
    row: omitKeys(findLatestRow(runtime, resource, rowId) ?? { id: rowId }, resource.detailFields),
    dependencyIds: [],
    isCreation: false,
  });
}

/** Saves the losing content of a conflict again, as the newest edit. */
export async function restoreConflict(runtime, { id, resource, row, body, error }) {
  // The server never restores a deleted id, so that content becomes a new row.
  const rowId = error.code === 'resource_deleted' ? undefined : row.id;
  await saveRow(runtime, resource, { ...row, id: rowId }, body);
  runtime.store.dispatch(entryRemoved(id));
}
