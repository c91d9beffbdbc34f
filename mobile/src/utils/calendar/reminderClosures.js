// Which reminders this device has closed. All times are wall-clock times: see wallClock.js.
import { millisecondsInWeek } from 'date-fns/constants';
import { computeLeadMs } from './reminders';
import { getOccurrenceDetails, hasOwnStart } from './seriesEdits';

/**
 * An occurrence as it was when its reminder closed.
 * @typedef {object} Closure
 * @property {number} startMs
 * @property {boolean} hadOwnStart See hasOwnStart.
 * @property {boolean} isAcknowledged False after a timeout.
 * @typedef {Object<string, Closure>} Closures By the key of the occurrence.
 */

const RETENTION_MS = millisecondsInWeek;

/** The key of a single event changes with its date, so its closure is also stored under its id. */
function listClosureKeys({ key, event }) {
  return event.recurrence ? [key] : [event.id, key];
}

function buildEntries(occurrence, isAcknowledged) {
  const { event, date, startMs } = occurrence;
  const closure = { startMs, hadOwnStart: hasOwnStart(event, date), isAcknowledged };
  return listClosureKeys(occurrence).map((key) => [key, closure]);
}

function findClosure(closures, occurrence) {
  return listClosureKeys(occurrence)
    .map((key) => closures[key])
    .find(Boolean);
}

/** A series-wide time change does not count, because the senior may have acted on the reminder. */
function hasMoved({ event, date, startMs }, closure) {
  return startMs !== closure.startMs && (closure.hadOwnStart || hasOwnStart(event, date));
}

export function addClosure(closures, occurrence, { isAcknowledged, nowMs }) {
  const keptEntries = Object.entries(closures).filter(
    ([, { startMs }]) => startMs > nowMs - RETENTION_MS,
  );
  return Object.fromEntries([...keptEntries, ...buildEntries(occurrence, isAcknowledged)]);
}

/**
 * Returns `open` for an occurrence whose reminder never closed, `moved` when it has since moved on
 * its own to a later time or to one that is still ahead, and otherwise `closed`.
 */
export function getReminderStatus(closures, occurrence, nowMs) {
  const closure = findClosure(closures, occurrence);
  if (!closure) return 'open';
  const isAhead = occurrence.startMs > Math.min(closure.startMs, nowMs);
  return isAhead && hasMoved(occurrence, closure) ? 'moved' : 'closed';
}

export function isOccurrenceAcknowledged(closures, occurrence) {
  const closure = findClosure(closures, occurrence);
  return Boolean(closure?.isAcknowledged) && !hasMoved(occurrence, closure);
}

/**
 * Converts the `eventId:date:dueMs` keys of storage version 1, which do not tell Okay from a timeout.
 * @returns {Closures}
 */
export function convertClosedKeys(closedKeys, events) {
  const entries = closedKeys.flatMap((closedKey) => {
    const [eventId, date, dueMs] = closedKey.split(':');
    const event = events.find(({ id }) => id === eventId);
    if (!event) return [];
    const startMs = Number(dueMs) + computeLeadMs(getOccurrenceDetails(event, date));
    return buildEntries({ key: `${eventId}:${date}`, event, date, startMs }, false);
  });
  return Object.fromEntries(entries);
}
