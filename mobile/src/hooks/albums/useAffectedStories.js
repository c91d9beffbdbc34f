import { buildStoriesByMediaItemQuery } from '../../api/stories';
import { useDataRuntime } from '../../context/SessionContext';
import { getCachedStoryDetail } from '../../sync/stories/storyDetails';
import { useStories } from '../stories/useStories';
import { useAccountQuery } from '../sync/useAccountQuery';

/**
 * Returns the summaries of the stories that lose mediaItem when it is removed, unsent ones
 * included. When the server did not answer, `isPartial` is true and they come from the cache.
 */
export function useAffectedStories(mediaItem) {
  const runtime = useDataRuntime();
  const { stories } = useStories();
  const { data, isFetched } = useAccountQuery(
    buildStoriesByMediaItemQuery(runtime.client, mediaItem.id),
  );
  const listsItem = (story) =>
    story?.slides?.some(({ mediaItemId }) => mediaItemId === mediaItem.id);
  const isCachedWithItem = ({ id, mode, albumId }) =>
    (mode === 'album' && albumId === mediaItem.albumId) ||
    listsItem(getCachedStoryDetail(runtime, id));

  // Of the summaries, only an unsent story has slides.
  const affectedStories = [
    ...(data ?? stories.filter(isCachedWithItem)),
    ...stories.filter(listsItem),
  ];
  return {
    stories: [...new Map(affectedStories.map((story) => [story.id, story])).values()],
    isLoading: !isFetched,
    isPartial: !data,
  };
}
