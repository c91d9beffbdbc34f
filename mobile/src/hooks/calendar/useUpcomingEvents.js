import { useMemo, useSyncExternalStore } from 'react';
import { createUpcomingSelector } from '../../utils/calendar/upcomingSelector';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { subscribeToMinutes } from '../ui/useCurrentMinute';
import { useEvents } from './useEvents';
import { useGroupTimeZone } from './useGroupTimeZone';

/**
 * Returns Home's occurrences, as createUpcomingSelector selects them at the wall-clock time nowMs.
 * The clock re-renders the caller only at midnight and when an occurrence starts or ends.
 */
export function useUpcomingEvents(maxCount) {
  const { events, isLoading, error, refetch } = useEvents();
  const timeZone = useGroupTimeZone();
  const selectUpcoming = useMemo(
    () => createUpcomingSelector(events, maxCount),
    [events, maxCount],
  );
  const upcoming = useSyncExternalStore(subscribeToMinutes, () =>
    selectUpcoming(convertToWallClock(Date.now(), timeZone)),
  );
  return { ...upcoming, isLoading, error, refetch };
}
