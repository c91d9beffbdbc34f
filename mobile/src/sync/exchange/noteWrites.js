import { NOTES } from '../../api/exchange/notes';
import { entryRetried, selectRowEntry } from '../../store/outboxSlice';
import { selectUser } from '../../store/sessionSlice';
import { selectUploads, uploadRetried } from '../../store/uploadsSlice';
import { deleteRow, findLatestRow } from '../outbox/outboxWrites';
import { getServerTimeMs } from '../session/serverClock';
import { cancelUpload, saveRowWithRecording } from './recordingWrites';

/**
 * Queues a new note in the shape of the server's Note, after its recording. Resolves with the note
 * once both are on disk, and rejects with DeviceStorageError.
 * @param {{text: string, recording?: object | null, expiresAt: string}} fields recording is the
 *   result of importMediaFile.
 */
export async function sendNote(runtime, { text, recording = null, expiresAt }) {
  const { store } = runtime;
  const note = {
    authorId: selectUser(store.getState()).id,
    text: text.trim(),
    recordingId: recording?.id ?? null,
    recording,
    expiresAt,
    sentAt: new Date(getServerTimeMs(store)).toISOString(),
    deliveredAt: null,
    seenAt: null,
  };
  return saveRowWithRecording(runtime, NOTES, note, recording);
}

/** Queues a note's deletion, and cancels the upload of its recording. */
export async function withdrawNote(runtime, noteId) {
  const note = findLatestRow(runtime, NOTES, noteId);
  await deleteRow(runtime, NOTES, noteId);
  cancelUpload(runtime, note?.recordingId);
}

/** Retries whichever was rejected: the note's write or the upload of its recording. */
export function retryNote({ store }, noteId) {
  const entry = selectRowEntry(store.getState(), noteId);
  if (entry?.status === 'failed') store.dispatch(entryRetried(entry.id));
  selectUploads(store.getState())
    .filter(({ id, uploadState }) => uploadState === 'failed' && id === entry?.row.recordingId)
    .forEach(({ id }) => store.dispatch(uploadRetried(id)));
}
