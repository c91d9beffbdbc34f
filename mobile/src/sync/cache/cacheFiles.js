import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { isDetailQuery } from './queries';

// A file with another version is discarded and its data is fetched again.
const CACHE_FORMAT_VERSION = '1';
const DETAIL_DIRECTORY = 'details';

// The library's default requires status 'success', so one failed refetch would drop the data.
export function isPersistedQuery(query) {
  return query.state.data !== undefined && !query.meta?.isEphemeral;
}

function isIntactQuery({ meta, state: { data } }) {
  return !meta?.resource || (Array.isArray(data) && data.every((row) => row?.id));
}

/** Drops a list that is not an array of rows, which the outbox could not update. */
function parseSnapshot(text) {
  const snapshot = JSON.parse(text);
  if (snapshot) snapshot.clientState.queries = snapshot.clientState.queries.filter(isIntactQuery);
  return snapshot;
}

/**
 * Reads and writes the query cache's files. Details are most of the data and rarely change, so each
 * has its own file. All other queries share one file.
 */
export function createCacheFiles({ queryClient, fileStorage, signal }, userId) {
  const mainFileKey = `queryCache-${userId}`;

  function getFileKey(query) {
    return isDetailQuery(query)
      ? `${DETAIL_DIRECTORY}/${query.queryKey.slice(1).join('-')}`
      : mainFileKey;
  }

  function buildOptions(fileKey) {
    const removeClient = () => fileStorage.removeItem(fileKey);
    return {
      queryClient,
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => getFileKey(query) === fileKey && isPersistedQuery(query),
        shouldDehydrateMutation: () => false,
      },
      // The library's throttled persister resolves before its write, but the outbox must await it.
      persister: {
        removeClient,
        persistClient: (snapshot) =>
          snapshot.clientState.queries.length > 0
            ? fileStorage.setItem(fileKey, JSON.stringify(snapshot))
            : removeClient(),
        async restoreClient() {
          const text = await fileStorage.getItem(fileKey);
          // A sign-out during the read has cleared the cache, which must stay empty.
          return signal.aborted ? null : parseSnapshot(text);
        },
      },
    };
  }

  return {
    mainFileKey,
    getFileKey,
    listDetailFileKeys: () => fileStorage.listKeys(DETAIL_DIRECTORY),
    restoreFile: (fileKey) => persistQueryClientRestore(buildOptions(fileKey)),
    saveFile: (fileKey) => persistQueryClientSave(buildOptions(fileKey)),
  };
}
