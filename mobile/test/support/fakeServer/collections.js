import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { HttpError } from './router';

function requireGroupId({ group }) {
  if (!group) throw new HttpError(403, 'enrolment_required');
  return group.id;
}

function computeUpdatedAt(storedRow, timeMs) {
  const minimumMs = storedRow ? Date.parse(storedRow.updatedAt) + 1 : timeMs;
  return new Date(Math.max(timeMs, minimumMs)).toISOString();
}

/**
 * Adds a collection with the contract's write rules: 409 for a stale baseVersion or, without one,
 * an older edit, 410 after a delete, and no effect for a repeated Idempotency-Key.
 * A resource from defineResource is valid as options.
 * @param {object} options
 * @param {(row: object) => object} [options.toDetail] Builds the response for one row.
 * @param {(row: object) => object} [options.toSummary] Builds an element of the list.
 * @param {(row: object, query: object) => boolean} [options.matchesQuery] Filters the list.
 * @param {(request: object, storedRow?: object) => object} [options.prepareWrite] Throws HttpError
 *   for an invalid PUT, and returns the server-owned fields of a valid one.
 */
export function createCollection(server, options) {
  const {
    name,
    path,
    affectedNames = [],
    toDetail = (row) => row,
    toSummary = toDetail,
    matchesQuery = () => true,
    prepareWrite,
  } = options;
  const rowsById = new Map();
  const deletedIds = new Set();
  const writesByKey = new Map();

  function notifyRowChange({ id: rowId, groupId }) {
    for (const member of server.listMembers(groupId))
      server.emitToUser(member, 'resource:changed', { resource: name, rowId });
    server.notifyChange(groupId, ...affectedNames);
  }

  const collection = {
    /** Every version that a PUT stored, in order. */
    appliedWrites: [],

    getRow: (rowId) => rowsById.get(rowId),

    isDeleted: (rowId) => deletedIds.has(rowId),

    listRows: (groupId) =>
      [...rowsById.values()].filter((row) => !groupId || row.groupId === groupId),

    /** Creates or updates a row as another device would, and notifies the group. */
    storeRow(groupId, { id = randomUUID(), ...fields }) {
      const storedRow = rowsById.get(id);
      const version = (storedRow?.version ?? 0) + 1;
      const updatedAt = computeUpdatedAt(storedRow, server.getTimeMs());
      const row = { ...storedRow, updatedAt, ...fields, id, groupId, version };
      rowsById.set(id, row);
      notifyRowChange(row);
      return row;
    },

    deleteRow(rowId) {
      const row = rowsById.get(rowId);
      if (!row) return;
      rowsById.delete(rowId);
      deletedIds.add(rowId);
      notifyRowChange(row);
    },
  };

  function findGroupRow({ params, group }) {
    const row = rowsById.get(params.id);
    if (row && row.groupId !== group.id) throw new HttpError(404, 'not_found');
    return row;
  }

  function requireVersion(row, baseVersion) {
    if (!row || baseVersion === undefined || Number(baseVersion) === row.version) return;
    const appliedKeys = [...writesByKey]
      .filter(([, { id, version }]) => id === row.id && version > baseVersion)
      .map(([key]) => key);
    throw new HttpError(409, 'edit_conflict', { appliedKeys });
  }

  function putRow(request) {
    const { params, body, group, idempotencyKey } = request;
    const storedRow = findGroupRow(request);
    if (deletedIds.has(params.id)) throw new HttpError(410, 'resource_deleted');
    if (writesByKey.has(idempotencyKey)) return storedRow;

    const { updatedAt = server.getTimestamp(), baseVersion, ...fields } = body;
    if (storedRow && isDeepStrictEqual({ ...storedRow, ...fields }, storedRow)) {
      if (idempotencyKey) writesByKey.set(idempotencyKey, storedRow);
      return storedRow;
    }
    requireVersion(storedRow, baseVersion);
    // Under fake timers no time passes between two requests, so the cap alone is no conflict.
    if (baseVersion === undefined && Date.parse(updatedAt) <= Date.parse(storedRow?.updatedAt))
      throw new HttpError(409, 'edit_conflict');

    const cappedTimeMs = Math.min(Date.parse(updatedAt), server.getTimeMs());
    const row = collection.storeRow(group.id, {
      ...fields,
      ...prepareWrite?.(request, storedRow),
      id: params.id,
      updatedAt: computeUpdatedAt(storedRow, cappedTimeMs),
    });
    if (idempotencyKey) writesByKey.set(idempotencyKey, row);
    collection.appliedWrites.push(row);
    return row;
  }

  server.addRoute(`GET ${path}`, (request) => ({
    items: collection
      .listRows(requireGroupId(request))
      .filter(({ id }) => !request.query.id || id === request.query.id)
      .filter((row) => matchesQuery(row, request.query))
      .map(toSummary),
  }));
  server.addRoute(`GET ${path}/:id`, (request) => {
    const row = findGroupRow(request);
    if (!row) throw new HttpError(404, 'not_found');
    return toDetail(row);
  });
  server.addRoute(`PUT ${path}/:id`, (request) => toDetail(putRow(request)));
  server.addRoute(`DELETE ${path}/:id`, (request) => {
    const row = findGroupRow(request);
    requireVersion(row, request.query.baseVersion);
    collection.deleteRow(row?.id);
  });
  return collection;
}
