// Expands routines into dates. dayMs and dueMs are wall-clock times: see calendar/wallClock.js.
import { startOfMinute } from 'date-fns';
import {
  convertToWallClock,
  formatWallClockDate,
  getWeekday,
  replaceTime,
} from '../calendar/wallClock';

/**
 * @typedef {object} RoutinePlan
 * @property {{routine: import('../../api/routines').Routine, activeSinceMs: number}[]} entries
 * @property {Map<string, import('../../api/routines').RoutineCompletion>} completionsByKey
 * @property {string} timeZone
 *
 * @typedef {object} RoutineOccurrence
 * @property {string} key The routine's id and the date. No edit of the routine changes it.
 * @property {import('../../api/routines').Routine} routine
 * @property {string} date
 * @property {number} dueMs
 * @property {boolean} isActive False when the routine was added or resumed after dueMs.
 * @property {import('../../api/routines').RoutineCompletion} [completion]
 */

function buildKey(routineId, date) {
  return `${routineId}:${date}`;
}

export function sortRoutines(routines) {
  const getSortKey = ({ timeOfDay, id }) => `${timeOfDay} ${id}`;
  return [...routines].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** @returns {RoutinePlan} */
export function buildRoutinePlan(routines, completions, timeZone) {
  const entries = sortRoutines(routines).map((routine) => ({
    routine,
    // A routine that the server has not confirmed has no activeSince.
    activeSinceMs: convertToWallClock(
      startOfMinute(routine.activeSince ?? routine.updatedAt),
      timeZone,
    ),
  }));
  // Reversed, so that a confirmed completion replaces an unsent one of the same date.
  const completionsByKey = new Map(
    [...completions]
      .reverse()
      .map((completion) => [buildKey(completion.routineId, completion.date), completion]),
  );
  return { entries, completionsByKey, timeZone };
}

/** @returns {RoutineOccurrence[]} Those that are scheduled or done on the date of dayMs, by time. */
export function listRoutineOccurrences({ entries, completionsByKey }, dayMs) {
  const date = formatWallClockDate(dayMs);
  const weekday = getWeekday(dayMs);
  return entries.flatMap(({ routine, activeSinceMs }) => {
    const key = buildKey(routine.id, date);
    const completion = completionsByKey.get(key);
    if (!completion && !(routine.enabled && routine.days.includes(weekday))) return [];
    const dueMs = replaceTime(dayMs, routine.timeOfDay);
    return { key, routine, date, dueMs, isActive: dueMs >= activeSinceMs, completion };
  });
}
