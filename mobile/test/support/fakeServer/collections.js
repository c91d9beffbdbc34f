import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { HttpError } from './router';

function computeUpdatedAt(storedRow, timeMs) {
  const minimumMs = storedRow ? Date.parse(storedRow.updatedAt) + 1 : timeMs;
  return new Date(Math.max(timeMs, minimumMs)).toISOString();
}

/**
 * Serves an editable resource with the write contract: 409 for a stale baseVersion or, without one,
 * an older edit, 410 after a delete, and no effect for a repeated Idempotency-Key.
 * @param {import('../../../src/api/resource').Resource} resource
 * @param {(row: object, creatorId?: string) => object} [buildRead] Adds default and derived fields.
 *   creatorId is the user whose request created the row.
 */
export function createCollection(server, { name, path }, buildRead = (row) => row) {
  const rowsById = new Map();
  const deletedIds = new Set();
  const creatorIdsByRowId = new Map();
  const writesByKey = new Map();
  /** Every version that a PUT stored, in order. */
  const appliedWrites = [];

  const buildResponse = (row) => buildRead(row, creatorIdsByRowId.get(row.id));

  const listRows = (groupId) =>
    [...rowsById.values()].filter((row) => groupId === undefined || row.groupId === groupId);

  /** Creates or updates a row as another device would, and notifies the group. */
  function storeRow(groupId, { id = randomUUID(), ...fields }) {
    const storedRow = rowsById.get(id);
    const version = (storedRow?.version ?? 0) + 1;
    const updatedAt = computeUpdatedAt(storedRow, server.getTimeMs());
    rowsById.set(id, { ...storedRow, updatedAt, ...fields, id, groupId, version });
    server.notifyRowChange(groupId, name, id);
    return rowsById.get(id);
  }

  function deleteRow(rowId) {
    const row = rowsById.get(rowId);
    if (!row) return;
    rowsById.delete(rowId);
    deletedIds.add(rowId);
    server.notifyRowChange(row.groupId, name, rowId);
  }

  function requireVersion(row, baseVersion) {
    if (!row || baseVersion === undefined || baseVersion === row.version) return;
    const appliedKeys = [...writesByKey]
      .filter(([, { id, version }]) => id === row.id && version > baseVersion)
      .map(([key]) => key);
    throw new HttpError(409, 'edit_conflict', { appliedKeys });
  }

  function putRow({ params: { id }, body, user, idempotencyKey }) {
    if (deletedIds.has(id)) throw new HttpError(410, 'resource_deleted');
    const storedRow = rowsById.get(id);
    if (writesByKey.has(idempotencyKey)) return storedRow;
    if (!storedRow) creatorIdsByRowId.set(id, user.id);

    const { updatedAt, baseVersion, ...fields } = body;
    if (!isDeepStrictEqual({ ...storedRow, ...fields }, storedRow)) {
      requireVersion(storedRow, baseVersion);
      // Under fake timers no time passes between two requests, so the cap alone is no conflict.
      if (baseVersion === undefined && Date.parse(updatedAt) <= Date.parse(storedRow?.updatedAt))
        throw new HttpError(409, 'edit_conflict');
      const cappedTimeMs = Math.min(Date.parse(updatedAt), server.getTimeMs());
      const changes = { ...fields, id, updatedAt: computeUpdatedAt(storedRow, cappedTimeMs) };
      appliedWrites.push(storeRow(user.groupId, changes));
    }
    writesByKey.set(idempotencyKey, rowsById.get(id));
    return rowsById.get(id);
  }

  server.addRoute(`GET ${path}`, ({ user, query }) => ({
    items: listRows(user.groupId)
      .filter(({ id }) => !query.id || id === query.id)
      .map(buildResponse),
  }));
  server.addRoute(`GET ${path}/:id`, ({ params }) => {
    if (!rowsById.has(params.id)) throw new HttpError(404, 'not_found');
    return buildResponse(rowsById.get(params.id));
  });
  server.addRoute(`PUT ${path}/:id`, (request) => buildResponse(putRow(request)));
  server.addRoute(`DELETE ${path}/:id`, ({ params, query }) => {
    requireVersion(rowsById.get(params.id), query.baseVersion);
    deleteRow(params.id);
  });

  const getRow = (rowId) => rowsById.get(rowId);
  return { appliedWrites, buildResponse, deleteRow, getRow, listRows, storeRow };
}
