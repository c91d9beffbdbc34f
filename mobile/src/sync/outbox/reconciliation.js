// What the outbox does when the server answers 409, because another write came first.
import { fetchRow } from '../../api/resource';
import { conflictAdded, entryUpdated, outboxSlice, selectEntries } from '../../store/outboxSlice';
import { extractBaseRow, haveSameContent } from '../../utils/merge/writeFields';
import { cacheServerRow } from './confirmedWrites';
import { buildPutRequest, collectReferencedIds } from './outboxWrites';
import { applyEdits, listEdits } from './pendingMutations';

const CONFLICT_FIELDS = { status: 'conflict', error: { code: 'edit_conflict', details: {} } };

/**
 * Keeps two versions of a row for the user to compare, unless they are the same.
 * @param {{id: string, resource: object, row: object, remoteRow: object, method?: string}} conflict
 */
export function recordConflict(store, conflict) {
  const { resource, row, remoteRow } = conflict;
  if (haveSameContent(row, remoteRow, resource)) return;
  store.dispatch(
    conflictAdded({
      ...CONFLICT_FIELDS,
      method: 'PUT',
      rowId: remoteRow.id,
      baseRow: null,
      supersededEdits: [],
      dependencyIds: collectReferencedIds([row, remoteRow]),
      isCreation: false,
      ...conflict,
    }),
  );
}

function rebaseEdits({ store, services }, { id: entryId, resource }, edits, remoteRow) {
  const mergeWith = (winner) => applyEdits(edits, remoteRow, resource, winner);
  const row = mergeWith();
  recordConflict(store, {
    id: services.generateUuid(),
    resource,
    row: mergeWith('local'),
    remoteRow: mergeWith('remote'),
  });
  store.dispatch(
    entryUpdated({
      entryId,
      row,
      baseRow: extractBaseRow(remoteRow, resource),
      supersededEdits: [],
      isCreation: false,
      ...buildPutRequest(resource, row, remoteRow.version),
    }),
  );
}

function hasUnseenChange({ resource, row, params, supersededEdits }, edits, remoteRow) {
  // The version is current, so the server refused one of the other params.
  if (remoteRow.version === params.baseVersion) return true;
  // A change that the server makes itself raises the version and leaves updatedAt.
  if (supersededEdits.length === 0 && row.updatedAt === remoteRow.updatedAt) return false;
  return !haveSameContent(row, applyEdits(edits, remoteRow, resource, 'remote'), resource);
}

function rebaseDeletion({ store }, entry, edits, remoteRow) {
  const changes = hasUnseenChange(entry, edits, remoteRow)
    ? { ...CONFLICT_FIELDS, remoteRow }
    : { params: { ...entry.params, baseVersion: remoteRow.version } };
  store.dispatch(entryUpdated({ entryId: entry.id, ...changes }));
}

/**
 * Makes entry build on the server's current row, or turns it into a conflict. Resolves once that is
 * on disk, because the next response can remove the entry.
 * @param {string[]} [appliedKeys] The ids of the writes that the server has had since baseVersion.
 */
export async function reconcileEntry(context, entry, appliedKeys = []) {
  const { client, store, signal, commitSlice, runOutboxCommit } = context;
  const remoteRow = await fetchRow(client, entry.resource, entry.rowId);
  if (signal.aborted) return;
  await cacheServerRow(context, entry, remoteRow);

  await runOutboxCommit(async () => {
    // An entry that was superseded meanwhile is reconciled as part of its successor.
    if (signal.aborted || !selectEntries(store.getState()).some(({ id }) => id === entry.id))
      return;
    const edits = listEdits(entry);
    const unappliedEdits = edits.slice(
      edits.findLastIndex(({ id }) => appliedKeys.includes(id)) + 1,
    );
    const rebase = entry.method === 'PUT' ? rebaseEdits : rebaseDeletion;
    rebase(context, entry, unappliedEdits, remoteRow);
    await commitSlice(outboxSlice);
  });
}
