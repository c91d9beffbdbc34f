import { STORIES } from '../../api/stories';
import { selectUploads } from '../../store/uploadsSlice';
import { runOnAbort } from '../../utils/taskScheduling';
import { isLongList } from './queries';

// Long enough for Home to render and load its covers.
export const RESTORATION_DELAY_MS = 2000;

/** Resolves after RESTORATION_DELAY_MS, and never when signal aborts first. */
function waitForHome(signal) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, RESTORATION_DELAY_MS);
    runOnAbort(signal, () => clearTimeout(timeoutId));
  });
}

/**
 * Restores what Home needs, and returns two promises: `indexRestoration` of the media index, and
 * `detailRestoration` of that and every detail. With a long story list, the listing of its thousands
 * of files is deferred by RESTORATION_DELAY_MS.
 */
export async function restoreAccountData(context, { restoreLists, restoreDetails }) {
  const { queryClient, localMedia, store, signal } = context;
  await restoreLists();
  // The upload sender needs the size of each original.
  if (!isLongList(queryClient, STORIES.name) || selectUploads(store.getState()).length > 0) {
    await localMedia.loadIndex(signal);
    return { indexRestoration: Promise.resolve(), detailRestoration: restoreDetails() };
  }

  localMedia.deferIndex();
  const indexRestoration = waitForHome(signal).then(() => localMedia.loadIndex(signal));
  return { indexRestoration, detailRestoration: indexRestoration.then(restoreDetails) };
}
