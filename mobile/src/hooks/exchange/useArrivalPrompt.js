import { useEffect, useMemo } from 'react';
import { STORIES } from '../../api/stories';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useSession } from '../../context/SessionContext';
import {
  computeBacklogEndMs,
  listArrivals,
  listDueArrivals,
  recordOffers,
} from '../../utils/exchange/arrivals';
import { useCanAnnounce } from '../prompts/useCanAnnounce';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useCollection } from '../sync/useCollection';
import { usePersistedState } from '../sync/usePersistedState';
import { useDeviceMinute } from '../ui/useDeviceMinute';
import { useDownloadedStories, usePriorityDownloads } from './useDownloads';
import { useUnseenStoryIds } from './useUnseenStoryIds';

/**
 * Returns the unseen stories outside the backlog: the first fetched list, and the stories published
 * while announcesArrivals was false.
 */
function useArrivals() {
  const { user } = useSession();
  const { announcesArrivals } = useDeviceSettings().settings;
  const { rows: stories, isLoading, error } = useCollection(STORIES);
  const unseenIds = useUnseenStoryIds();
  const [backlogEndMs, setBacklogEndMs] = usePersistedState('arrivalBacklogEndMs', null);
  const extendsBacklog = backlogEndMs === null || !announcesArrivals;
  const nextEndMs = extendsBacklog && !isLoading && !error ? computeBacklogEndMs(stories) : null;

  useEffect(() => {
    if (nextEndMs !== null) setBacklogEndMs(nextEndMs);
  }, [nextEndMs, setBacklogEndMs]);

  return useMemo(
    () =>
      extendsBacklog ? [] : listArrivals({ stories, unseenIds, backlogEndMs, userId: user.id }),
    [extendsBacklog, stories, unseenIds, backlogEndMs, user.id],
  );
}

/** Offers the downloaded arrivals in one prompt, and each once more if it stays unseen. */
export function useArrivalPrompt() {
  const { openRoute } = useAppNavigation();
  const canAnnounce = useCanAnnounce();
  const now = useDeviceMinute();
  const arrivals = useArrivals();
  const [offers, setOffers] = usePersistedState('arrivalOffers', {});
  const dueArrivals = useMemo(
    () => listDueArrivals(arrivals, offers, now),
    [arrivals, offers, now],
  );
  usePriorityDownloads(dueArrivals);
  const stories = useDownloadedStories(dueArrivals);
  if (!canAnnounce || stories.length === 0) return null;

  function closePrompt() {
    setOffers(recordOffers({ offers, arrivals, offeredStories: stories, now }));
  }

  function playStories() {
    closePrompt();
    const [storyId, ...nextStoryIds] = stories.map(({ id }) => id);
    openRoute('StoryPlayer', { storyId, nextStoryIds, trigger: 'manual', autoplay: true });
  }

  return { stories, onAccept: playStories, onDismiss: closePrompt };
}
