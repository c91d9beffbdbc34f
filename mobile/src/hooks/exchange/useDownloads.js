import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { getDetailRowId } from '../../sync/cache/queries';
import { describeNoteDownloads, describeStoryDownloads } from '../../sync/media/downloadPlan';
import { getCachedStoryDetail } from '../../sync/stories/storyDetails';

function hasFiles({ localMedia }, downloads) {
  return downloads.every(({ mediaItemId, variant }) => localMedia.findFile(mediaItemId, variant));
}

function isStoryDownloaded(runtime, { id, contentVersion }) {
  const story = getCachedStoryDetail(runtime, id);
  if (story?.contentVersion !== contentVersion) return false;
  const downloads = describeStoryDownloads(story);
  return downloads.length > 0 && hasFiles(runtime, downloads);
}

function isNoteDownloaded(runtime, note) {
  const downloads = describeNoteDownloads(note);
  if (downloads.length > 0) return hasFiles(runtime, downloads);
  // A recording has no file while the server converts it, or after that has failed.
  return !note.recording || (note.recording.uploadState === 'failed' && note.text !== '');
}

/** Returns the rows for which isDownloaded(runtime, row) holds, as files and details arrive. */
function useDownloadedRows(rows, isDownloaded) {
  const runtime = useDataRuntime();
  const subscribe = useCallback(
    (listener) => {
      const rowsById = new Map(rows.map((row) => [row.id, row]));
      function handleCacheEvent({ query, action }) {
        const row = rowsById.get(getDetailRowId(query));
        // A restored detail has no 'success' action. A launch restores thousands, so only one that
        // completes its row is worth a snapshot.
        if (row && (action?.type === 'success' || isDownloaded(runtime, row))) listener();
      }
      const unsubscribeFromCache = runtime.queryClient.getQueryCache().subscribe(handleCacheEvent);
      const unsubscribeFromFiles = runtime.localMedia.subscribe(listener);
      return () => {
        unsubscribeFromCache();
        unsubscribeFromFiles();
      };
    },
    [runtime, rows, isDownloaded],
  );
  // A snapshot is compared by identity, so it is a string with one digit for each row.
  const flags = useSyncExternalStore(subscribe, () =>
    rows.map((row) => Number(isDownloaded(runtime, row))).join(''),
  );
  return useMemo(() => rows.filter((_row, index) => flags[index] === '1'), [rows, flags]);
}

/** Returns the details of those of summaries whose files are all on the device. */
export function useDownloadedStories(summaries) {
  const runtime = useDataRuntime();
  return useDownloadedRows(summaries, isStoryDownloaded).map(({ id }) =>
    getCachedStoryDetail(runtime, id),
  );
}

/** Restores or downloads the stories of summaries before all others. Only one caller can be mounted. */
export function usePriorityDownloads(summaries) {
  const { priorityStories } = useDataRuntime();
  useEffect(() => {
    priorityStories.setSummaries(summaries);
    return () => priorityStories.setSummaries([]);
  }, [priorityStories, summaries]);
}

/** Returns those of notes that can be shown and played without a connection. */
export function useDownloadedNotes(notes) {
  return useDownloadedRows(notes, isNoteDownloaded);
}
