import { NOTES } from '../../api/exchange/notes';
import { STORIES } from '../../api/stories';
import { createEmitter } from '../../utils/createEmitter';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { coalesceCalls, createRetryTimer, runOnAbort } from '../../utils/taskScheduling';
import { buildDetailQuery, subscribeToQueryActions } from '../cache/queries';
import {
  getCachedStoryDetail,
  isStoryDetailCurrent,
  refreshStoryDetail,
} from '../stories/storyDetails';
import { describeNoteDownloads, describeStoryDownloads, listStoryMediaItems } from './downloadPlan';
import { logDownloadFailure } from './fileDownloader';
import { buildOfflinePlan, listOfflineNotes, savePlannedRows } from './offlinePlan';
import { getExtension } from './uploadWrites';

/** Holds the summaries of the stories that a prompt is waiting for. */
export function createPriorityStories() {
  const { subscribe, notifyListeners } = createEmitter();
  let summaries = [];
  return {
    subscribe,
    getSummaries: () => summaries,
    setSummaries(nextSummaries) {
      summaries = nextSummaries;
      notifyListeners();
    },
  };
}

function indexMediaItems({ localMedia }, mediaItems) {
  return Promise.all(
    mediaItems
      .filter(Boolean)
      .map(({ id, kind }) => localMedia.indexItem(id, getExtension({ kind }))),
  );
}

async function loadNoteDownloads(context, note) {
  await indexMediaItems(context, [note.recording]);
  return describeNoteDownloads(note);
}

/** Resolves with null when the story's current detail is neither on disk nor fetched. */
async function loadStoryDownloads(context, summary) {
  if (!getCachedStoryDetail(context, summary.id))
    await context.restoreQuery(buildDetailQuery(context.client, STORIES, summary.id));
  if (!context.signal.aborted) await refreshStoryDetail(context, summary);
  if (!isStoryDetailCurrent(context, summary)) return null;
  const story = getCachedStoryDetail(context, summary.id);
  await indexMediaItems(context, listStoryMediaItems(story));
  return describeStoryDownloads(story);
}

/** Whether missingDownloads are all planned, and fit without a deletion. */
async function canDownloadAll(context, missingDownloads) {
  const { downloads, spareByteCount } = await buildOfflinePlan(context);
  const unplannedKeys = new Set(missingDownloads.map(({ key }) => key));
  for (const { key } of downloads) unplannedKeys.delete(key);
  const totalByteCount = missingDownloads.reduce((total, { byteCount }) => total + byteCount, 0);
  return unplannedKeys.size === 0 && totalByteCount <= spareByteCount;
}

/**
 * Restores or downloads each note's recording and each of context.priorityStories, without waiting
 * for any other story. Its plan can be incomplete, so it never deletes a file. It calls
 * onBeforeDownload before it adds the files of a note or story.
 */
export function startPriorityDownloader(context, fileDownloader, onBeforeDownload) {
  const { priorityStories, signal } = context;
  const runPass = coalesceCalls(downloadRows);
  const retryTimer = createRetryTimer(requestPass, signal);
  let latestPass;
  let isPassStale = false;
  const shouldStop = () => isPassStale || signal.aborted;

  function requestPass() {
    isPassStale = true;
    latestPass = runPass();
  }

  async function downloadMissingFiles(downloads) {
    const missingDownloads = fileDownloader.listMissingDownloads(downloads);
    if (missingDownloads.length === 0 || shouldStop()) return;
    if (!(await canDownloadAll(context, missingDownloads))) return;
    onBeforeDownload();
    await savePlannedRows(context);
    for (const download of missingDownloads) {
      if (shouldStop()) return;
      await fileDownloader.downloadFile(download);
    }
  }

  /** Never rejects, so that one row's failure does not block the next row. */
  async function downloadRow(loadDownloads, row) {
    if (shouldStop()) return;
    try {
      const downloads = await loadDownloads(context, row);
      if (downloads) await downloadMissingFiles(downloads);
      else retryTimer.scheduleRetry();
    } catch (error) {
      logDownloadFailure(context, error);
      retryTimer.scheduleRetry();
    }
  }

  async function downloadRows() {
    isPassStale = false;
    for (const note of listOfflineNotes(context)) await downloadRow(loadNoteDownloads, note);
    for (const summary of sortNewestFirst(priorityStories.getSummaries()))
      await downloadRow(loadStoryDownloads, summary);
    if (!isPassStale && !retryTimer.isWaiting()) retryTimer.reset();
  }

  runOnAbort(signal, priorityStories.subscribe(requestPass));
  subscribeToQueryActions(context, 'success', ({ queryKey }) => {
    if (queryKey[0] === NOTES.name) requestPass();
  });
  // Until then the plan counts stored files as missing, so a nearly full device seems full.
  context.indexRestoration.then(requestPass);
  requestPass();
  return { retryNow: retryTimer.retryNow, waitForPass: () => latestPass };
}
