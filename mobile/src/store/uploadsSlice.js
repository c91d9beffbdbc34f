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
 * @property {string | null} failureCode
 * @property {string} [storyId] The story that the file was queued for, if any.
 * @property {number} sequenceNumber The order in which the user picked the files.
 * @property {number} attemptCount The number of transient failures.
 */

// `completed` is not persisted. It holds recent uploads, so that lists show no gap before a refetch.
const initialState = { queue: [], completed: [] };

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
    },
    uploadDeferred(state, { payload: uploadId }) {
      updateUpload(state, uploadId, ({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
    },
    uploadFailed(state, { payload: { uploadId, failureCode } }) {
      updateUpload(state, uploadId, () => ({ uploadState: 'failed', failureCode }));
    },
    uploadRetried(state, { payload: uploadId }) {
      updateUpload(state, uploadId, () => ({
        uploadState: 'queued',
        failureCode: null,
        attemptCount: 0,
      }));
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
  },
});

export const {
  uploadsQueued,
  uploadDeferred,
  uploadFailed,
  uploadRetried,
  uploadCompleted,
  uploadsRemoved,
} = uploadsSlice.actions;
export const { selectUploads, selectCompletedUploads } = uploadsSlice.selectors;
