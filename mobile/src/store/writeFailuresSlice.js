import { createSlice } from '@reduxjs/toolkit';

/** Has a key for each slice whose latest write to disk failed. Never persisted. */
export const writeFailuresSlice = createSlice({
  name: 'writeFailures',
  initialState: {},
  reducers: {
    writeFailed(state, { payload: sliceName }) {
      state[sliceName] = true;
    },
    writeSucceeded(state, { payload: sliceName }) {
      delete state[sliceName];
    },
  },
  selectors: {
    selectHasWriteFailed: (state, sliceName) => sliceName in state,
  },
});

export const { writeFailed, writeSucceeded } = writeFailuresSlice.actions;
export const { selectHasWriteFailed } = writeFailuresSlice.selectors;
