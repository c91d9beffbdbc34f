import { selectEntries } from '../../store/outboxSlice';
import { selectCompletedUploads, selectUploads, uploadsRemoved } from '../../store/uploadsSlice';

// An original is kept for this long after its import, until it is queued, and after its upload,
// because an open screen can still be showing it.
export const ORIGINAL_RETENTION_MS = 30 * 60 * 1000;

function isRecent(timeMs) {
  return Date.now() - timeMs < ORIGINAL_RETENTION_MS;
}

function expireCompletedUploads(store) {
  const expiredIds = selectCompletedUploads(store.getState())
    .filter(({ completedAtMs }) => !isRecent(completedAtMs))
    .map(({ id }) => id);
  if (expiredIds.length > 0) store.dispatch(uploadsRemoved(expiredIds));
}

function listUnreferencedOriginals({ store, localMedia }, plannedDownloads) {
  const originals = localMedia.listFiles().filter(({ variant }) => variant === 'original');
  // A long import queues its files only at the end, so the latest import protects all of them.
  if (originals.some(({ importedAtMs }) => isRecent(importedAtMs))) return [];

  const state = store.getState();
  const referencedIds = new Set([
    ...[...selectUploads(state), ...selectCompletedUploads(state)].map(({ id }) => id),
    ...selectEntries(state).flatMap(({ dependencyIds }) => dependencyIds),
    ...plannedDownloads
      .filter(({ mediaItemId, variant }) => !localMedia.findFile(mediaItemId, variant))
      .map(({ mediaItemId }) => mediaItemId),
  ]);
  // Each feature defines the shape of its drafts, so they are searched as text.
  const draftsJson = JSON.stringify(state.drafts.values);
  return originals.filter(
    ({ mediaItemId }) => !referencedIds.has(mediaItemId) && !draftsJson.includes(mediaItemId),
  );
}

function listUnreferencedFiles(context, plannedDownloads) {
  const plannedKeys = new Set(plannedDownloads.map(({ key }) => key));
  return [
    ...context.localMedia
      .listFiles()
      .filter(({ variant, key }) => variant !== 'original' && !plannedKeys.has(key)),
    ...listUnreferencedOriginals(context, plannedDownloads),
  ];
}

/**
 * Deletes the downloads outside plannedDownloads and the originals that nothing needs. shouldStop()
 * must be true once plannedDownloads can lack a file that a newer row needs.
 */
export async function deleteUnreferencedFiles(context, plannedDownloads, shouldStop) {
  const { store, localMedia, saveCache } = context;
  expireCompletedUploads(store);
  if (listUnreferencedFiles(context, plannedDownloads).length === 0) return;
  // After a kill, the saved cache must not list a story whose files are gone.
  await saveCache();
  // Listed again, because a draft can have taken an original during the save.
  for (const file of listUnreferencedFiles(context, plannedDownloads)) {
    if (shouldStop()) return;
    await localMedia.deleteFile(file);
  }
}
