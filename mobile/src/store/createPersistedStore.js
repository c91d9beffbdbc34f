import { configureStore } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore } from 'redux-persist';
import { hasSameShape } from '../utils/hasSameShape';
import { logWarning } from '../utils/logWarning';
import { connectionSlice } from './connectionSlice';
import { DeviceStorageError } from './DeviceStorageError';
import { DRAFTS_MIGRATIONS, draftsSlice, userStateSlice } from './keyedSlices';
import { OUTBOX_MIGRATIONS, outboxSlice } from './outboxSlice';
import { createRedundantStorage } from './redundantStorage';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { uploadProgressSlice } from './uploadProgressSlice';
import { UPLOADS_MIGRATIONS, uploadsSlice } from './uploadsSlice';
import {
  selectHasWriteFailed,
  writeFailed,
  writeFailuresSlice,
  writeSucceeded,
} from './writeFailuresSlice';

/** Throws unless text is the state of slice in redux-persist's format: JSON values inside JSON. */
function validateSliceText(text, slice, version) {
  const entries = Object.entries(JSON.parse(text)).map(([key, json]) => [key, JSON.parse(json)]);
  const template = { ...slice.getInitialState(), _persist: { version } };
  const state = { ...template, ...Object.fromEntries(entries) };
  // An earlier version can have another shape.
  const isValid = state._persist.version < version || hasSameShape(state, template);
  if (entries.length === 0 || !isValid)
    throw new Error(`Stored slice ${slice.name} does not match the shape of version ${version}`);
}

/** Creates the Redux store. `rehydration` resolves when the persisted slices have been read. */
export function createPersistedStore({ keyValueStorage, fileStorage }) {
  const rewritersBySliceName = new Map();

  /** To change a slice's stored format, raise its `version` and add `migrations[version]`. */
  function persistSlice(slice, baseStorage, { version, migrations = {}, whitelist }) {
    const storage = createRedundantStorage(baseStorage, (text) =>
      validateSliceText(text, slice, version),
    );

    function writeFailHandler(error) {
      logWarning(`Persisting slice ${slice.name} failed`, error);
      store.dispatch(writeFailed(slice.name));
    }

    async function setItem(key, text) {
      rewritersBySliceName.set(key, () => setItem(key, text).catch(writeFailHandler));
      await storage.setItem(key, text);
      if (selectHasWriteFailed(store.getState(), key)) store.dispatch(writeSucceeded(key));
    }

    const config = {
      key: slice.name,
      keyPrefix: '',
      storage: { getItem: (key) => storage.getItem(key), setItem },
      version,
      migrate: createMigrate(migrations),
      whitelist,
      // After the default timeout, a slow read is overwritten with the initial state.
      timeout: 0,
      writeFailHandler,
    };
    return persistReducer(config, slice.reducer);
  }

  const store = configureStore({
    reducer: {
      session: persistSlice(sessionSlice, keyValueStorage, {
        version: 1,
        whitelist: ['user', 'clockOffsetMs', 'signOutReason', 'pendingSignIn'],
      }),
      settings: persistSlice(settingsSlice, keyValueStorage, { version: 1 }),
      outbox: persistSlice(outboxSlice, fileStorage, {
        version: 2,
        migrations: OUTBOX_MIGRATIONS,
        whitelist: ['entries'],
      }),
      uploads: persistSlice(uploadsSlice, fileStorage, {
        version: 2,
        migrations: UPLOADS_MIGRATIONS,
        whitelist: ['queue', 'lastSequenceNumber'],
      }),
      drafts: persistSlice(draftsSlice, fileStorage, { version: 2, migrations: DRAFTS_MIGRATIONS }),
      userState: persistSlice(userStateSlice, fileStorage, { version: 1 }),
      connection: connectionSlice.reducer,
      uploadProgress: uploadProgressSlice.reducer,
      writeFailures: writeFailuresSlice.reducer,
    },
    // Both development checks traverse the whole state on every keystroke in a draft.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  /** Resolves when the current state of slice is on disk; rejects with DeviceStorageError. */
  async function commitSlice(slice) {
    // flush() also resolves after a failed write, which only writeFailHandler reports.
    await persistor.flush();
    if (selectHasWriteFailed(store.getState(), slice.name))
      throw new DeviceStorageError(slice.name);
  }

  /** redux-persist writes a slice again only when it changes, which can be never. */
  function rewriteFailedSlices() {
    Object.keys(store.getState().writeFailures).forEach((name) => rewritersBySliceName.get(name)());
  }

  return {
    store,
    rehydration,
    commitSlice,
    rewriteFailedSlices,
    flushStore: () => persistor.flush(),
  };
}
