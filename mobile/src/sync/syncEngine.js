import { AppState } from 'react-native';
import { createCachePersistence } from './cache/cachePersistence';
import { restoreAccountData } from './cache/launchRestoration';
import { refetchChangedResources } from './cache/refetchTriggers';
import { createRevisionTracker } from './cache/revisionTracker';
import { maintainConnection } from './connection';
import { startMediaDownloader } from './media/mediaDownloader';
import { startUploadSender } from './media/uploadSender';
import { startOutboxSender } from './outbox/outboxSender';

export const SYNC_INTERVAL_MS = 5 * 60 * 1000;

/** Restores the cached data of an enrolled user, then starts all background work. */
export async function startSyncEngine(runtime, user) {
  const controller = new AbortController();
  const { signal } = controller;
  const restorationContext = { ...runtime, signal };
  const persistence = createCachePersistence(restorationContext, user.id);
  const { restoreQuery, saveCache } = persistence;
  const restorations = await restoreAccountData(restorationContext, persistence);

  // Home needs no detail, so only the workers that read all details await detailRestoration.
  const context = { ...runtime, ...restorations, user, signal, restoreQuery, saveCache };
  const workers = [
    startOutboxSender(context),
    startUploadSender(context),
    startMediaDownloader(context),
  ];

  const { checkRevisions, advanceRevision } = createRevisionTracker(context);
  const retryNow = () => workers.forEach((worker) => worker.retryNow());

  function syncNow() {
    runtime.rewriteFailedSlices();
    saveCache();
    retryNow();
    checkRevisions();
  }

  const intervalId = setInterval(syncNow, SYNC_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncNow();
    if (appState === 'background') saveCache();
  });
  refetchChangedResources(context, advanceRevision);
  maintainConnection(context, syncNow);
  checkRevisions();

  async function stop() {
    controller.abort();
    clearInterval(intervalId);
    appStateSubscription.remove();
    await saveCache();
  }

  return { retryNow, stop };
}
