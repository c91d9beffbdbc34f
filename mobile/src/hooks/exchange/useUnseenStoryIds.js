import { useMemo } from 'react';
import { STORIES } from '../../api/stories';
import { useSession } from '../../context/SessionContext';
import { useCollection } from '../sync/useCollection';
import { useStorySeenTimes } from './useStorySeenTimes';

const NO_STORY_IDS = new Set();

/**
 * Returns the Set of the ids of the stories that the senior has not seen. A story leaves it when
 * its play starts, offline too. It is empty on a family phone, and until the receipts are known.
 */
export function useUnseenStoryIds() {
  const { isSenior } = useSession();
  const { rows: stories } = useCollection(STORIES);
  const seenTimes = useStorySeenTimes();

  return useMemo(() => {
    if (!isSenior || !seenTimes) return NO_STORY_IDS;
    const unseenStories = stories.filter(
      ({ id, slideCount }) => slideCount > 0 && !seenTimes.has(id),
    );
    return new Set(unseenStories.map(({ id }) => id));
  }, [isSenior, stories, seenTimes]);
}
