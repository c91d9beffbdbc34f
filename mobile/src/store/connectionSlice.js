import { createSlice } from '@reduxjs/toolkit';
import { resetWithAccount } from './sessionSlice';

// Online until a connection attempt fails, so that no offline notice flashes at launch.
const initialState = { isOnline: true, limitError: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
      state.limitError = null;
    },
    /** The server answers, but refuses this device's socket because the user has too many. */
    socketLimitReached(state, { payload: error }) {
      state.limitError = error;
    },
  },
  extraReducers: resetWithAccount(initialState),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectSocketLimitError: (state) => state.limitError,
  },
});

export const { connectionChanged, socketLimitReached } = connectionSlice.actions;
export const { selectIsOnline, selectSocketLimitError } = connectionSlice.selectors;
