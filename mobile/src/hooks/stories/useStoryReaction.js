import { STORY_REACTIONS } from '../../api/stories';
import { useSession } from '../../context/SessionContext';
import { useOutboxEntries, useResourceWrites } from '../sync/useCollection';
import { useStories } from './useStories';

/** Returns whether the user has reacted to a story, sent or not, and queues a reaction. */
export function useStoryReaction(storyId) {
  const { user } = useSession();
  const { stories } = useStories();
  const entries = useOutboxEntries(STORY_REACTIONS);
  const { saveRow } = useResourceWrites(STORY_REACTIONS);

  const hasReacted =
    entries.some(({ row }) => row.storyId === storyId) ||
    stories.some(({ id, reactionUserIds }) => id === storyId && reactionUserIds.includes(user?.id));

  return { hasReacted, sendReaction: () => saveRow({ storyId }) };
}
