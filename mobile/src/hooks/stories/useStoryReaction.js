import { STORY_REACTIONS } from '../../api/stories';
import { useDataRuntime, useSession } from '../../context/SessionContext';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { useOutboxEntries, useResourceWrites } from '../sync/useCollection';
import { useStories } from './useStories';

/** Returns whether the user has reacted to a story, sent or not, and queues a reaction. */
export function useStoryReaction(storyId) {
  const { user } = useSession();
  const { store } = useDataRuntime();
  const { stories } = useStories();
  const entries = useOutboxEntries(STORY_REACTIONS);
  const { saveRow } = useResourceWrites(STORY_REACTIONS);

  const hasReacted =
    entries.some(({ row }) => row.storyId === storyId) ||
    stories.some(({ id, reactionUserIds }) => id === storyId && reactionUserIds.includes(user?.id));

  const sendReaction = () =>
    saveRow({ storyId, createdAt: new Date(getServerTimeMs(store)).toISOString() });

  return { hasReacted, sendReaction };
}
