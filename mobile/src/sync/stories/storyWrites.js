import { ALBUMS } from '../../api/albums';
import { STORIES } from '../../api/stories';
import { draftsSlice } from '../../store/keyedSlices';
import { entryRemoved, entryRetried, selectEntries, selectRowEntry } from '../../store/outboxSlice';
import { selectUser } from '../../store/sessionSlice';
import {
  selectCompletedUploads,
  selectUploads,
  uploadRetried,
  uploadsMoved,
  uploadsRemoved,
} from '../../store/uploadsSlice';
import { isOrphanedUpload } from '../../utils/albums/itemStatus';
import { DRAFT_KEY_PREFIX } from '../../utils/stories/storyDraft';
import { runOnAbort } from '../../utils/taskScheduling';
import { createAlbum } from '../media/albumWrites';
import { importMediaFile, queueUploads } from '../media/uploadWrites';
import { deleteRow, findLatestRow, saveRow } from '../outbox/outboxWrites';
import { buildUnsentRow } from '../outbox/pendingMutations';

/**
 * A story as an editor holds it. The result of useStory is a valid StoryDraft.
 * @typedef {object} StoryDraft
 * @property {string} [id] Absent for a new story.
 * @property {object | null} [baseRow] As in saveRow.
 * @property {string} [albumId] Absent for a new gallery or cloud story, which gets its own album.
 * @property {{source: string, externalRef?: string}} [sourceAlbum] By default the gallery;
 *   `source` is a key of services.photoSources.
 * @property {string} title
 * @property {'album' | 'photo'} mode
 * @property {string} [narration]
 * @property {boolean} [featured]
 * @property {object | null} [recording] A MediaItem, or the result of storeRecording.
 * @property {{mediaItem?: object, sourceItem?: object, caption?: string, recording?: object}[]} slides
 *   Each has either the mediaItem of an album or the sourceItem of a PhotoSource. A slide's own
 *   `source` overrides that of sourceAlbum. With `isImported`, mediaItem is the result of
 *   importMediaFile, and is uploaded with the story.
 */

const GALLERY_ALBUM = { source: 'local' };

/** Copies the file of each sourceItem. A slide whose file fails is reported and left out. */
async function importSlides(
  runtime,
  { slides: draftSlides, sourceAlbum = GALLERY_ALBUM },
  { onProgress, signal },
) {
  const slides = [];
  const importedItems = [];
  const failures = [];
  for (const [index, { sourceItem, ...slide }] of draftSlides.entries()) {
    if (signal.aborted) break;
    if (!sourceItem) {
      slides.push(slide);
      if (slide.isImported) importedItems.push(slide.mediaItem);
      continue;
    }
    try {
      const photoSource = runtime.services.photoSources[slide.source ?? sourceAlbum.source];
      const file = await photoSource.resolveItemFile(sourceItem);
      const mediaItem = await importMediaFile(runtime, { ...sourceItem, ...file });
      importedItems.push(mediaItem);
      slides.push({ ...slide, mediaItem });
    } catch (error) {
      failures.push({ sourceItem, code: error.code ?? 'file_missing' });
    }
    if (!signal.aborted) onProgress?.((index + 1) / draftSlides.length);
  }
  return { slides, importedItems, failures };
}

function listLocalRecordings({ localMedia }, story) {
  return [story, ...story.slides]
    .map(({ recording }) => recording)
    .filter((recording) => recording?.path && localMedia.findFile(recording.id, 'original'));
}

/** Builds a row in the shape of the server's Story, so that it plays before it has been sent. */
function buildStoryRow(
  runtime,
  {
    id,
    albumId,
    title,
    mode,
    narration = '',
    featured = true,
    recording = null,
    slides: draftSlides,
  },
) {
  const user = selectUser(runtime.store.getState());
  const slides = draftSlides.map((slide) => ({
    mediaItemId: slide.mediaItem.id,
    mediaItem: slide.mediaItem,
    caption: slide.caption ?? '',
    recordingId: slide.recording?.id ?? null,
    recording: slide.recording ?? null,
  }));
  return {
    authorId: user.id,
    authorName: user.displayName,
    reactionUserIds: [],
    ...findLatestRow(runtime, STORIES, id),
    id,
    albumId,
    title,
    mode,
    narration,
    featured,
    recording,
    slides,
    recordingId: recording?.id ?? null,
    slideCount: slides.length,
    cover: slides[0]?.mediaItem ?? null,
  };
}

function queueStory(runtime, story, baseRow) {
  return saveRow(runtime, STORIES, buildStoryRow(runtime, story), baseRow);
}

/** Cancels the uploads that were queued for storyId and that its unsent entries no longer list. */
function cancelUnlistedUploads({ store }, storyId) {
  const state = store.getState();
  const listedIds = new Set(
    selectEntries(state).flatMap((entry) => (entry.rowId === storyId ? entry.dependencyIds : [])),
  );
  const uploadIds = selectUploads(state)
    .filter((upload) => upload.storyId === storyId && !listedIds.has(upload.id))
    .map(({ id }) => id);
  if (uploadIds.length > 0) store.dispatch(uploadsRemoved(uploadIds));
}

/** Queues an album that no screen lists, for files that belong to one story, and returns its id. */
async function createStoryAlbum(runtime, title, { source, externalRef = null } = GALLERY_ALBUM) {
  return (await createAlbum(runtime, { title, source, externalRef })).id;
}

function isStoryAlbum(runtime, albumId) {
  const album = findLatestRow(runtime, ALBUMS, albumId);
  return Boolean(album) && album.source !== 'group';
}

/** Returns the id of the album that takes a story's own files, which is never a group album. */
async function resolveUploadAlbumId(runtime, { albumId, title }) {
  return isStoryAlbum(runtime, albumId) ? albumId : createStoryAlbum(runtime, title);
}

/**
 * Queues a story with its files, which join no group album. Resolves once all of it is on disk, and
 * rejects with DeviceStorageError. `story` is null, and nothing is queued, when no slide's file was
 * readable or options.signal aborted during the copying.
 * @param {StoryDraft} draft
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<{story: object | null, failures: {sourceItem: object, code: string}[]}>}
 */
export async function saveStory(
  runtime,
  draft,
  { onProgress, signal = new AbortController().signal } = {},
) {
  // A download from iCloud cannot be stopped, so an abort does not wait for it.
  const importResult = await Promise.race([
    importSlides(runtime, draft, { onProgress, signal }),
    new Promise((resolve) => runOnAbort(signal, resolve)),
  ]);
  if (signal.aborted) return { story: null, failures: [] };
  const { slides, importedItems, failures } = importResult;
  if (slides.length === 0) return { story: null, failures };

  const storyId = draft.id ?? runtime.services.generateUuid();
  const albumId =
    draft.albumId ?? (await createStoryAlbum(runtime, draft.title, draft.sourceAlbum));
  const story = { ...draft, id: storyId, albumId, slides };
  const localItems = [...importedItems, ...listLocalRecordings(runtime, story)];
  const uploadAlbumId =
    importedItems.length > 0 ? await resolveUploadAlbumId(runtime, story) : null;
  try {
    await queueUploads(
      runtime,
      uploadAlbumId,
      localItems.map((item) => ({ ...item, storyId })),
    );
    const baseRow = draft.id ? draft.baseRow : undefined;
    return { story: await queueStory(runtime, story, baseRow), failures };
  } finally {
    cancelUnlistedUploads(runtime, storyId);
  }
}

/**
 * Queues a story's deletion and drops its draft. For an unsent story, it also removes the uploads,
 * albums and dependent entries.
 */
export async function deleteStory(runtime, storyId) {
  const { store } = runtime;
  const unsentEntry = selectRowEntry(store.getState(), storyId);
  const dependentEntries = selectEntries(store.getState()).filter(({ dependencyIds }) =>
    dependencyIds.includes(storyId),
  );
  const uploadAlbumIds = [selectUploads, selectCompletedUploads]
    .flatMap((selectList) => selectList(store.getState()))
    .filter((upload) => upload.storyId === storyId)
    .map(({ albumId }) => albumId);
  await deleteRow(runtime, STORIES, storyId);
  store.dispatch(draftsSlice.actions.valueRemoved(DRAFT_KEY_PREFIX + storyId));
  cancelUnlistedUploads(runtime, storyId);
  if (!unsentEntry?.isCreation) return;

  dependentEntries.forEach(({ id }) => store.dispatch(entryRemoved(id)));
  for (const albumId of new Set([unsentEntry.row.albumId, ...uploadAlbumIds])) {
    if (isStoryAlbum(runtime, albumId)) await deleteRow(runtime, ALBUMS, albumId);
  }
}

/** Drops a story's unsent write and its uploads. A story that never arrived is deleted. */
export async function discardStoryWrite(runtime, storyId) {
  const entry = selectRowEntry(runtime.store.getState(), storyId);
  if (entry?.isCreation) {
    await deleteStory(runtime, storyId);
  } else if (entry) {
    runtime.store.dispatch(entryRemoved(entry.id));
    cancelUnlistedUploads(runtime, storyId);
  }
}

/**
 * Retries whatever was rejected: the story itself, its albums or its uploads. An upload whose album
 * was deleted becomes one of the story's own files.
 */
export async function retryStory(runtime, storyId) {
  const { store } = runtime;
  const entry = selectRowEntry(store.getState(), storyId);
  if (!entry) return;
  const uploads = selectUploads(store.getState()).filter(({ id }) =>
    entry.dependencyIds.includes(id),
  );
  const uploadIds = uploads.filter(isOrphanedUpload).map(({ id }) => id);
  if (uploadIds.length > 0) {
    const albumId = await resolveUploadAlbumId(runtime, entry.row);
    store.dispatch(uploadsMoved({ uploadIds, albumId, storyId }));
  }
  const rowIds = [storyId, entry.row.albumId, ...uploads.map(({ albumId }) => albumId)];
  selectEntries(store.getState())
    .filter(({ status, rowId }) => status === 'failed' && rowIds.includes(rowId))
    .forEach(({ id }) => store.dispatch(entryRetried(id)));
  uploads
    .filter(({ uploadState }) => uploadState === 'failed')
    .forEach(({ id }) => store.dispatch(uploadRetried(id)));
}

/** Cancels uploads. Each unsent story that lists one goes on without that slide or recording. */
export async function discardUploads(runtime, uploadIds) {
  const isDiscarded = (mediaItemId) => uploadIds.includes(mediaItemId);
  const omitRecording = (parent) =>
    isDiscarded(parent.recordingId) ? { ...parent, recording: null } : parent;
  const storyEntries = selectEntries(runtime.store.getState()).filter(
    ({ resource, status, dependencyIds }) =>
      resource.name === STORIES.name && status !== 'conflict' && dependencyIds.some(isDiscarded),
  );
  for (const row of storyEntries.map((entry) => buildUnsentRow(entry))) {
    const slides = row.slides
      .filter(({ mediaItemId }) => !isDiscarded(mediaItemId))
      .map(omitRecording);
    await queueStory(runtime, { ...omitRecording(row), slides }, row);
  }
  runtime.store.dispatch(uploadsRemoved(uploadIds));
}
