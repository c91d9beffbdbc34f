import { buildGroupQuery } from '../../api/account/group';
import { isTransientError } from '../../api/ApiError';
import { NOTES } from '../../api/exchange/notes';
import { fetchMediaItem } from '../../api/media';
import { MESSAGES_RESOURCE_NAME } from '../../api/messages';
import { STORIES } from '../../api/stories';
import { logWarning } from '../../utils/logWarning';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { isLongList, observeQuery, subscribeToQueryActions } from '../cache/queries';
import { getCachedStoryDetail } from '../stories/storyDetails';
import { selectOfflineSummaries, startStoryPrefetcher } from '../stories/storyPrefetcher';
import { getVariantUrl, planDownloads } from './downloadPlan';
import { deleteUnreferencedFiles } from './mediaCleanup';

const MEBIBYTE = 1024 ** 2;
const BUDGET_BYTE_COUNTS = { senior: 4096 * MEBIBYTE, family: 512 * MEBIBYTE };
// Downloads leave this much free, so that the outbox and the cache can still be written.
export const RESERVED_BYTE_COUNT = 200 * MEBIBYTE;

async function computeMaxByteCount({ services, localMedia, user }) {
  const spareByteCount = (await services.files.getAvailableByteCount()) - RESERVED_BYTE_COUNT;
  const usedByteCount = localMedia
    .listFiles()
    .filter(({ variant }) => variant !== 'original')
    .reduce((total, { byteSize }) => total + byteSize, 0);
  // Stories that are already downloaded stay when other apps fill the storage.
  return Math.min(BUDGET_BYTE_COUNTS[user.role], usedByteCount + Math.max(spareByteCount, 0));
}

/** The senior's device keeps the photos of the newest page of messages. */
function listOfflineMessages({ queryClient, user }) {
  if (user.role !== 'senior') return [];
  return queryClient.getQueryData([MESSAGES_RESOURCE_NAME])?.pages[0].items ?? [];
}

/** `isComplete` is false while the cache lacks data, as it does after a damaged cache file. */
async function buildPlan(context) {
  const { queryClient, client, localMedia, user } = context;
  const maxByteCount = await computeMaxByteCount(context);
  const group = queryClient.getQueryData(buildGroupQuery(client).queryKey);
  const summaries = queryClient.getQueryData([STORIES.name]);
  const stories = selectOfflineSummaries(summaries ?? [], user).map(({ id }) =>
    getCachedStoryDetail(context, id),
  );
  const downloads = planDownloads({
    members: group?.members ?? [],
    notes: user.role === 'senior' ? queryClient.getQueryData([NOTES.name]) : [],
    messages: listOfflineMessages(context),
    summaries: sortNewestFirst(summaries ?? []),
    stories: stories.filter(Boolean),
    localMedia,
    maxByteCount,
  });
  return { downloads, isComplete: [group, summaries, ...stories].every(Boolean) };
}

/** Downloads the planned files and deletes the others until signal aborts. */
export function startMediaDownloader(context) {
  const { client, localMedia, signal } = context;
  const runPass = coalesceCalls(synchronizeFiles);
  const retryTimer = createRetryTimer(requestPass, signal);
  const failureCountsByKey = new Map();
  const getFailureCount = ({ key }) => failureCountsByKey.get(key) ?? 0;
  let isPlanStale = false;

  function requestPass() {
    isPlanStale = true;
    runPass().catch((error) => {
      if (!signal.aborted && !isTransientError(error))
        logWarning('Downloading media failed', error);
      retryTimer.scheduleRetry();
    });
  }

  async function downloadWithRenewal(download) {
    try {
      await localMedia.downloadFile(download, signal);
    } catch (error) {
      if (signal.aborted) throw error;
      failureCountsByKey.set(download.key, getFailureCount(download) + 1);
      // The native downloader reports no HTTP status, so any failure can be an expired URL.
      const url = getVariantUrl(
        await fetchMediaItem(client, download.mediaItemId),
        download.variant,
      );
      await localMedia.downloadFile({ ...download, url }, signal);
    }
    failureCountsByKey.delete(download.key);
  }

  async function synchronizeFiles() {
    await context.detailRestoration;
    isPlanStale = false;
    const { downloads, isComplete } = await buildPlan(context);
    // Saved first, so that the next launch's cleanup keeps the files if the process is killed.
    // Saving a long list would delay the download, so that is left to the save timer.
    if (!isLongList(context.queryClient, STORIES.name)) await context.saveCache();
    if (signal.aborted) return;
    if (isComplete) await deleteUnreferencedFiles(context, downloads);

    // A pass ends at its first failure, so files that failed before go last.
    const missingDownloads = downloads
      .filter(({ mediaItemId, variant }) => !localMedia.findFile(mediaItemId, variant))
      .sort((first, second) => getFailureCount(first) - getFailureCount(second));
    for (const download of missingDownloads) {
      if (isPlanStale || signal.aborted) return;
      await downloadWithRenewal(download);
      retryTimer.reset();
    }
  }

  observeQuery(context, buildGroupQuery(client), requestPass);
  startStoryPrefetcher(context, requestPass);
  subscribeToQueryActions(context, 'success', ({ queryKey }) => {
    if ([MESSAGES_RESOURCE_NAME, NOTES.name].includes(queryKey[0])) requestPass();
  });
  return { retryNow: retryTimer.retryNow };
}
