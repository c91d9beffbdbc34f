import { useEffect, useEffectEvent, useState } from 'react';
import { useLayout } from '../../context/LayoutContext';
import { useDataRuntime } from '../../context/SessionContext';
import { listFramePhotos } from '../../sync/stories/framePhotos';
import { EMPTY_FRAME_HISTORY, selectNextPage } from '../../utils/photoFrame/framePages';
import { useStories } from '../stories/useStories';
import { usePersistedState } from '../sync/usePersistedState';
import { useDeviceMinute } from '../ui/useDeviceMinute';
import { useTimeout } from '../ui/useTimeout';

export const PAGE_FADE_DURATION_MS = 1200;

const PAGE_DURATION_MS = 20_000;
const LOAD_TIMEOUT_MS = 5000;
// The history has an entry for each photo, which is too much to write to storage for every page.
const HISTORY_SAVE_INTERVAL_MS = 600_000;

function useHistoryPersistence(history, storeHistory) {
  const saveHistory = useEffectEvent(() => storeHistory(history));
  useEffect(() => {
    const intervalId = setInterval(() => saveHistory(), HISTORY_SAVE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      saveHistory();
    };
  }, []);
}

/**
 * Runs the photo frame. `pages` is in drawing order, each `{key, photos, isLoaded}`: the newest
 * page and, until that has loaded and faded in, the one before it. It is empty when the device has
 * no photo to show. Call reportPhotoLoad(pageKey, mediaItemId) for each image.
 */
export function useFramePages() {
  const runtime = useDataRuntime();
  const { isLandscape } = useLayout();
  const { stories } = useStories();
  const now = useDeviceMinute();
  const [storedHistory, storeHistory] = usePersistedState('frameHistory', EMPTY_FRAME_HISTORY);

  function buildNextState({ page, previousPage, history }) {
    const photos = listFramePhotos(runtime, stories);
    if (photos.length === 0) return { page: null, previousPage: null, history };
    const visiblePage = page?.isLoaded ? page : previousPage;
    const nextPage = selectNextPage({
      photos,
      history,
      visibleIds: visiblePage?.photos.map(({ mediaItem }) => mediaItem.id) ?? [],
      isLandscape,
      now,
      random: Math.random,
    });
    return {
      page: { key: (page?.key ?? 0) + 1, photos: nextPage.photos, loadedIds: [], isLoaded: false },
      previousPage: visiblePage,
      history: nextPage.history,
    };
  }

  const [state, setState] = useState(() => buildNextState({ history: storedHistory }));
  const { page, previousPage, history } = state;
  useHistoryPersistence(history, storeHistory);

  // A page that has not loaded by LOAD_TIMEOUT_MS is skipped, and previousPage stays visible.
  const pageTimeoutMs = page?.isLoaded ? PAGE_DURATION_MS : LOAD_TIMEOUT_MS;
  useTimeout(() => setState(buildNextState(state)), page ? pageTimeoutMs : null, page?.key);
  useTimeout(
    () => setState((current) => ({ ...current, previousPage: null })),
    page?.isLoaded && previousPage ? PAGE_FADE_DURATION_MS : null,
  );

  function reportPhotoLoad(pageKey, mediaItemId) {
    setState((current) => {
      if (current.page?.key !== pageKey) return current;
      const loadedIds = [...current.page.loadedIds, mediaItemId];
      const isLoaded = current.page.photos.every(({ mediaItem }) =>
        loadedIds.includes(mediaItem.id),
      );
      return { ...current, page: { ...current.page, loadedIds, isLoaded } };
    });
  }

  return { pages: [previousPage, page].filter(Boolean), reportPhotoLoad };
}
