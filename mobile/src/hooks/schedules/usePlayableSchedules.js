import { useCallback, useMemo } from 'react';
import { isQuietTimeOfDay } from '../../utils/care/quietHours';
import { selectLeastRecentlySeen } from '../../utils/exchange/leastRecentlySeen';
import { useStorySeenTimes } from '../exchange/useStorySeenTimes';
import { useStories } from '../stories/useStories';
import { useSchedules } from './useSchedules';

/** Returns findStory(storyId), for a schedule's storyId. For null, it is the least recently seen. */
export function useScheduledStoryLookup() {
  const { stories } = useStories();
  const seenTimes = useStorySeenTimes();
  return useCallback(
    (storyId) =>
      storyId === null
        ? selectLeastRecentlySeen(stories, seenTimes ?? new Map())
        : stories.find(({ id }) => id === storyId),
    [stories, seenTimes],
  );
}

/** Returns the schedules outside quietHours whose story has slides, each with it as `story`. */
export function usePlayableSchedules(quietHours) {
  const { schedules } = useSchedules();
  const findStory = useScheduledStoryLookup();
  return useMemo(
    () =>
      schedules
        .filter(({ timeOfDay }) => !isQuietTimeOfDay(quietHours, timeOfDay))
        .map((schedule) => ({ ...schedule, story: findStory(schedule.storyId) }))
        .filter(({ story }) => story?.slideCount > 0),
    [schedules, findStory, quietHours],
  );
}
