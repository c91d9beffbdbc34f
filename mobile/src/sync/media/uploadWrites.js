import uploadLimits from '../../api/uploadLimits.json';
import { DeviceStorageError } from '../../store/DeviceStorageError';
import {
  selectCompletedUploads,
  selectLastSequenceNumber,
  selectUploads,
  uploadsQueued,
  uploadsRemoved,
  uploadsSlice,
} from '../../store/uploadsSlice';

const DEFAULT_EXTENSIONS = { photo: 'jpg', video: 'mp4', audio: 'm4a' };

/** Native players select a decoder by extension, so a file keeps the one that it came with. */
export function getExtension({ kind, fileName, uri }) {
  return /\.([a-z0-9]{2,4})$/i.exec(fileName ?? uri ?? '')?.[1] ?? DEFAULT_EXTENSIONS[kind];
}

/** Throws with the code `file_too_large`, as the server would. byteSize can be undefined. */
export function requireByteSizeWithinLimit({ kind, mimeType }, byteSize) {
  // A file of unknown type is picked as a photo, and the server can find a video in it.
  const isUnknownType = kind === 'photo' && !mimeType?.startsWith('image/');
  const limit = uploadLimits[isUnknownType ? 'video' : kind];
  if (byteSize > limit) {
    const error = new Error(`byteSize ${byteSize} exceeds the limit ${limit} of kind ${kind}`);
    throw Object.assign(error, { code: 'file_too_large' });
  }
}

async function describeCopyError(files, mediaItemId, cause) {
  // With more free space than the largest file takes, a failed copy has another cause.
  if ((await files.getAvailableByteCount()) < uploadLimits.video) {
    return new DeviceStorageError(`media item ${mediaItemId}`, cause);
  }
  const error = new Error(`Copying the source of media item ${mediaItemId} failed`, { cause });
  return Object.assign(error, { code: 'file_missing' });
}

/**
 * Copies a picked or recorded file into private storage and returns a local media item, which is
 * plain JSON. Rejects with the code `file_too_large`, `device_storage_full` or `file_missing`.
 */
export async function importMediaFile({ services, localMedia }, file) {
  const {
    uri,
    kind,
    mimeType,
    fileName = null,
    width = null,
    height = null,
    durationMs = null,
  } = file;
  requireByteSizeWithinLimit(file, file.byteSize);
  const id = services.generateUuid();
  try {
    const path = await localMedia.importOriginal(id, uri, getExtension(file));
    return { id, kind, path, mimeType, fileName, width, height, durationMs };
  } catch (error) {
    throw await describeCopyError(services.files, id, error);
  }
}

/** Reuses the batch of a queued upload, so that the server lists the new files after it. */
function resolveBatch({ store, services }) {
  const state = store.getState();
  return (
    selectUploads(state).find(({ uploadState }) => uploadState === 'queued')?.batch ?? {
      id: services.generateUuid(),
      firstSequenceNumber: selectLastSequenceNumber(state) + 1,
    }
  );
}

/**
 * Queues those of localMediaItems that are not already queued. Recordings belong to no album.
 * Resolves with the new uploads once the queue is on disk; rejects with DeviceStorageError.
 */
export async function queueUploads(
  runtime,
  albumId,
  localMediaItems,
  batch = resolveBatch(runtime),
) {
  const { store, commitSlice } = runtime;
  const state = store.getState();
  const knownUploads = [...selectUploads(state), ...selectCompletedUploads(state)];
  const knownIds = new Set(knownUploads.map(({ id }) => id));
  const uploads = localMediaItems
    .filter(({ id }) => !knownIds.has(id))
    .map((mediaItem, index) => ({
      ...mediaItem,
      albumId: mediaItem.kind === 'audio' ? null : albumId,
      uploaderId: state.session.user.id,
      sequenceNumber: selectLastSequenceNumber(state) + index + 1,
      batch,
      uploadState: 'queued',
      failureCode: null,
      attemptCount: 0,
    }));
  if (uploads.length === 0) return uploads;

  store.dispatch(uploadsQueued(uploads));
  try {
    await commitSlice(uploadsSlice);
  } catch (error) {
    store.dispatch(uploadsRemoved(uploads.map(({ id }) => id)));
    throw error;
  }
  return uploads;
}

/** Copies and queues pickedFiles one by one. A file that fails is reported, and the rest go on. */
export async function uploadPickedFiles(runtime, albumId, pickedFiles) {
  const uploads = [];
  const failures = [];
  const batch = resolveBatch(runtime);
  for (const file of pickedFiles) {
    try {
      const mediaItem = await importMediaFile(runtime, file);
      uploads.push(...(await queueUploads(runtime, albumId, [mediaItem], batch)));
    } catch (error) {
      failures.push({ file, code: error.code });
    }
  }
  return { uploads, failures };
}
