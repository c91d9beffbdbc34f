import { logWarning } from '../../utils/logWarning';
import { coalesceCalls, runOnAbort } from '../../utils/taskScheduling';
import { createCacheFiles, isPersistedQuery } from './cacheFiles';
import { isDetailQuery } from './queries';

export const CACHE_SAVE_DELAY_MS = 1000;
// The backlog's downloads await all details, so files are read concurrently, in batches shorter than a frame.
const RESTORE_BATCH_SIZE = 20;

function logRestoreFailure(error) {
  logWarning('Restoring the query cache failed', error);
}

/** Mirrors the query cache of userId to files until context.signal aborts. No method rejects. */
export function createCachePersistence(context, userId) {
  const { queryClient, signal } = context;
  const files = createCacheFiles(context, userId);
  const dirtyQueriesByFileKey = new Map();
  const previousDataByQuery = new WeakMap();
  const restoreFile = (fileKey) => files.restoreFile(fileKey).catch(logRestoreFailure);
  const restoreQuery = (query) => restoreFile(files.getFileKey(query));
  let timeoutId = null;

  async function restoreDetails() {
    const fileKeys = (await files.listDetailFileKeys().catch(logRestoreFailure)) ?? [];
    for (let index = 0; index < fileKeys.length && !signal.aborted; index += RESTORE_BATCH_SIZE)
      await Promise.all(fileKeys.slice(index, index + RESTORE_BATCH_SIZE).map(restoreFile));
  }

  const saveCache = coalesceCalls(async () => {
    clearTimeout(timeoutId);
    timeoutId = null;
    for (const [fileKey, query] of [...dirtyQueriesByFileKey]) {
      dirtyQueriesByFileKey.delete(fileKey);
      try {
        await files.saveFile(query);
      } catch (error) {
        dirtyQueriesByFileKey.set(fileKey, query);
        logWarning(`Saving query cache file ${fileKey} failed`, error);
      }
    }
  });

  function scheduleSave(query, isRemoved) {
    // Structural sharing keeps the identity of the data when a refetch returns the same content.
    const hasChanged = isRemoved || previousDataByQuery.get(query) !== query.state.data;
    previousDataByQuery.set(query, query.state.data);
    if (hasChanged) dirtyQueriesByFileKey.set(files.getFileKey(query), query);
    if (dirtyQueriesByFileKey.size > 0) timeoutId ??= setTimeout(saveCache, CACHE_SAVE_DELAY_MS);
  }

  function handleCacheEvent({ type, query, action }) {
    if (isPersistedQuery(query)) {
      // A restored query's data is already on disk.
      if (type === 'added') previousDataByQuery.set(query, query.state.data);
      const isRemoved = type === 'removed';
      if (isRemoved || action?.type === 'success') scheduleSave(query, isRemoved);
    } else if (type === 'observerAdded' && isDetailQuery(query)) {
      // A screen can need a detail before restoreDetails has reached its file.
      restoreQuery(query);
    }
  }

  runOnAbort(signal, queryClient.getQueryCache().subscribe(handleCacheEvent));
  runOnAbort(signal, () => clearTimeout(timeoutId));

  return {
    restoreLists: () => restoreFile(files.mainFileKey),
    restoreDetails,
    restoreQuery,
    saveCache,
  };
}
