import { endOfMinute } from 'date-fns';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useHasActivity, useOpenPrompt } from '../../context/ActivityContext';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useServices } from '../../context/ServicesContext';
import { isHigherPriority } from '../../utils/prompts/selectActivePrompt';
import { listDueFirings } from '../../utils/schedules/scheduleFiring';
import { useGroupTimeZone } from '../calendar/useGroupTimeZone';
import { useIsQuietHours } from '../care/useIsQuietHours';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePersistedState } from '../sync/usePersistedState';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useIsForeground } from '../ui/useIsForeground';
import { usePlayableSchedules, useScheduledStoryLookup } from './usePlayableSchedules';

const MAX_HANDLED_KEY_COUNT = 20;

/**
 * Offers the story of a due schedule. A firing is skipped during a call, a story, another prompt or
 * quiet hours. It waits for a reminder, which would otherwise cancel a daily story every day.
 * A tap on a schedule's notification counts as a yes.
 */
export function useScheduledPrompt({ isActive }) {
  const { notifications } = useServices();
  const { openRoute } = useAppNavigation();
  const schedules = usePlayableSchedules(useDeviceSettings().settings.quietHours);
  const findStory = useScheduledStoryLookup();
  const timeZone = useGroupTimeZone();
  const nowMs = endOfMinute(useCurrentMinute()).getTime();
  const isForeground = useIsForeground();
  const isQuietHours = useIsQuietHours();
  const isInCall = useHasActivity('call');
  const isInStory = useHasActivity('story');
  const openPrompt = useOpenPrompt();
  const [handledKeys, setHandledKeys] = usePersistedState('handledScheduleFirings', []);
  const [openStoryId, setOpenStoryId] = useState(null);

  const isInOtherPrompt =
    !isActive && openPrompt !== null && isHigherPriority('story', openPrompt.priority);
  const shouldSkip =
    isInCall || isInStory || isInOtherPrompt || isQuietHours || openStoryId !== null;
  const [dueFiring] = isForeground
    ? listDueFirings({ schedules, timeZone, nowMs, handledKeys })
    : [];
  const openStory = openStoryId && findStory(openStoryId);
  const story = openStory ?? (shouldSkip ? null : dueFiring?.schedule.story);
  if (isActive && story && !openStoryId) setOpenStoryId(story.id);
  if (openStoryId && (!openStory || isInCall || !isForeground)) setOpenStoryId(null);

  function markHandled(key) {
    setHandledKeys((currentKeys) => [...currentKeys, key].slice(-MAX_HANDLED_KEY_COUNT));
  }

  function playStory(storyId) {
    setOpenStoryId(null);
    openRoute('StoryPlayer', { storyId, trigger: 'schedule', autoplay: true });
  }

  // A firing is handled once it is open or skipped. Until then it waits, for as long as it is due.
  const keyToHandle = shouldSkip && dueFiring?.key;
  const handleFiring = useEffectEvent(markHandled);
  useLayoutEffect(() => {
    if (keyToHandle) handleFiring(keyToHandle);
  }, [keyToHandle]);

  const handleTap = useEffectEvent(({ firingKey, scheduledStoryId }) => {
    if (!firingKey || isInCall) return;
    markHandled(firingKey);
    const storyId = scheduledStoryId ?? findStory(null)?.id;
    if (storyId) playStory(storyId);
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  if (!story) return null;
  return { story, onAccept: () => playStory(story.id), onDismiss: () => setOpenStoryId(null) };
}
