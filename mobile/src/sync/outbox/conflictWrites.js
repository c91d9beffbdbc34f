// What the user can do about an outbox entry whose status is 'conflict'.
import { ALBUMS } from '../../api/albums';
import { SENDERS } from '../../api/messages';
import { STORIES } from '../../api/stories';
import { entryRemoved, entryUpdated } from '../../store/outboxSlice';
import { mergeRows } from '../../utils/merge/mergeRows';
import { deleteAlbum } from '../media/albumWrites';
import { deleteSender, saveSender } from '../senderWrites';
import { deleteStory } from '../stories/storyWrites';
import { deleteRow, saveRow } from './outboxWrites';
import { buildUnsentRow } from './pendingMutations';

/** Returns currentRow with the values in which the version of side differs from the other one. */
export function applyVersion({ resource, row, remoteRow }, side, currentRow) {
  const [chosenRow, otherRow] = side === 'local' ? [row, remoteRow] : [remoteRow, row];
  return mergeRows(otherRow, chosenRow, currentRow, resource, 'local');
}

/** Saves the values of side. The conflict stays, so the other values can still be chosen. */
export async function chooseVersion(runtime, conflict, side, currentRow) {
  const { id: entryId, resource, remoteRow } = conflict;
  const row = applyVersion(conflict, side, currentRow);
  // A conflict of storage version 1 has no remoteRow, so it is stored before the row changes.
  runtime.store.dispatch(entryUpdated({ entryId, remoteRow }));
  if (resource.name === SENDERS.name) await saveSender(runtime, row, currentRow);
  else await saveRow(runtime, resource, row, currentRow);
}

/** The server never restores a deleted id, so the edit of a deleted row becomes a new row. */
export async function restoreDeletedRow(runtime, conflict) {
  const { id, resource } = conflict;
  const row = { ...buildUnsentRow(conflict), id: undefined };
  if (resource.name === SENDERS.name) await saveSender(runtime, row);
  else await saveRow(runtime, resource, row);
  runtime.store.dispatch(entryRemoved(id));
}

/** Deletes a row that was kept for a change which the user has now seen in currentRow. */
export async function repeatDeletion(runtime, { id, resource, rowId }, currentRow) {
  if (resource.name === SENDERS.name) await deleteSender(runtime, currentRow);
  else if (resource.name === STORIES.name) await deleteStory(runtime, rowId);
  else if (resource.name === ALBUMS.name) await deleteAlbum(runtime, rowId);
  else await deleteRow(runtime, resource, rowId, currentRow);
  runtime.store.dispatch(entryRemoved(id));
}
