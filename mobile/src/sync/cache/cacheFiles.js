import { dehydrateQuery } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { getQuery, isDetailQuery } from './queries';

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

  function restoreFile(fileKey) {
    return persistQueryClientRestore({
      queryClient,
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      persister: {
        removeClient: () => fileStorage.removeItem(fileKey),
        async restoreClient() {
          const text = await fileStorage.getItem(fileKey);
          // A sign-out during the read has cleared the cache, which must stay empty.
          return signal.aborted ? null : parseSnapshot(text);
        },
      },
    });
  }

  /** Lists the cached queries that belong in the file of query, which may have been removed. */
  function listFileQueries(query) {
    return isDetailQuery(query)
      ? [getQuery(queryClient, query.queryKey)].filter(Boolean)
      : queryClient.getQueryCache().findAll({ predicate: (other) => !isDetailQuery(other) });
  }

  /** Writes the file of query. persistQueryClientSave would iterate over all details for each. */
  function saveFile(query) {
    const queries = listFileQueries(query)
      .filter(isPersistedQuery)
      .map((fileQuery) => dehydrateQuery(fileQuery));
    if (queries.length === 0) return fileStorage.removeItem(getFileKey(query));
    const clientState = { mutations: [], queries };
    const snapshot = { buster: CACHE_FORMAT_VERSION, timestamp: Date.now(), clientState };
    return fileStorage.setItem(getFileKey(query), JSON.stringify(snapshot));
  }

  return {
    mainFileKey,
    getFileKey,
    listDetailFileKeys: () => fileStorage.listKeys(DETAIL_DIRECTORY),
    restoreFile,
    saveFile,
  };
}
