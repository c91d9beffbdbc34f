import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { subscribeToQueryActions } from '../../sync/cache/queries';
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
      const controller = new AbortController();
      const { queryClient, localMedia } = runtime;
      subscribeToQueryActions({ queryClient, signal: controller.signal }, 'success', listener);
      const unsubscribe = localMedia.subscribe(listener);
      return () => {
        controller.abort();
        unsubscribe();
      };
    },
    [runtime],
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

/** Returns those of notes that can be shown and played without a connection. */
export function useDownloadedNotes(notes) {
  return useDownloadedRows(notes, isNoteDownloaded);
}
