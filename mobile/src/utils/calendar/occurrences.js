// Expands events into occurrences. All times are wall-clock times: see wallClock.js.
import { millisecondsInDay } from 'date-fns/constants';
import { findRecurrenceIndex, getRecurrenceStart } from './recurrence';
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
  const occurrence = { key: `${event.id}:${date}`, event, date, startMs, endMs };
  for (const name of COPIED_FIELDS) occurrence[name] = details[name];
  return occurrence;
}

function* iterateStarts({ recurrence, lastDate }, firstStartMs, fromMs) {
  if (!recurrence) {
    if (firstStartMs >= fromMs) yield firstStartMs;
    return;
  }
  const seriesEndMs = lastDate ? parseWallClock(lastDate) + millisecondsInDay : Infinity;
  for (let index = findRecurrenceIndex(firstStartMs, recurrence, fromMs); ; index += 1) {
    const startMs = getRecurrenceStart(firstStartMs, recurrence, index);
    if (startMs >= seriesEndMs) return;
    yield startMs;
  }
}

/** Returns whether the series has an occurrence on date, whatever its exceptions are. */
export function isSeriesDate(event, date) {
  const [startMs] = iterateStarts(event, parseTimes(event).startMs, parseWallClock(date));
  return startMs !== undefined && formatWallClockDate(startMs) === date;
}

function listRegularOccurrences(event, { afterMs, beforeMs, maxCount }) {
  const firstTimes = parseTimes(event);
  const durationMs = firstTimes.endMs - firstTimes.startMs;
  const occurrences = [];
  for (const startMs of iterateStarts(event, firstTimes.startMs, afterMs - durationMs + 1)) {
    if (startMs >= beforeMs || occurrences.length === maxCount) break;
    const date = formatWallClockDate(startMs);
    if (event.exceptions?.some((exception) => exception.date === date)) continue;
    occurrences.push(buildOccurrence(event, date, event, { startMs, endMs: startMs + durationMs }));
  }
  return occurrences;
}

function listOverriddenOccurrences(event, { afterMs, beforeMs }) {
  return (event.exceptions ?? [])
    .filter(({ override }) => override)
    .map(({ date, override }) => buildOccurrence(event, date, override, parseTimes(override)))
    .filter(({ startMs, endMs }) => endMs > afterMs && startMs < beforeMs);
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
    occurrences.push(
      ...listRegularOccurrences(event, range),
      ...listOverriddenOccurrences(event, range),
    );
    // Narrowing the range keeps the remaining events from building occurrences that would be cut.
    if (occurrences.length >= 2 * maxCount) {
      occurrences = occurrences.sort(compareOccurrences).slice(0, maxCount);
      range.beforeMs = occurrences.at(-1).startMs + 1;
    }
  }
  return occurrences.sort(compareOccurrences).slice(0, maxCount);
}
