import { useMemo } from 'react';
import { selectFeaturedStories } from '../../utils/home/rotation';
import { useStories } from '../stories/useStories';

/** Like useStories, for the stories that belong in Home's rotation. */
export function useFeaturedStories() {
  const { stories: allStories, ...loadState } = useStories();
  const stories = useMemo(() => selectFeaturedStories(allStories), [allStories]);
  return { stories, hasAnyStory: allStories.length > 0, ...loadState };
}
