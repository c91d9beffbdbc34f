// Chooses the one routine that the senior's Home names. Times are wall-clock times.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { listRoutineOccurrences } from './occurrences';
import { MAX_PROMPT_DELAY_MS } from './routinePrompts';

// From this long before its time, the next routine replaces the previous one.
const UPCOMING_LEAD_MS = millisecondsInHour;

/** @returns {'done' | 'upcoming' | 'due' | 'missed'} */
export function getOccurrenceStatus({ completion, dueMs, isActive }, nowMs) {
  if (completion) return 'done';
  if (dueMs > nowMs) return 'upcoming';
  return isActive && nowMs - dueMs < MAX_PROMPT_DELAY_MS ? 'due' : 'missed';
}

/**
 * Returns, in this order of preference: a routine that is due, one within UPCOMING_LEAD_MS, the
 * latest of today, or the first of today. It is null on a day without routines.
 * @param {import('./occurrences').RoutinePlan} plan
 * @returns {{occurrence: import('./occurrences').RoutineOccurrence, status: string} | null}
 */
export function selectRoutineLine(plan, nowMs) {
  const lateEveningOccurrences = listRoutineOccurrences(plan, nowMs - millisecondsInDay).filter(
    ({ dueMs }) => nowMs - dueMs < MAX_PROMPT_DELAY_MS,
  );
  const lines = [...lateEveningOccurrences, ...listRoutineOccurrences(plan, nowMs)]
    .filter(({ isActive, completion }) => isActive || completion)
    .map((occurrence) => ({ occurrence, status: getOccurrenceStatus(occurrence, nowMs) }));
  const upcomingLine = lines.find(({ status }) => status === 'upcoming');
  const isImminent = upcomingLine && upcomingLine.occurrence.dueMs - nowMs <= UPCOMING_LEAD_MS;
  return (
    lines.find(({ status }) => status === 'due') ??
    (isImminent ? upcomingLine : lines.findLast(({ status }) => status !== 'upcoming')) ??
    upcomingLine ??
    null
  );
}
