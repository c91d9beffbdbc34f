import { STORIES } from '../../api/stories';
import { useCollection } from '../sync/useCollection';
import { useKeyedState } from '../ui/useKeyedState';

/** Returns whether the story has left the list. One that the list has not received yet has not. */
export function useIsStoryDeleted(storyId) {
  const isListed = useCollection(STORIES).rows.some(({ id }) => id === storyId);
  const [wasListed, setWasListed] = useKeyedState(storyId, false);
  if (isListed && !wasListed) setWasListed(true);
  return wasListed && !isListed;
}
