import { useMemo } from 'react';
import { listOccurrences } from '../../utils/calendar/occurrences';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { useCurrentMinute } from '../ui/useCurrentMinute';
import { useEvents } from './useEvents';
import { useGroupTimeZone } from './useGroupTimeZone';

/** Returns the first maxCount occurrences that have not ended, and the wall-clock time nowMs. */
export function useUpcomingEvents(maxCount) {
  const { events, isLoading, error, refetch } = useEvents();
  const nowMs = convertToWallClock(useCurrentMinute(), useGroupTimeZone());
  const occurrences = useMemo(
    () => listOccurrences(events, { afterMs: nowMs, maxCount }),
    [events, nowMs, maxCount],
  );
  return { occurrences, nowMs, isLoading, error, refetch };
}
