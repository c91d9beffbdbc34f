import { createApiClient } from '../api/client';
import { createApiSocket } from '../api/socket';
import { createPersistedStore } from '../store/createPersistedStore';
import { createFileStorage } from '../store/fileStorage';
import { logWarning } from '../utils/logWarning';
import { createMutex } from '../utils/taskScheduling';
import { createQueryClient } from './cache/queries';
import { createLocalMedia } from './media/localMedia';
import { createPriorityStories } from './media/priorityDownloader';
import { measureClockOffset } from './session/serverClock';
import { createSessionManager } from './session/sessionManager';

/** Builds the data layer for one launch of the app. It does not depend on React. */
export function createDataRuntime(services) {
  const fileStorage = createFileStorage(services.files);
  const persistedStore = createPersistedStore({
    keyValueStorage: services.keyValueStorage,
    fileStorage,
  });
  const { store, rehydration, flushStore } = persistedStore;
  const getToken = () => session.getToken();

  function onResponse({ status, headers, data }, requestToken) {
    measureClockOffset(store, headers.get('date'));
    if (status === 401) session.handleUnauthorized(data, requestToken);
    // The operator has rotated the server's key, and will drop the one that signed this token.
    if (headers.get('veranda-renew-token')) session.renewToken(requestToken);
  }

  const dependencies = {
    ...persistedStore,
    services,
    fileStorage,
    runOutboxCommit: createMutex(),
    queryClient: createQueryClient(),
    localMedia: createLocalMedia(services.files),
    priorityStories: createPriorityStories(),
    client: createApiClient(services, { getToken, onResponse }),
    anonymousClient: createApiClient(services, { onResponse }),
    socket: createApiSocket(services, getToken),
  };
  const session = createSessionManager(dependencies);

  /** Resolves when local state is restored. An unreadable token leaves the device signed out. */
  async function start() {
    await rehydration;
    await session.start().catch((error) => logWarning('Restoring the session failed', error));
  }

  async function stop() {
    await rehydration;
    await Promise.all([session.stop(), flushStore()]);
  }

  return { ...dependencies, session, start, stop };
}
