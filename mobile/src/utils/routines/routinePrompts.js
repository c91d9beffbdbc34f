// When the senior's device asks about a routine. A name that ends in AtMs is an instant.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { convertToInstant, convertToWallClock } from '../calendar/wallClock';
import { listRoutineOccurrences } from './occurrences';

/**
 * The result of Later or of no answer, by the key of its occurrence.
 * @typedef {{dueAtMs: number, nextPromptAtMs: number, lastPromptAtMs: number}} Deferral
 *
 * @typedef {object} RoutinePrompt
 * @property {import('./occurrences').RoutineOccurrence} occurrence
 * @property {number} dueAtMs
 * @property {number} nextPromptAtMs
 * @property {number} lastPromptAtMs No prompt is due after it.
 * @property {boolean} isDeferred
 */

export const MAX_PROMPT_DELAY_MS = 2 * millisecondsInHour;
const REPEAT_INTERVAL_MS = 15 * millisecondsInMinute;
const REPEAT_PERIOD_MS = millisecondsInHour;
// A repetition that would follow Later sooner than this is skipped.
const MIN_DEFERRAL_MS = 2 * millisecondsInMinute;

/** @returns {RoutinePrompt} */
function buildPrompt(occurrence, deferrals, timeZone) {
  const dueAtMs = convertToInstant(occurrence.dueMs, timeZone).getTime();
  const deferral = deferrals[occurrence.key];
  // A routine that was moved starts again at its new time.
  if (deferral?.dueAtMs === dueAtMs) return { occurrence, ...deferral, isDeferred: true };
  const lastPromptAtMs = dueAtMs + REPEAT_PERIOD_MS;
  return { occurrence, dueAtMs, nextPromptAtMs: dueAtMs, lastPromptAtMs, isDeferred: false };
}

/** @returns {RoutinePrompt[]} Those not done or expired, from yesterday to dayCount days ahead. */
export function listOpenPrompts(plan, deferrals, nowAtMs, dayCount = 0) {
  const nowMs = convertToWallClock(nowAtMs, plan.timeZone);
  return Array.from({ length: dayCount + 2 }, (_, index) => nowMs + (index - 1) * millisecondsInDay)
    .flatMap((dayMs) => listRoutineOccurrences(plan, dayMs))
    .filter(({ isActive, completion }) => isActive && !completion)
    .map((occurrence) => buildPrompt(occurrence, deferrals, plan.timeZone))
    .filter(({ dueAtMs }) => nowAtMs - dueAtMs < MAX_PROMPT_DELAY_MS)
    .filter(({ nextPromptAtMs, lastPromptAtMs }) => nextPromptAtMs <= lastPromptAtMs);
}

/** @returns {RoutinePrompt | undefined} The prompt that has been due for longest. */
export function findDuePrompt(plan, deferrals, nowAtMs) {
  return listOpenPrompts(plan, deferrals, nowAtMs)
    .filter(({ nextPromptAtMs }) => nextPromptAtMs <= nowAtMs)
    .sort((first, second) => first.nextPromptAtMs - second.nextPromptAtMs)[0];
}

/** Returns deferrals without the expired ones, and with prompt deferred to its next repetition. */
export function deferPrompt(deferrals, prompt, nowAtMs) {
  const { occurrence, dueAtMs, lastPromptAtMs, isDeferred } = prompt;
  const alignToInterval = (atMs, round) =>
    dueAtMs + round((atMs - dueAtMs) / REPEAT_INTERVAL_MS) * REPEAT_INTERVAL_MS;
  const deferral = {
    dueAtMs,
    nextPromptAtMs: alignToInterval(nowAtMs + MIN_DEFERRAL_MS, Math.ceil),
    // A first prompt that was late, as after a call, is still repeated for an hour.
    lastPromptAtMs: isDeferred
      ? lastPromptAtMs
      : alignToInterval(nowAtMs, Math.floor) + REPEAT_PERIOD_MS,
  };
  const recentEntries = Object.entries(deferrals).filter(
    ([, stored]) => nowAtMs - stored.dueAtMs < millisecondsInDay,
  );
  return { ...Object.fromEntries(recentEntries), [occurrence.key]: deferral };
}

/** Returns the instants at which prompt is due while nobody answers it. */
export function listPromptTimes({ dueAtMs, nextPromptAtMs, lastPromptAtMs }) {
  const count = (lastPromptAtMs - nextPromptAtMs) / REPEAT_INTERVAL_MS + 1;
  return Array.from(
    { length: count },
    (_, index) => nextPromptAtMs + index * REPEAT_INTERVAL_MS,
  ).filter((atMs) => atMs - dueAtMs < MAX_PROMPT_DELAY_MS);
}
