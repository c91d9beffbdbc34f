// The start times of a series. All times are wall-clock times: see wallClock.js.
import { millisecondsInDay, monthsInYear } from 'date-fns/constants';
import { getDayStart } from './wallClock';

const INTERVALS = {
  daily: { dayCount: 1 },
  weekly: { dayCount: 7 },
  biweekly: { dayCount: 14 },
  monthly: { monthCount: 1 },
  yearly: { monthCount: monthsInYear },
};

export const RECURRENCES = Object.keys(INTERVALS);

// date-fns computes in the device's zone, or through several Intl calls for each TZDate operation.
function addMonths(timeMs, monthCount) {
  const date = new Date(timeMs);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  const lastDayMs = Date.UTC(year, month + 1, 0);
  const dayMs = Math.min(Date.UTC(year, month, date.getUTCDate()), lastDayMs);
  return dayMs + timeMs - getDayStart(timeMs);
}

function getMonthIndex(timeMs) {
  const date = new Date(timeMs);
  return date.getUTCFullYear() * monthsInYear + date.getUTCMonth();
}

/** Returns the start of occurrence number index. A month that lacks the day uses its last day. */
export function getRecurrenceStart(firstStartMs, recurrence, index) {
  const { dayCount, monthCount } = INTERVALS[recurrence];
  return dayCount
    ? firstStartMs + index * dayCount * millisecondsInDay
    : addMonths(firstStartMs, index * monthCount);
}

/** Returns, in constant time, the index of the first occurrence that starts at or after timeMs. */
export function findRecurrenceIndex(firstStartMs, recurrence, timeMs) {
  if (timeMs <= firstStartMs) return 0;
  const { dayCount, monthCount } = INTERVALS[recurrence];
  const index = Math.floor(
    dayCount
      ? (timeMs - firstStartMs) / (dayCount * millisecondsInDay)
      : (getMonthIndex(timeMs) - getMonthIndex(firstStartMs)) / monthCount,
  );
  return getRecurrenceStart(firstStartMs, recurrence, index) < timeMs ? index + 1 : index;
}
