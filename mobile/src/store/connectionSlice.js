import { createSlice } from '@reduxjs/toolkit';
import { resetWithAccount } from './sessionSlice';

// Online until a connection attempt fails, so that no offline notice flashes at launch.
const initialState = { isOnline: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  extraReducers: resetWithAccount(initialState),
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
