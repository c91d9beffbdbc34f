import { useMemo, useSyncExternalStore } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { describeStoryDownloads } from '../../sync/media/downloadPlan';
import { useStories } from './useStories';
import { useStory } from './useStory';

/** Returns whether every file of the newest story is on the device, or null without stories. */
export function useIsNewestStoryDownloaded() {
  const { localMedia } = useDataRuntime();
  const [newestSummary] = useStories().stories;
  const { story } = useStory(newestSummary?.id);
  const downloads = useMemo(() => (story ? describeStoryDownloads(story) : []), [story]);
  const hasAllFiles = useSyncExternalStore(localMedia.subscribe, () =>
    downloads.every(({ mediaItemId, variant }) => localMedia.findFile(mediaItemId, variant)),
  );

  if (!newestSummary) return null;
  return story?.contentVersion === newestSummary.contentVersion && hasAllFiles;
}
