// The start times of a series. All times are wall-clock times: see wallClock.js.
import { daysInWeek, millisecondsInDay, monthsInYear } from 'date-fns/constants';
import { getDayStart, getMonthIndex, getMonthStart, getWeekday } from './wallClock';

/**
 * @typedef {object} Rule
 * @property {string} recurrence One of RECURRENCES.
 * @property {number[]|null} [weekdays] 0 is Sunday. Without them, the weekday of the series' start.
 * @property {number|null} [weekOfMonth] 1 to 4, or LAST_WEEK, on the weekday of the series' start.
 */

const INTERVALS = {
  daily: { dayCount: 1 },
  weekly: { dayCount: 7 },
  biweekly: { dayCount: 14 },
  monthly: { monthCount: 1 },
  yearly: { monthCount: monthsInYear },
};

export const RECURRENCES = Object.keys(INTERVALS);
/** Together these decide when an event occurs. */
export const TIMING_FIELDS = [
  'start',
  'end',
  'allDay',
  'recurrence',
  'weekdays',
  'weekOfMonth',
  'lastDate',
];
export const LAST_WEEK = -1;

export function allowsWeekdays(recurrence) {
  return recurrence === 'weekly' || recurrence === 'biweekly';
}

/** Returns the values of weekOfMonth that describe the date of timeMs: one, or 4 and LAST_WEEK. */
export function listWeeksOfMonth(timeMs) {
  const weekNumber = Math.ceil(new Date(timeMs).getUTCDate() / daysInWeek);
  const isLast = getMonthIndex(timeMs + daysInWeek * millisecondsInDay) > getMonthIndex(timeMs);
  return [weekNumber <= 4 && weekNumber, isLast && LAST_WEEK].filter(Boolean);
}

function countDaysBetween(fromWeekday, toWeekday) {
  return (toWeekday - fromWeekday + daysInWeek) % daysInWeek;
}

/** Weeks begin on Monday, as in RFC 5545, which decides the weeks of a biweekly rule. */
function findStartByDays({ weekdays }, dayCount, seriesStartMs, minMs) {
  const intervalMs = dayCount * millisecondsInDay;
  const advanceToMinTime = (timeMs) =>
    timeMs + Math.ceil((minMs - timeMs) / intervalMs) * intervalMs;
  if (!weekdays) return advanceToMinTime(seriesStartMs);
  const mondayMs =
    seriesStartMs - countDaysBetween(1, getWeekday(seriesStartMs)) * millisecondsInDay;
  return Math.min(
    ...weekdays.map((day) =>
      advanceToMinTime(mondayMs + countDaysBetween(1, day) * millisecondsInDay),
    ),
  );
}

// date-fns computes in the device's zone, or through several Intl calls for each TZDate operation.
function getStartInMonth({ weekOfMonth }, seriesStartMs, monthIndex) {
  const timeOfDayMs = seriesStartMs - getDayStart(seriesStartMs);
  const firstDayMs = getMonthStart(monthIndex) + timeOfDayMs;
  const lastDayMs = getMonthStart(monthIndex + 1) - millisecondsInDay + timeOfDayMs;
  if (!weekOfMonth) {
    const dayOffset = new Date(seriesStartMs).getUTCDate() - 1;
    return Math.min(firstDayMs + dayOffset * millisecondsInDay, lastDayMs);
  }
  const weekStartMs =
    weekOfMonth === LAST_WEEK
      ? lastDayMs - (daysInWeek - 1) * millisecondsInDay
      : firstDayMs + (weekOfMonth - 1) * daysInWeek * millisecondsInDay;
  const dayOffset = countDaysBetween(getWeekday(weekStartMs), getWeekday(seriesStartMs));
  return weekStartMs + dayOffset * millisecondsInDay;
}

function findStartByMonths(rule, monthCount, seriesStartMs, minMs) {
  const minMonthIndex = getMonthIndex(minMs);
  const monthIndex = minMonthIndex - ((minMonthIndex - getMonthIndex(seriesStartMs)) % monthCount);
  const startMs = getStartInMonth(rule, seriesStartMs, monthIndex);
  return startMs >= minMs ? startMs : getStartInMonth(rule, seriesStartMs, monthIndex + monthCount);
}

/**
 * Returns, in constant time, the first start of rule at or after both seriesStartMs and fromMs. A
 * month that lacks the day of seriesStartMs uses its last day.
 * @param {Rule} rule
 */
export function findNextStart(rule, seriesStartMs, fromMs = seriesStartMs) {
  const { dayCount, monthCount } = INTERVALS[rule.recurrence];
  const minMs = Math.max(seriesStartMs, fromMs);
  return dayCount
    ? findStartByDays(rule, dayCount, seriesStartMs, minMs)
    : findStartByMonths(rule, monthCount, seriesStartMs, minMs);
}
