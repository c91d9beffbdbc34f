import { useMemo } from 'react';
import { isQuietTimeOfDay } from '../../utils/care/quietHours';
import { useStories } from '../stories/useStories';
import { useSchedules } from './useSchedules';

/** Returns the schedules outside quietHours whose story has slides, each with it as `story`. */
export function usePlayableSchedules(quietHours) {
  const { schedules } = useSchedules();
  const { stories } = useStories();
  return useMemo(
    () =>
      schedules
        .filter(({ timeOfDay }) => !isQuietTimeOfDay(quietHours, timeOfDay))
        .map((schedule) => ({
          ...schedule,
          story: stories.find(({ id }) => id === schedule.storyId),
        }))
        .filter(({ story }) => story?.slideCount > 0),
    [schedules, stories, quietHours],
  );
}
