import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { selectUploadProgress } from '../../store/uploadProgressSlice';
import { selectCompletedUploads, selectUploads, uploadRetried } from '../../store/uploadsSlice';
import { uploadPickedFiles } from '../../sync/media/uploadWrites';
import { discardUploads } from '../../sync/stories/storyWrites';

/**
 * Returns an album's queued, failed and recently completed uploads in the order picked. Progress
 * does not re-render this hook; each row reads its own with useUploadProgress.
 * uploadFiles(pickedFiles) resolves with `{uploads, failures: [{file, code}]}` and never rejects.
 */
export function useAlbumUploads(albumId) {
  const runtime = useDataRuntime();
  const queuedUploads = useSelector(selectUploads);
  const completedUploads = useSelector(selectCompletedUploads);
  const uploads = useMemo(
    () =>
      [...completedUploads, ...queuedUploads]
        .filter((upload) => upload.kind !== 'audio' && upload.albumId === albumId)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    [completedUploads, queuedUploads, albumId],
  );

  const actions = useMemo(
    () => ({
      uploadFiles: (pickedFiles) => uploadPickedFiles(runtime, albumId, pickedFiles),
      discardUpload: (uploadId) => discardUploads(runtime, [uploadId]),
      retryUpload(uploadId) {
        runtime.store.dispatch(uploadRetried(uploadId));
        runtime.session.retryNow();
      },
    }),
    [runtime, albumId],
  );

  return { uploads, ...actions };
}

/** Returns the fraction sent (0 to 1) while the upload is running, else null. */
export function useUploadProgress(uploadId) {
  return useSelector((state) => selectUploadProgress(state, uploadId));
}
