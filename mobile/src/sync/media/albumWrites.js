import { createSelector } from '@reduxjs/toolkit';
import { ALBUMS } from '../../api/albums';
import { selectEntries } from '../../store/outboxSlice';
import { selectUser } from '../../store/sessionSlice';
import { selectUploads, uploadsRemoved } from '../../store/uploadsSlice';
import { runOnAbort } from '../../utils/taskScheduling';
import { deleteRow, findLatestRow, saveRow } from '../outbox/outboxWrites';

/** Queues a new album. `fields` has title, source and optionally externalRef. */
export function createAlbum(runtime, fields) {
  const creatorId = selectUser(runtime.store.getState()).id;
  return saveRow(runtime, ALBUMS, {
    creatorId,
    externalRef: null,
    itemCount: 0,
    cover: null,
    ...fields,
  });
}

function findDependentEntry(state, rowId) {
  return selectEntries(state).find(
    ({ status, dependencyIds }) => status !== 'conflict' && dependencyIds.includes(rowId),
  );
}

/**
 * Queues an album's deletion. Its uploads wait for the result, because the server can refuse it,
 * as it does when someone else has added photos that this device has not seen.
 * Rejects with the code `media_in_use` for an unsent story, which the server cannot know of.
 */
export async function deleteAlbum(runtime, albumId) {
  const story = findDependentEntry(runtime.store.getState(), albumId)?.row;
  if (story) {
    const error = new Error(`Unsent story ${story.id} uses album ${albumId}`);
    throw Object.assign(error, { code: 'media_in_use', details: { storyTitle: story.title } });
  }
  const album = findLatestRow(runtime, ALBUMS, albumId);
  await deleteRow(runtime, ALBUMS, albumId, album, { baseItemCount: album?.itemCount });
}

/** Selects the ids of the albums whose deletion the server has not answered yet. */
export const selectDeletingAlbumIds = createSelector([selectEntries], (entries) =>
  entries
    .filter(({ resource }) => resource.name === ALBUMS.name)
    .filter(({ method, status }) => method === 'DELETE' && status === 'pending')
    .map(({ rowId }) => rowId),
);

/** Until signal aborts, drops an album's uploads when the server confirms this device's deletion. */
export function discardUploadsOfDeletedAlbums(context) {
  const { store, signal } = context;
  let deletingIds = selectDeletingAlbumIds(store.getState());

  function handleStateChange() {
    const state = store.getState();
    const previousIds = deletingIds;
    deletingIds = selectDeletingAlbumIds(state);
    const deletedIds = previousIds.filter((albumId) => !findLatestRow(context, ALBUMS, albumId));
    if (deletedIds.length === 0) return;
    const uploadIds = selectUploads(state)
      .filter(({ id, albumId }) => deletedIds.includes(albumId) && !findDependentEntry(state, id))
      .map(({ id }) => id);
    store.dispatch(uploadsRemoved(uploadIds));
  }

  runOnAbort(signal, store.subscribe(handleStateChange));
}
