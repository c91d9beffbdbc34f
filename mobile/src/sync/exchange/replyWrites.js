import { REPLIES } from '../../api/exchange/replies';
import { queueUploads } from '../media/uploadWrites';
import { saveRow } from '../outbox/outboxWrites';
import { getServerTimeMs } from '../session/serverClock';

/**
 * Queues a reply, after the upload of its optional `recording`, a result of storeRecording. The
 * other fields are those of ReplyWrite. Resolves with the row; rejects with DeviceStorageError.
 */
export async function sendReply(runtime, { recording, ...fields }) {
  if (recording) await queueUploads(runtime, null, [recording]);
  const createdAt = new Date(getServerTimeMs(runtime.store)).toISOString();
  return saveRow(runtime, REPLIES, { ...fields, recordingId: recording?.id, createdAt });
}
