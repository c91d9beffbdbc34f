import { STORY_REACTIONS } from '../../api/stories';
import { useDataRuntime } from '../../context/SessionContext';
import { getServerTimeMs } from '../../sync/session/serverClock';
import { useResourceWrites } from '../sync/useCollection';

/** Returns sendReaction(), which queues the user's reaction to a story. */
export function useStoryReaction(storyId) {
  const { store } = useDataRuntime();
  const { saveRow } = useResourceWrites(STORY_REACTIONS);

  const sendReaction = () =>
    saveRow({ storyId, createdAt: new Date(getServerTimeMs(store)).toISOString() });

  return { sendReaction };
}
