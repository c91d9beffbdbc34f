import { useMemo } from 'react';
import { useStories } from '../stories/useStories';
import { useSchedules } from './useSchedules';

/** Returns the schedules whose story exists and has slides, each with its summary as `story`. */
export function usePlayableSchedules() {
  const { schedules } = useSchedules();
  const { stories } = useStories();
  return useMemo(
    () =>
      schedules
        .map((schedule) => ({
          ...schedule,
          story: stories.find(({ id }) => id === schedule.storyId),
        }))
        .filter(({ story }) => story?.slideCount > 0),
    [schedules, stories],
  );
}
