import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { logWarning } from '../../utils/logWarning';
import { coalesceCalls, runOnAbort } from '../../utils/taskScheduling';
import { subscribeToQueryActions } from './queries';

// A file with another version is discarded and its data is fetched again.
const CACHE_FORMAT_VERSION = '1';
export const CACHE_SAVE_DELAY_MS = 1000;

// The library's default requires status 'success', so one failed refetch would drop the data.
function shouldDehydrateQuery(query) {
  return query.state.data !== undefined && !query.meta?.isEphemeral;
}

/** Mirrors the query cache to one file for userId until signal aborts. No method rejects. */
export function createCachePersistence({ queryClient, fileStorage, signal }, userId) {
  const key = `queryCache-${userId}`;
  const options = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    // The library's throttled persister resolves before its write, but the outbox must await it.
    persister: {
      persistClient: (snapshot) => fileStorage.setItem(key, JSON.stringify(snapshot)),
      restoreClient: async () => JSON.parse(await fileStorage.getItem(key)),
      removeClient: () => fileStorage.removeItem(key),
    },
  };
  let timeoutId = null;

  async function restoreCache() {
    try {
      await persistQueryClientRestore(options);
    } catch (error) {
      logWarning('Restoring the query cache failed', error);
    }
  }

  const saveCache = coalesceCalls(async () => {
    clearTimeout(timeoutId);
    timeoutId = null;
    try {
      await persistQueryClientSave(options);
    } catch (error) {
      logWarning('Saving the query cache failed', error);
    }
  });

  subscribeToQueryActions({ queryClient, signal }, 'success', (query) => {
    if (shouldDehydrateQuery(query)) timeoutId ??= setTimeout(saveCache, CACHE_SAVE_DELAY_MS);
  });
  runOnAbort(signal, () => clearTimeout(timeoutId));

  return { restoreCache, saveCache };
}
