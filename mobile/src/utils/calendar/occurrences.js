// Expands events into occurrences. All times are wall-clock times: see wallClock.js.
import { millisecondsInDay } from 'date-fns/constants';
import { findNextStart } from './recurrence';
import { formatWallClockDate, getDayStart, parseWallClock } from './wallClock';

/**
 * The fields that an event shares with the override of one occurrence. An override inherits each
 * group as a whole, so that its end cannot precede its start.
 */
export const DETAIL_GROUPS = [['title'], ['note'], ['reminderMin'], ['start', 'end', 'allDay']];

const COPIED_FIELDS = DETAIL_GROUPS.flat().filter((name) => name !== 'start' && name !== 'end');

/**
 * @typedef {object} Occurrence It also has the COPIED_FIELDS of its event or override.
 * @property {string} key Unique among all occurrences.
 * @property {import('../../api/calendar/events').Event} event
 * @property {string} date The `YYYY-MM-DD` that the series gives it, also after it was moved.
 * @property {boolean} isChanged Whether an exception overrides it.
 * @property {number} startMs
 * @property {number} endMs For an all-day occurrence, the midnight after its last day.
 */

/** Returns the startMs and endMs of an event or of an exception's override. */
function parseTimes({ start, end, allDay }) {
  const startMs = parseWallClock(start);
  const endMs = parseWallClock(end);
  return allDay
    ? { startMs: getDayStart(startMs), endMs: getDayStart(endMs) + millisecondsInDay }
    : { startMs, endMs };
}

/** Returns the start of the last day that occurrence covers. Midnight ends the day before it. */
export function getLastDayStart({ startMs, endMs }) {
  return getDayStart(Math.max(startMs, endMs - 1));
}

function buildOccurrence(event, date, details, { startMs, endMs }) {
  const isChanged = details !== event;
  const occurrence = { key: `${event.id}:${date}`, event, date, isChanged, startMs, endMs };
  for (const name of COPIED_FIELDS) occurrence[name] = details[name];
  return occurrence;
}

// Rows are immutable, so each is parsed once and not on every minute's tick.
const parsedEvents = new WeakMap();

function parseEvent(event) {
  if (!parsedEvents.has(event)) {
    const { startMs, endMs } = parseTimes(event);
    const exceptions = event.exceptions ?? [];
    parsedEvents.set(event, {
      seriesStartMs: startMs,
      seriesEndMs: event.lastDate ? parseWallClock(event.lastDate) + millisecondsInDay : Infinity,
      durationMs: endMs - startMs,
      exceptionDates: new Set(exceptions.map(({ date }) => date)),
      changedOccurrences: exceptions
        .filter(({ override }) => override)
        .map(({ date, override }) => buildOccurrence(event, date, override, parseTimes(override))),
    });
  }
  return parsedEvents.get(event);
}

/** Returns the first start at or after fromMs, whatever the exceptions are, or Infinity. */
export function findEventStart(event, fromMs) {
  const { seriesStartMs, seriesEndMs } = parseEvent(event);
  if (!event.recurrence) return seriesStartMs >= fromMs ? seriesStartMs : Infinity;
  const startMs = findNextStart(event, seriesStartMs, fromMs);
  return startMs < seriesEndMs ? startMs : Infinity;
}

/** Returns whether the series has an occurrence on date, whatever its exceptions are. */
export function isSeriesDate(event, date) {
  const dayMs = parseWallClock(date);
  return getDayStart(findEventStart(event, dayMs)) === dayMs;
}

function listEventOccurrences(event, { afterMs, beforeMs, maxCount }) {
  const { durationMs, exceptionDates, changedOccurrences } = parseEvent(event);
  const occurrences = [];
  let startMs = findEventStart(event, afterMs - durationMs + 1);
  while (startMs < beforeMs && occurrences.length < maxCount) {
    const date = formatWallClockDate(startMs);
    if (!exceptionDates.has(date)) {
      const times = { startMs, endMs: startMs + durationMs };
      occurrences.push(buildOccurrence(event, date, event, times));
    }
    startMs = findEventStart(event, startMs + 1);
  }
  for (const occurrence of changedOccurrences) {
    if (occurrence.endMs > afterMs && occurrence.startMs < beforeMs) occurrences.push(occurrence);
  }
  return occurrences;
}

function compareOccurrences(first, second) {
  return (
    first.startMs - second.startMs ||
    first.endMs - second.endMs ||
    (first.key < second.key ? -1 : 1)
  );
}

/**
 * Returns, by start time, the first maxCount occurrences that end after afterMs and start before
 * beforeMs. A series can be endless, so at least one of beforeMs and maxCount is required.
 * @returns {Occurrence[]}
 */
export function listOccurrences(events, { afterMs, beforeMs = Infinity, maxCount = Infinity }) {
  const range = { afterMs, beforeMs, maxCount };
  let occurrences = [];
  for (const event of events) {
    occurrences.push(...listEventOccurrences(event, range));
    // Narrowing the range keeps the remaining events from building occurrences that would be cut.
    if (occurrences.length >= 2 * maxCount) {
      occurrences = occurrences.sort(compareOccurrences).slice(0, maxCount);
      range.beforeMs = occurrences.at(-1).startMs + 1;
    }
  }
  return occurrences.sort(compareOccurrences).slice(0, maxCount);
}
