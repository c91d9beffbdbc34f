import { createSlice } from '@reduxjs/toolkit';
import { resetWithAccount } from './sessionSlice';

/**
 * An upload has a MediaItem's keys, so that screens render either with the same component.
 * @typedef {object} Upload
 * @property {string} id The id of the media item that the upload creates.
 * @property {string | null} albumId Null for a recording.
 * @property {'photo' | 'video' | 'audio'} kind
 * @property {string} path The private copy of the file.
 * @property {string} mimeType
 * @property {'queued' | 'failed' | 'done'} uploadState
 * @property {string | null} failureCode Of the last attempt, also when the upload stays queued.
 * @property {object} [failureDetails] The details of a failed upload's error, such as limit.
 * @property {string} [storyId] The story that the file was queued for, if any.
 * @property {number} sequenceNumber The order in which the user picked the files.
 * @property {{id: string, firstSequenceNumber: number}} batch The server lists a batch's files
 *   together, in the order of their sequenceNumber.
 * @property {number} attemptCount The number of transient failures.
 */

// `completed` is not persisted. It holds recent uploads, so that lists show no gap before a refetch.
const initialState = { queue: [], completed: [], lastSequenceNumber: 0 };

export const UPLOADS_MIGRATIONS = {
  2({ queue, ...state }) {
    const sequenceNumbers = queue.map(({ sequenceNumber }) => sequenceNumber);
    const batch = { id: queue[0]?.id, firstSequenceNumber: Math.min(...sequenceNumbers) };
    return {
      ...state,
      queue: queue.map((upload) => ({ ...upload, batch })),
      lastSequenceNumber: Math.max(0, ...sequenceNumbers),
    };
  },
};

const RETRY_FIELDS = { uploadState: 'queued', failureCode: null, attemptCount: 0 };

function updateUpload(state, uploadId, getChanges) {
  const upload = state.queue.find(({ id }) => id === uploadId);
  if (upload) Object.assign(upload, getChanges(upload));
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsQueued(state, { payload: uploads }) {
      state.queue.push(...uploads);
      state.lastSequenceNumber = uploads.at(-1).sequenceNumber;
    },
    uploadDeferred(state, { payload: { uploadId, failureCode } }) {
      updateUpload(state, uploadId, ({ attemptCount }) => ({
        attemptCount: attemptCount + 1,
        failureCode,
      }));
    },
    uploadFailed(state, { payload: { uploadId, ...failure } }) {
      updateUpload(state, uploadId, () => ({ uploadState: 'failed', ...failure }));
    },
    uploadRetried(state, { payload: uploadId }) {
      updateUpload(state, uploadId, () => RETRY_FIELDS);
    },
    /** Retries uploads with `target`: their new albumId, and optionally a storyId. */
    uploadsMoved(state, { payload: { uploadIds, ...target } }) {
      for (const id of uploadIds) updateUpload(state, id, () => ({ ...RETRY_FIELDS, ...target }));
    },
    uploadCompleted(state, { payload: { upload, completedAtMs } }) {
      state.queue = state.queue.filter(({ id }) => id !== upload.id);
      state.completed.push({ ...upload, uploadState: 'done', completedAtMs });
    },
    uploadsRemoved(state, { payload: uploadIds }) {
      const removedIds = new Set(uploadIds);
      state.queue = state.queue.filter(({ id }) => !removedIds.has(id));
      state.completed = state.completed.filter(({ id }) => !removedIds.has(id));
    },
  },
  extraReducers: resetWithAccount(initialState),
  selectors: {
    selectUploads: (state) => state.queue,
    selectCompletedUploads: (state) => state.completed,
    selectLastSequenceNumber: (state) => state.lastSequenceNumber,
  },
});

export const {
  uploadsQueued,
  uploadDeferred,
  uploadFailed,
  uploadRetried,
  uploadsMoved,
  uploadCompleted,
  uploadsRemoved,
} = uploadsSlice.actions;
export const { selectUploads, selectCompletedUploads, selectLastSequenceNumber } =
  uploadsSlice.selectors;
