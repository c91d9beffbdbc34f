import { useMemo, useSyncExternalStore } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { describeStoryDownloads } from '../../sync/media/downloadPlan';
import { useStories } from './useStories';
import { useStory } from './useStory';

/**
 * Returns whether every file of the newest story is on the device. Returns null without stories, and
 * until the device's files are listed.
 */
export function useIsNewestStoryDownloaded() {
  const { localMedia } = useDataRuntime();
  const [newestSummary] = useStories().stories;
  const { story } = useStory(newestSummary?.id);
  const downloads = useMemo(() => (story ? describeStoryDownloads(story) : []), [story]);
  const hasAllFiles = useSyncExternalStore(localMedia.subscribe, () =>
    downloads.every(({ mediaItemId, variant }) => localMedia.findFile(mediaItemId, variant)),
  );
  const isIndexDeferred = useSyncExternalStore(localMedia.subscribe, localMedia.isIndexDeferred);

  if (!newestSummary || isIndexDeferred) return null;
  return story?.contentVersion === newestSummary.contentVersion && hasAllFiles;
}
