import { createSlice } from '@reduxjs/toolkit';

/** Maps the id of each running upload to its fraction sent. Never persisted. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: {},
  reducers: {
    progressReported(state, { payload: { uploadId, fraction } }) {
      // Whole percentages bound the number of renders per upload.
      state[uploadId] = Math.floor(fraction * 100) / 100;
    },
    progressCleared(state, { payload: uploadId }) {
      delete state[uploadId];
    },
  },
  selectors: { selectUploadProgress: (state, uploadId) => state[uploadId] ?? null },
});

export const { progressReported, progressCleared } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
