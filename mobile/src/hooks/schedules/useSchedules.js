import { useMemo } from 'react';
import { SCHEDULES } from '../../api/calendar/schedules';
import { useCollection } from '../sync/useCollection';

function compareSchedules(first, second) {
  return `${first.timeOfDay} ${first.id}` < `${second.timeOfDay} ${second.id}` ? -1 : 1;
}

/** Returns the group's schedules by timeOfDay and then id, and their writes through the outbox. */
export function useSchedules() {
  const { rows, saveRow, deleteRow, ...loadState } = useCollection(SCHEDULES);
  const schedules = useMemo(() => [...rows].sort(compareSchedules), [rows]);
  return { schedules, saveSchedule: saveRow, deleteSchedule: deleteRow, ...loadState };
}
