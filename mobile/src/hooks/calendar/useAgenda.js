import { useCallback, useMemo, useState } from 'react';
import { AGENDA_PAGE_SIZE, computeNextRowLimit, listDaysFrom } from '../../utils/calendar/agenda';
import { getDayStart } from '../../utils/calendar/wallClock';
import { useRoutines } from '../routines/useRoutines';
import { useEvents } from './useEvents';
import { useWallClockMinute } from './useWallClockMinute';

// A null day stands for today, so that it advances at midnight.
const INITIAL_POSITION = {
  firstDayMs: null,
  selectedDayMs: null,
  jumpCount: 0,
  maxRowCount: AGENDA_PAGE_SIZE,
};

/**
 * Returns the Calendar's days from selectedDayMs on, or none while the group has no event or routine.
 * jumpToDay(dayMs) also makes dayMs the strip's firstDayMs, and takes null for today.
 */
export function useAgenda() {
  const { events, isLoading, error, refetch } = useEvents();
  const { routines } = useRoutines();
  // Routines alone do not hide that the events have failed to load.
  const hasContent = events.length > 0 || (routines.length > 0 && !isLoading && !error);
  const nowMs = useWallClockMinute();
  const [position, setPosition] = useState(INITIAL_POSITION);
  const { maxRowCount, jumpCount } = position;
  const todayMs = getDayStart(nowMs);
  const firstDayMs = position.firstDayMs ?? todayMs;
  const selectedDayMs = Math.max(firstDayMs, position.selectedDayMs ?? firstDayMs);
  const days = useMemo(
    () => (hasContent ? listDaysFrom(events, selectedDayMs, maxRowCount) : []),
    [events, hasContent, selectedDayMs, maxRowCount],
  );
  const selectDay = useCallback(
    (dayMs) =>
      setPosition((current) => ({
        ...current,
        selectedDayMs: dayMs,
        maxRowCount: AGENDA_PAGE_SIZE,
      })),
    [],
  );

  return {
    events,
    query: { isLoading, error, refetch },
    days,
    nowMs,
    todayMs,
    firstDayMs,
    selectedDayMs,
    jumpCount,
    selectDay,
    jumpToDay: (dayMs) =>
      setPosition({ ...INITIAL_POSITION, firstDayMs: dayMs, jumpCount: jumpCount + 1 }),
    loadMoreDays: () =>
      setPosition((current) => ({ ...current, maxRowCount: computeNextRowLimit(days) })),
  };
}
