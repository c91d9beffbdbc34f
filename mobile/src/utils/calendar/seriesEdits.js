import { pickKeys } from '../objectKeys';
import { DETAIL_GROUPS, isSeriesDate } from './occurrences';
import { formatWallClock, getDayStart, parseWallClock } from './wallClock';

/** Returns the details that the series gives its occurrence on date. */
function getSeriesDetails(event, date) {
  const shiftMs = parseWallClock(date) - getDayStart(parseWallClock(event.start));
  return {
    ...pickKeys(event, DETAIL_GROUPS.flat()),
    start: formatWallClock(parseWallClock(event.start) + shiftMs),
    end: formatWallClock(parseWallClock(event.end) + shiftMs),
  };
}

/** Returns the details of the occurrence on date, with its override applied. */
export function getOccurrenceDetails(event, date) {
  const exception = event.exceptions?.find((candidate) => candidate.date === date);
  return exception?.override ?? getSeriesDetails(event, date);
}

/** Returns whether the occurrence on date has a start that no edit of a series changes. */
export function hasOwnStart(event, date) {
  if (!event.recurrence) return true;
  return getOccurrenceDetails(event, date).start !== getSeriesDetails(event, date).start;
}

export function sortExceptions(exceptions) {
  return [...exceptions].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Adds or replaces the exception of one date. Beyond maxCount, the earliest dates are dropped. */
export function addException(event, exception, maxCount) {
  const otherExceptions = (event.exceptions ?? []).filter(({ date }) => date !== exception.date);
  const exceptions = sortExceptions([...otherExceptions, exception]).slice(-maxCount);
  return { ...event, exceptions };
}

function inheritDetails({ date, override }, previousEvent, editedEvent) {
  const previousDetails = getSeriesDetails(previousEvent, date);
  const inheritedKeys = DETAIL_GROUPS.filter((keys) =>
    keys.every((key) => override[key] === previousDetails[key]),
  ).flat();
  return { ...override, ...pickKeys(getSeriesDetails(editedEvent, date), inheritedKeys) };
}

/**
 * Returns event with changes applied. An exception stays while its date is in the series, and an
 * override follows the series in the details that it did not change.
 */
export function applySeriesEdit(event, changes) {
  const editedEvent = { exceptions: [], ...event, ...changes };
  const exceptions = editedEvent.exceptions
    .filter(({ date }) => editedEvent.recurrence && isSeriesDate(editedEvent, date))
    .map((exception) => ({
      date: exception.date,
      override: exception.override && inheritDetails(exception, event, editedEvent),
    }));
  return { ...editedEvent, exceptions };
}
