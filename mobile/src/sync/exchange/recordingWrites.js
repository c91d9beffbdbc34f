import { selectUploads, uploadsRemoved } from '../../store/uploadsSlice';
import { queueUploads } from '../media/uploadWrites';
import { saveRow } from '../outbox/outboxWrites';

export function cancelUpload({ store }, mediaItemId) {
  const isQueued = selectUploads(store.getState()).some(({ id }) => id === mediaItemId);
  if (isQueued) store.dispatch(uploadsRemoved([mediaItemId]));
}

/**
 * Queues the upload of the optional recording, then a new row of resource. Resolves with the row
 * once both are on disk. Rejects with DeviceStorageError, and then leaves neither queued.
 */
export async function saveRowWithRecording(runtime, resource, fields, recording) {
  if (recording) await queueUploads(runtime, null, [recording]);
  try {
    return await saveRow(runtime, resource, fields);
  } catch (error) {
    cancelUpload(runtime, recording?.id);
    throw error;
  }
}
