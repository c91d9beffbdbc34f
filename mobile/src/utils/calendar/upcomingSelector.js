import { millisecondsInDay } from 'date-fns/constants';
import { listOccurrences } from './occurrences';
import { getDayStart } from './wallClock';

/**
 * Returns selectUpcoming(nowMs), which gives `{occurrences, nowMs}` with the first maxCount
 * occurrences that have not ended. It returns the same object until one of them starts or ends,
 * the day changes or the clock is set back.
 */
export function createUpcomingSelector(events, maxCount) {
  let result = null;
  let expiresAtMs = null;

  return function selectUpcoming(nowMs) {
    if (result && result.nowMs <= nowMs && nowMs < expiresAtMs) return result;
    const occurrences = listOccurrences(events, { afterMs: nowMs, maxCount });
    expiresAtMs = Math.min(
      getDayStart(nowMs) + millisecondsInDay,
      ...occurrences.map(({ startMs, endMs }) => (startMs > nowMs ? startMs : endMs)),
    );
    result = { occurrences, nowMs };
    return result;
  };
}
