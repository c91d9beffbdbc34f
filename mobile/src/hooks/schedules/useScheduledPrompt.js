import { useEffect, useEffectEvent, useState } from 'react';
import { useHasActivity } from '../../context/ActivityContext';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useServices } from '../../context/ServicesContext';
import { listDueFirings } from '../../utils/schedules/scheduleFiring';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { usePersistedState } from '../sync/usePersistedState';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useIsForeground } from '../ui/useIsForeground';
import { usePlayableSchedules } from './usePlayableSchedules';

const MAX_HANDLED_KEY_COUNT = 20;

/**
 * Fires the schedules. `story` is the summary to offer now, or null. A tap on a schedule's
 * notification counts as a yes.
 */
export function useScheduledPrompt() {
  const { notifications } = useServices();
  const { openRoute } = useAppNavigation();
  const schedules = usePlayableSchedules();
  const timeZone = useGroupTimeZone();
  const currentMinute = useCurrentMinute();
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  const isInCall = useHasActivity('call');
  const shouldSkip = useHasActivity('call', 'story', 'prompt') || isQuietHours;
  // A reminder only defers a firing; otherwise a daily reminder could cancel a daily story.
  const shouldDefer = (useHasActivity('reminder', 'playback') && !shouldSkip) || !isForeground;
  const [handledKeys, setHandledKeys] = usePersistedState('handledScheduleFirings', []);
  const [storyId, setStoryId] = useState(null);

  const story = schedules.find((schedule) => schedule.storyId === storyId)?.story ?? null;
  if (storyId && (!story || isInCall || !isForeground)) setStoryId(null);

  function markHandled(keys) {
    setHandledKeys((currentKeys) => [...currentKeys, ...keys].slice(-MAX_HANDLED_KEY_COUNT));
  }

  function playStory(playedStoryId) {
    setStoryId(null);
    openRoute('StoryPlayer', { storyId: playedStoryId, trigger: 'schedule', autoplay: true });
  }

  const fireDueSchedules = useEffectEvent(() => {
    const firings = listDueFirings({ schedules, timeZone, nowMs: Date.now(), handledKeys });
    if (firings.length === 0) return;
    markHandled(firings.map(({ key }) => key));
    if (!shouldSkip) setStoryId(firings[0].schedule.storyId);
  });

  useEffect(() => {
    if (shouldDefer) return undefined;
    // The timer lets a reminder that is due in the same minute register its activity first.
    const timeoutId = setTimeout(() => fireDueSchedules(), 0);
    return () => clearTimeout(timeoutId);
  }, [shouldDefer, currentMinute, schedules, timeZone]);

  const handleTap = useEffectEvent(({ firingKey, scheduledStoryId }) => {
    if (!firingKey || isInCall) return;
    markHandled([firingKey]);
    playStory(scheduledStoryId);
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  return { story, acceptPrompt: () => playStory(storyId), dismissPrompt: () => setStoryId(null) };
}
