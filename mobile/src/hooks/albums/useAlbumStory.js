import { useFieldLimits } from '../forms/useFieldLimits';
import { useStories } from '../stories/useStories';
import { useStoryActions } from '../stories/useStoryActions';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useAlbumMedia } from './useAlbumMedia';
import { useAlbums } from './useAlbums';

/**
 * Returns the whole-album story of a group album, which is the only kind that shows later uploads.
 * createStory() queues one with the items known here, and the server appends the others.
 */
export function useAlbumStory(albumId) {
  const album = useAlbums().albums.find(({ id }) => id === albumId);
  const { stories, isLoading, error } = useStories();
  const { saveStory } = useStoryActions();
  const maxSlideCount = useFieldLimits('StoryWrite').slides.maxItems;
  const items = useAlbumMedia(albumId).items.filter(({ uploadState }) => uploadState !== 'failed');
  const story = stories.find(
    (candidate) => candidate.albumId === albumId && candidate.mode === 'album',
  );

  const [createStory, isCreating] = useAsyncAction(() =>
    saveStory({
      albumId,
      title: album.title,
      mode: 'album',
      slides: items.slice(0, maxSlideCount).map((mediaItem) => ({ mediaItem })),
    }),
  );

  const canCreateStory = Boolean(album) && items.length > 0 && !story && !isLoading && !error;
  return { story, canCreateStory, createStory, isCreating };
}
