import {
  entryAdded,
  entryCommitted,
  entryRolledBack,
  outboxSlice,
  selectRowEntry,
} from '../../store/outboxSlice';
import { extractBaseRow, pickWriteFields } from '../../utils/merge/writeFields';
import { omitKeys } from '../../utils/objectKeys';
import { buildDetailQuery } from '../cache/queries';
import { getServerTimeMs } from '../session/serverClock';
import { buildUnsentRow, listEdits, SYNC_FLAG_KEYS } from './pendingMutations';

/** Returns the values of all keys that end in "Id", at any depth of value. */
export function collectReferencedIds(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key.endsWith('Id') && typeof child === 'string' ? child : collectReferencedIds(child),
  );
}

function findConfirmedRow({ queryClient }, resource, rowId) {
  return queryClient.getQueryData([resource.name])?.find(({ id }) => id === rowId);
}

function applyRowEntry({ store }, rowId, confirmedRow) {
  const entry = selectRowEntry(store.getState(), rowId);
  return entry?.method === 'PUT'
    ? buildUnsentRow(entry, confirmedRow)
    : (confirmedRow ?? entry?.row);
}

/** Returns a row as its list shows it, with its unsent edits. */
export function findLatestRow(runtime, resource, rowId) {
  return applyRowEntry(runtime, rowId, findConfirmedRow(runtime, resource, rowId));
}

/** Like findLatestRow, but with the resource's detailFields where this device has them. */
function findLatestDetail(runtime, resource, rowId) {
  const { queryKey } = buildDetailQuery(runtime.client, resource, rowId);
  const detail = runtime.queryClient.getQueryData(queryKey);
  return applyRowEntry(runtime, rowId, detail ?? findConfirmedRow(runtime, resource, rowId));
}

function computeUpdatedAt(store, previousRows) {
  const minimumTimesMs = previousRows
    .filter((row) => row?.updatedAt)
    .map((row) => Date.parse(row.updatedAt) + 1);
  return new Date(Math.max(getServerTimeMs(store), ...minimumTimesMs)).toISOString();
}

/** Returns the oldest version that a request builds on. An edit that is sent whole has none. */
function computeBaseVersion(resource, baseRow, supersededEntry) {
  // 0 matches no stored row, so a row that was never read with its version is merged first.
  const versions = [baseRow === null ? undefined : (baseRow?.version ?? 0)];
  if (supersededEntry) versions.push((supersededEntry.body ?? supersededEntry.params)?.baseVersion);
  const isKnown = 'baseVersion' in resource.fields && !versions.includes(undefined);
  return isKnown ? Math.min(...versions) : undefined;
}

/** Returns the request of a PUT that leads to row. */
export function buildPutRequest(resource, row, baseVersion) {
  const body = pickWriteFields({ ...row, baseVersion }, resource.fields);
  return { body, dependencyIds: collectReferencedIds(body) };
}

/** A row has one unsent entry, so a new one supersedes it and takes over its edits. */
function commitEntry({ services, store, commitSlice, runOutboxCommit }, fields, buildRequest) {
  // Commits never overlap, so a rollback cannot restore an entry that was itself rolled back.
  return runOutboxCommit(async () => {
    const supersededEntry = selectRowEntry(store.getState(), fields.rowId);
    const entry = {
      id: services.generateUuid(),
      status: 'pending',
      error: null,
      supersededEdits: supersededEntry ? listEdits(supersededEntry) : [],
      ...fields,
    };
    Object.assign(entry, buildRequest(entry, supersededEntry));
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
 * Queues a PUT of `changes` to the row with changes.id, or of a new row without an id.
 * Resolves with the row once the entry is on disk; rejects with DeviceStorageError.
 * @param {object | null} [baseRow] The row that the user changed, such as the one that a form was
 *   opened on. The default suits changes that name only what changed. null sends the row whole.
 */
export async function saveRow(
  runtime,
  resource,
  changes,
  baseRow = findLatestDetail(runtime, resource, changes.id),
) {
  const rowId = changes.id ?? runtime.services.generateUuid();
  const confirmedRow = findConfirmedRow(runtime, resource, rowId);
  const latestRow = findLatestRow(runtime, resource, rowId);
  const row = {
    ...omitKeys({ ...latestRow, ...baseRow, ...changes }, SYNC_FLAG_KEYS),
    id: rowId,
    version: baseRow?.version,
    updatedAt: computeUpdatedAt(runtime.store, [confirmedRow, latestRow]),
  };
  const fields = {
    resource,
    method: 'PUT',
    rowId,
    row,
    baseRow: baseRow ? extractBaseRow(baseRow, resource) : null,
    isCreation: resource.methods.includes('GET') && !confirmedRow,
  };
  await commitEntry(runtime, fields, (entry, supersededEntry) => {
    const baseVersion = computeBaseVersion(resource, baseRow, supersededEntry);
    return buildPutRequest(resource, buildUnsentRow(entry), baseVersion);
  });
  return row;
}

/**
 * Queues a DELETE, also for an unsent row: its PUT can have arrived with the response lost.
 * @param {object} [baseRow] The row as the user saw it. An edit since then prevents the deletion.
 * @param {object} [params] Further conditions that the server checks.
 */
export function deleteRow(
  runtime,
  resource,
  rowId,
  baseRow = findLatestRow(runtime, resource, rowId),
  params = {},
) {
  const row = omitKeys(baseRow ?? { id: rowId }, SYNC_FLAG_KEYS);
  const fields = { resource, method: 'DELETE', rowId, row, baseRow: null, isCreation: false };
  return commitEntry(runtime, fields, (entry, supersededEntry) => ({
    params: { ...params, baseVersion: computeBaseVersion(resource, baseRow, supersededEntry) },
    dependencyIds: [],
  }));
}
