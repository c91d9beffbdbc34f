import { createAction, createSlice } from '@reduxjs/toolkit';

/** Resets every slice that holds one account's data. */
export const accountDataCleared = createAction('session/accountDataCleared');

/** Builds the extraReducers of a slice that holds one account's data. */
export function resetWithAccount(initialState) {
  return (builder) => builder.addCase(accountDataCleared, () => initialState);
}

export const sessionSlice = createSlice({
  name: 'session',
  // `user` is the account that the data on the device belongs to. The token is in secure storage.
  initialState: { user: null, clockOffsetMs: 0, hasToken: false, isAuthRejected: false },
  reducers: {
    tokenAccepted(state) {
      state.hasToken = true;
      state.isAuthRejected = false;
    },
    tokenRejected(state) {
      state.isAuthRejected = true;
    },
    userLoaded(state, { payload: user }) {
      state.user = user;
    },
    sessionEnded(state) {
      state.user = null;
      state.hasToken = false;
      state.isAuthRejected = false;
    },
    clockOffsetMeasured(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectUser: (state) => (state.hasToken ? state.user : null),
    selectIsAuthRejected: (state) => state.isAuthRejected,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { tokenAccepted, tokenRejected, userLoaded, sessionEnded, clockOffsetMeasured } =
  sessionSlice.actions;
export const { selectUser, selectIsAuthRejected, selectClockOffsetMs } = sessionSlice.selectors;

export function selectSessionStatus(state) {
  const user = selectUser(state);
  if (!user) return 'signedOut';
  return user.role ? 'signedIn' : 'enrolling';
}

export function selectIsSignedIn(state) {
  return selectSessionStatus(state) === 'signedIn';
}
