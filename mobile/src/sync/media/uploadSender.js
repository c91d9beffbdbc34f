import { createSelector } from '@reduxjs/toolkit';
import { isTransientError } from '../../api/ApiError';
import { buildUploadConfig } from '../../api/client';
import { isMediaItemStored, MEDIA_ITEMS, uploadAlbumMedia, uploadRecording } from '../../api/media';
import { selectUncreatedRowIds } from '../../store/outboxSlice';
import { selectIsAuthRejected } from '../../store/sessionSlice';
import { progressCleared, progressReported } from '../../store/uploadProgressSlice';
import {
  selectUploads,
  uploadCompleted,
  uploadDeferred,
  uploadFailed,
} from '../../store/uploadsSlice';
import { coalesceCalls, createRetryTimer, runOnAbort } from '../../utils/taskScheduling';
import { refreshResources } from '../cache/queries';
import { discardUploadsOfDeletedAlbums, selectDeletingAlbumIds } from './albumWrites';
import { requireByteSizeWithinLimit } from './uploadWrites';

export const MAX_CONCURRENT_UPLOADS = 3;
// The server answers a replay early, but a phone's uploader first sends the whole file.
export const MIN_LARGE_FILE_BYTE_COUNT = 1024 ** 2;

/** Sorted by attemptCount, so that a file that keeps failing does not block the others. */
const selectSendableUploads = createSelector(
  [selectUploads, selectUncreatedRowIds, selectDeletingAlbumIds],
  (uploads, uncreatedRowIds, deletingAlbumIds) =>
    uploads
      .filter(
        ({ uploadState, albumId }) =>
          uploadState === 'queued' &&
          !uncreatedRowIds.includes(albumId) &&
          !deletingAlbumIds.includes(albumId),
      )
      .sort(
        (first, second) =>
          first.attemptCount - second.attemptCount || first.sequenceNumber - second.sequenceNumber,
      ),
);

function buildBatchFields({ batch, sequenceNumber }) {
  return { batchId: batch.id, batchIndex: String(sequenceNumber - batch.firstSequenceNumber) };
}

/** Sends queued files with bounded concurrency until signal aborts. */
export function startUploadSender({ services, store, queryClient, client, localMedia, signal }) {
  const controllersById = new Map();
  // An earlier launch can have sent these without counting the attempt.
  const restoredIds = new Set(selectUploads(store.getState()).map(({ id }) => id));
  const requestUpdate = coalesceCalls(updateTransfers);
  const retryTimer = createRetryTimer(requestUpdate, signal);

  function postFile(upload, transferSignal) {
    function onProgress(fraction) {
      if (controllersById.has(upload.id))
        store.dispatch(progressReported({ uploadId: upload.id, fraction }));
    }
    onProgress(0);
    const config = buildUploadConfig(services.files, {
      ...upload,
      fields: buildBatchFields(upload),
      onProgress,
      signal: transferSignal,
    });
    return upload.kind === 'audio'
      ? uploadRecording(client, config)
      : uploadAlbumMedia(client, upload.albumId, config);
  }

  async function storeFile(upload, transferSignal) {
    const byteSize = localMedia.findFile(upload.id, 'original')?.byteSize;
    requireByteSizeWithinLimit(upload, byteSize);
    const isRepeat = upload.attemptCount > 0 || restoredIds.has(upload.id);
    const needsLookup = isRepeat && byteSize >= MIN_LARGE_FILE_BYTE_COUNT;
    if (needsLookup && (await isMediaItemStored(client, upload.id, transferSignal))) return;
    await postFile(upload, transferSignal);
  }

  function handleSuccess(upload) {
    retryTimer.reset();
    store.dispatch(uploadCompleted({ upload, completedAtMs: Date.now() }));
    if (selectSendableUploads(store.getState()).length === 0) {
      refreshResources(queryClient, MEDIA_ITEMS.affectedNames);
    }
  }

  function handleFailure(upload, error) {
    const failure = { uploadId: upload.id, failureCode: error.code };
    if (isTransientError(error) || error.status === 401) {
      retryTimer.scheduleRetry();
      store.dispatch(uploadDeferred(failure));
    } else {
      store.dispatch(uploadFailed({ ...failure, failureDetails: error.details }));
    }
  }

  async function sendUpload(upload) {
    const controller = new AbortController();
    controllersById.set(upload.id, controller);
    try {
      await storeFile(upload, controller.signal);
      if (!controller.signal.aborted) handleSuccess(upload);
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(upload, error);
    }
    controllersById.delete(upload.id);
    store.dispatch(progressCleared(upload.id));
  }

  /** Aborts the transfers of discarded uploads and fills the free slots. */
  function updateTransfers() {
    const state = store.getState();
    for (const [uploadId, controller] of controllersById) {
      if (!selectUploads(state).some(({ id }) => id === uploadId)) controller.abort();
    }
    if (signal.aborted || retryTimer.isWaiting() || selectIsAuthRejected(state)) return;
    selectSendableUploads(state)
      .filter(({ id }) => !controllersById.has(id))
      .slice(0, MAX_CONCURRENT_UPLOADS - controllersById.size)
      .forEach(sendUpload);
  }

  discardUploadsOfDeletedAlbums({ store, queryClient, signal });
  runOnAbort(signal, store.subscribe(requestUpdate));
  runOnAbort(signal, () => controllersById.forEach((controller) => controller.abort()));
  requestUpdate();
  return { retryNow: retryTimer.retryNow };
}
