import { millisecondsInDay } from 'date-fns/constants';
import { listOccurrences } from './occurrences';
import { getDayStart } from './wallClock';

/** Returns the last maxCount occurrences that have ended by nowMs, latest first. */
export function listPastOccurrences(events, nowMs, maxCount) {
  const [firstOccurrence] = listOccurrences(events, { afterMs: -Infinity, maxCount: 1 });
  if (!firstOccurrence) return [];
  for (let rangeMs = millisecondsInDay; ; rangeMs *= 2) {
    const afterMs = nowMs - rangeMs;
    const occurrences = listOccurrences(events, { afterMs, beforeMs: nowMs + 1 }).filter(
      ({ endMs }) => endMs <= nowMs,
    );
    if (occurrences.length >= maxCount || afterMs < firstOccurrence.startMs) {
      return occurrences.slice(-maxCount).reverse();
    }
  }
}

/**
 * Returns list items: a heading for each day, followed by its occurrences. An occurrence that
 * started before minimumMs is listed on the day of minimumMs.
 */
export function buildAgendaItems(occurrences, minimumMs = -Infinity) {
  const items = [];
  let previousDayMs = null;
  for (const occurrence of occurrences) {
    const dayMs = getDayStart(Math.max(occurrence.startMs, minimumMs));
    if (dayMs !== previousDayMs) items.push({ type: 'day', key: String(dayMs), dayMs });
    items.push({ type: 'occurrence', key: occurrence.key, occurrence });
    previousDayMs = dayMs;
  }
  return items;
}
