import { millisecondsInDay } from 'date-fns/constants';
import { listOccurrences } from './occurrences';
import { getDayStart } from './wallClock';

const MAX_ONGOING_COUNT = 2;

/** Returns whether occurrence, which has not ended, is in progress and lasts a day or longer. */
export function isOngoing({ startMs, endMs }, nowMs) {
  return startMs <= nowMs && endMs - startMs >= millisecondsInDay;
}

/** An all-day occurrence follows the timed ones of its day. */
function getSortTime({ allDay, startMs }) {
  return allDay ? startMs + millisecondsInDay - 1 : startMs;
}

/** Returns the first occurrence of each of events that has not ended, soonest first. */
function listFirstOccurrences(events, nowMs) {
  return events
    .flatMap((event) => listOccurrences([event], { afterMs: nowMs, maxCount: 1 }))
    .sort(
      (first, second) =>
        getSortTime(first) - getSortTime(second) ||
        first.endMs - second.endMs ||
        (first.key < second.key ? -1 : 1),
    );
}

function selectShownOccurrences(candidates, nowMs, maxCount) {
  // The shortest come first, so that two long visits do not hide a birthday.
  const ongoing = candidates
    .filter((occurrence) => isOngoing(occurrence, nowMs))
    .sort((first, second) => first.endMs - second.endMs)
    .slice(0, MAX_ONGOING_COUNT);
  const others = candidates.filter((occurrence) => !isOngoing(occurrence, nowMs));
  return [...others.slice(0, Math.max(1, maxCount - ongoing.length)), ...ongoing];
}

/**
 * Returns selectUpcoming(nowMs), which gives Home's `{occurrences, nowMs}`: maxCount occurrences,
 * at most one of each series, starting with the one to highlight. Ongoing ones are last, and exceed
 * maxCount rather than displace the first. The result is the same object until an occurrence starts
 * or ends, the day changes or the clock is set back.
 */
export function createUpcomingSelector(events, maxCount) {
  let result = null;
  let expiresAtMs = null;

  return function selectUpcoming(nowMs) {
    if (result && result.nowMs <= nowMs && nowMs < expiresAtMs) return result;
    const candidates = listFirstOccurrences(events, nowMs);
    expiresAtMs = candidates.reduce(
      (timeMs, { startMs, endMs }) => Math.min(timeMs, startMs > nowMs ? startMs : endMs),
      getDayStart(nowMs) + millisecondsInDay,
    );
    result = { occurrences: selectShownOccurrences(candidates, nowMs, maxCount), nowMs };
    return result;
  };
}
