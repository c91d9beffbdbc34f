import { REPLIES } from '../../api/exchange/replies';
import { getServerTimeMs } from '../session/serverClock';
import { saveRowWithRecording } from './recordingWrites';

/**
 * Queues a reply, after the upload of its optional `recording`, a result of storeRecording. The
 * other fields are those of ReplyWrite. Resolves with the row; rejects with DeviceStorageError.
 */
export async function sendReply(runtime, { recording, ...fields }) {
  const createdAt = new Date(getServerTimeMs(runtime.store)).toISOString();
  const reply = { ...fields, recordingId: recording?.id, createdAt };
  return saveRowWithRecording(runtime, REPLIES, reply, recording);
}
