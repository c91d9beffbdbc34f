import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { omitKeys, pickKeys } from '../utils/objectKeys';
import { sessionEnded } from './sessionSlice';

const DEFAULT_SETTINGS = {
  language: null,
  simpleMode: false,
  showsPhotoFrame: false,
  fontScale: 100,
  theme: 'system',
  pinned: false,
  autoReturnSec: 90,
  weatherLocation: null,
  voiceEnabled: true,
  allowsServerRecognition: false,
  quietHours: null,
  announcesArrivals: true,
  autoAnswerUserIds: [],
  isSetupComplete: false,
};

// The sign-in screen must stay legible for the same person.
const KEYS_KEPT_AFTER_SIGN_OUT = ['language', 'fontScale', 'theme'];

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsUpdated(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => ({
      ...DEFAULT_SETTINGS,
      ...pickKeys(state, KEYS_KEPT_AFTER_SIGN_OUT),
    })),
});

export const { settingsUpdated } = settingsSlice.actions;

// redux-persist replaces the slice object on every flush, although no setting has changed.
export const selectSettings = createSelector(
  [(state) => state.settings],
  (settings) => omitKeys(settings, ['_persist']),
  { memoize: lruMemoize, memoizeOptions: { equalityCheck: shallowEqual } },
);
