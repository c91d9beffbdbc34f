import { buildGroupQuery } from '../../api/account/group';
import { NOTES } from '../../api/exchange/notes';
import { MESSAGES_RESOURCE_NAME } from '../../api/messages';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { observeQuery, subscribeToQueryActions } from '../cache/queries';
import { startStoryPrefetcher } from '../stories/storyPrefetcher';
import { createFileDownloader, logDownloadFailure } from './fileDownloader';
import { deleteUnreferencedFiles } from './mediaCleanup';
import { buildOfflinePlan, savePlannedRows } from './offlinePlan';
import { startPriorityDownloader } from './priorityDownloader';

/** Downloads the planned files and deletes the others until signal aborts. */
export function startMediaDownloader(context) {
  const { client, signal } = context;
  const runPass = coalesceCalls(synchronizeFiles);
  const retryTimer = createRetryTimer(requestPass, signal);
  const fileDownloader = createFileDownloader(context);
  const priorityDownloader = startPriorityDownloader(context, fileDownloader, requestPass);
  let isPlanStale = false;
  const shouldStop = () => isPlanStale || signal.aborted;

  function requestPass() {
    isPlanStale = true;
    runPass().catch((error) => {
      logDownloadFailure(context, error);
      retryTimer.scheduleRetry();
    });
  }

  async function synchronizeFiles() {
    await context.detailRestoration;
    await priorityDownloader.waitForPass();
    isPlanStale = false;
    const { downloads, isComplete } = await buildOfflinePlan(context);
    await savePlannedRows(context);
    if (signal.aborted) return;
    if (isComplete) await deleteUnreferencedFiles(context, downloads, shouldStop);

    // A pass ends at its first failure.
    for (const download of fileDownloader.listMissingDownloads(downloads)) {
      if (shouldStop()) return;
      await fileDownloader.downloadFile(download);
      retryTimer.reset();
    }
  }

  function retryNow() {
    priorityDownloader.retryNow();
    retryTimer.retryNow();
  }

  observeQuery(context, buildGroupQuery(client), requestPass);
  startStoryPrefetcher(context, requestPass);
  subscribeToQueryActions(context, 'success', ({ queryKey }) => {
    if ([MESSAGES_RESOURCE_NAME, NOTES.name].includes(queryKey[0])) requestPass();
  });
  return { retryNow };
}
