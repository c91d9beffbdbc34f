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
    selectHasAnyWriteFailed: (state) => Object.keys(state).length > 0,
  },
});

export const { writeFailed, writeSucceeded } = writeFailuresSlice.actions;
export const { selectHasWriteFailed, selectHasAnyWriteFailed } = writeFailuresSlice.selectors;
