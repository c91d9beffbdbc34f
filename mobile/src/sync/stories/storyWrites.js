import { ALBUMS } from '../../api/albums';
import { STORIES } from '../../api/stories';
import { entryRemoved, entryRetried, selectEntries, selectRowEntry } from '../../store/outboxSlice';
import { selectUser } from '../../store/sessionSlice';
import { selectUploads, uploadRetried, uploadsRemoved } from '../../store/uploadsSlice';
import { importMediaFile, queueUploads } from '../media/uploadWrites';
import { deleteRow, findLatestRow, saveRow } from '../outbox/outboxWrites';

/**
 * A story as an editor holds it. The result of useStory is a valid StoryDraft.
 * @typedef {object} StoryDraft
 * @property {string} [id] Absent for a new story.
 * @property {string} [albumId] Absent for a new gallery or cloud story, which gets its own album.
 * @property {{source: string, externalRef: string}} [sourceAlbum] Required without an albumId;
 *   `source` is a key of services.photoSources.
 * @property {string} title
 * @property {'album' | 'photo'} mode
 * @property {string} [narration]
 * @property {boolean} [featured]
 * @property {object | null} [recording] A MediaItem, or the result of storeRecording.
 * @property {{mediaItem?: object, sourceItem?: object, caption?: string, recording?: object}[]} slides
 *   Each has either the mediaItem of an album or the sourceItem of a PhotoSource. A slide's own
 *   `source` overrides that of sourceAlbum.
 */

/** Copies the file of each sourceItem. A slide whose file fails is reported and left out. */
async function importSlides(runtime, { slides: draftSlides, sourceAlbum }, onProgress) {
  const slides = [];
  const importedItems = [];
  const failures = [];
  for (const [index, { sourceItem, ...slide }] of draftSlides.entries()) {
    if (!sourceItem) {
      slides.push(slide);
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
    onProgress?.((index + 1) / draftSlides.length);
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
    cover: slides[0].mediaItem,
  };
}

function queueStory(runtime, story) {
  const row = buildStoryRow(runtime, story);
  const requestSlides = row.slides.map(({ mediaItemId, caption, recordingId }) => ({
    mediaItemId,
    caption,
    recordingId,
  }));
  return saveRow(runtime, STORIES, row, { slides: requestSlides });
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

function createStoryAlbum(runtime, { title, sourceAlbum: { source, externalRef } }) {
  return createAlbum(runtime, { title, source, externalRef });
}

/**
 * Queues a story with its album and files. Resolves once all of it is on disk, and rejects with
 * DeviceStorageError. `story` is null, and nothing is queued, when no slide's file was readable.
 * @param {StoryDraft} draft
 * @param {{onProgress?: (fraction: number) => void}} [options] Reports the copying of files.
 * @returns {Promise<{story: object | null, failures: {sourceItem: object, code: string}[]}>}
 */
export async function saveStory(runtime, draft, { onProgress } = {}) {
  const { slides, importedItems, failures } = await importSlides(runtime, draft, onProgress);
  if (slides.length === 0) return { story: null, failures };

  const storyId = draft.id ?? runtime.services.generateUuid();
  const albumId = draft.albumId ?? (await createStoryAlbum(runtime, draft)).id;
  const story = { ...draft, id: storyId, albumId, slides };
  const localItems = [...importedItems, ...listLocalRecordings(runtime, story)];
  try {
    await queueUploads(
      runtime,
      albumId,
      localItems.map((item) => ({ ...item, storyId })),
    );
    return { story: await queueStory(runtime, story), failures };
  } finally {
    cancelUnlistedUploads(runtime, storyId);
  }
}

/** Queues a story's deletion. An unsent story takes its uploads, album and dependents with it. */
export async function deleteStory(runtime, storyId) {
  const { store } = runtime;
  const unsentEntry = selectRowEntry(store.getState(), storyId);
  const dependentEntries = selectEntries(store.getState()).filter(({ dependencyIds }) =>
    dependencyIds.includes(storyId),
  );
  await deleteRow(runtime, STORIES, storyId);
  cancelUnlistedUploads(runtime, storyId);
  if (!unsentEntry?.isCreation) return;

  dependentEntries.forEach(({ id }) => store.dispatch(entryRemoved(id)));
  const album = findLatestRow(runtime, ALBUMS, unsentEntry.row.albumId);
  if (album && album.source !== 'group') await deleteRow(runtime, ALBUMS, album.id);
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

/** Retries whatever was rejected: the story itself, its album or its uploads. */
export function retryStory({ store }, storyId) {
  const state = store.getState();
  const relatedIds = new Set([storyId, ...(selectRowEntry(state, storyId)?.dependencyIds ?? [])]);
  selectEntries(state)
    .filter(({ status, rowId }) => status === 'failed' && relatedIds.has(rowId))
    .forEach(({ id }) => store.dispatch(entryRetried(id)));
  selectUploads(state)
    .filter(({ uploadState, id }) => uploadState === 'failed' && relatedIds.has(id))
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
  for (const { row } of storyEntries) {
    const slides = row.slides
      .filter(({ mediaItemId }) => !isDiscarded(mediaItemId))
      .map(omitRecording);
    // A story without slides is left as it is: the server rejects it, and its text is kept.
    if (slides.length > 0) await queueStory(runtime, { ...omitRecording(row), slides });
  }
  runtime.store.dispatch(uploadsRemoved(uploadIds));
}
