import { createAction, createSlice } from '@reduxjs/toolkit';

/** Resets every slice that holds one account's data. */
export const accountDataCleared = createAction('session/accountDataCleared');

/** Builds the extraReducers of a slice that holds one account's data. */
export function resetWithAccount(initialState) {
  return (builder) => builder.addCase(accountDataCleared, () => initialState);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // The account that the data on the device belongs to. The token is in secure storage.
    user: null,
    clockOffsetMs: 0,
    hasToken: false,
    isAuthRejected: false,
    // Why the server ended the previous session. Null after a sign-out on this device.
    signOutReason: null,
    // {email, codeSentAtMs} of a sign-in that is under way.
    pendingSignIn: null,
  },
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
    pendingSignInChanged(state, { payload: pendingSignIn }) {
      state.pendingSignIn = pendingSignIn;
    },
    signInCompleted(state) {
      state.signOutReason = null;
      state.pendingSignIn = null;
    },
    sessionEnded(state, { payload: signOutReason }) {
      state.signOutReason = signOutReason;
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
    selectPendingSignIn: (state) => state.pendingSignIn,
    selectSignOutReason: (state) => (state.isAuthRejected ? 'token_rejected' : state.signOutReason),
  },
});

export const {
  tokenAccepted,
  tokenRejected,
  userLoaded,
  pendingSignInChanged,
  signInCompleted,
  sessionEnded,
  clockOffsetMeasured,
} = sessionSlice.actions;
export const {
  selectUser,
  selectIsAuthRejected,
  selectClockOffsetMs,
  selectPendingSignIn,
  selectSignOutReason,
} = sessionSlice.selectors;

export function selectSessionStatus(state) {
  const user = selectUser(state);
  if (!user) return 'signedOut';
  return user.role ? 'signedIn' : 'enrolling';
}

export function selectIsSignedIn(state) {
  return selectSessionStatus(state) === 'signedIn';
}

/**
 * Returns the session status that selects the screens. When the server rejects the token, a family
 * member signs in again and keeps the unsent changes, while the senior stays on the cached Home.
 */
export function selectAccessStatus(state) {
  const mustSignInAgain = selectIsAuthRejected(state) && selectUser(state)?.role !== 'senior';
  return mustSignInAgain ? 'signedOut' : selectSessionStatus(state);
}
