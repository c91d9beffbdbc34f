// Converts between an event and the values of its form.
import { millisecondsInHour } from 'date-fns/constants';
import { pickChangedKeys } from '../objectKeys';
import { normalizeReminderMin } from './reminders';
import { applySeriesEdit } from './seriesEdits';
import { formatWallClock, formatWallClockDate, parseWallClock, replaceTime } from './wallClock';

/**
 * While allDay is true, the times of day in startMs and endMs are kept but unused.
 * @typedef {{allDay: boolean, startMs: number, endMs: number}} Timing
 */

/** Returns the details of a new event, which lasts an hour from the next full hour. */
export function buildDefaultDetails(nowMs) {
  const startMs = (Math.floor(nowMs / millisecondsInHour) + 1) * millisecondsInHour;
  return {
    title: '',
    start: formatWallClock(startMs),
    end: formatWallClock(startMs + millisecondsInHour),
  };
}

function buildTiming({ start, end, allDay = false }) {
  const startMs = parseWallClock(start);
  const endMs = parseWallClock(end);
  return allDay
    ? { allDay, startMs: replaceTime(startMs, '10:00'), endMs: replaceTime(endMs, '11:00') }
    : { allDay, startMs, endMs };
}

export function buildFormValues(details) {
  return {
    title: details.title,
    note: details.note ?? '',
    timing: buildTiming(details),
    reminderMin: details.reminderMin ?? null,
    recurrence: details.recurrence ?? null,
    lastDate: details.lastDate ?? null,
    // The dates whose exception the user has undone.
    restoredDates: [],
  };
}

/** Returns timing with a new start and the same duration. */
export function moveStart(timing, startMs) {
  return { ...timing, startMs, endMs: startMs + Math.max(0, timing.endMs - timing.startMs) };
}

function formatTiming({ allDay, startMs, endMs }) {
  return {
    allDay,
    start: formatWallClock(allDay ? replaceTime(startMs, '00:00') : startMs),
    end: formatWallClock(allDay ? replaceTime(endMs, '23:59') : endMs),
  };
}

export function isTimingValid(timing) {
  const { start, end } = formatTiming(timing);
  return end >= start;
}

export function isLastDateValid({ recurrence, lastDate, timing }) {
  return !recurrence || !lastDate || lastDate >= formatWallClockDate(timing.startMs);
}

/** Returns the fields that an event shares with the override of one occurrence. */
export function buildDetails({ title, note, timing, reminderMin }) {
  return {
    title: title.trim(),
    note: note.trim() || null,
    reminderMin: normalizeReminderMin(reminderMin, timing.allDay),
    ...formatTiming(timing),
  };
}

function buildSeriesFields(values) {
  const { recurrence, lastDate } = values;
  return { ...buildDetails(values), recurrence, lastDate: recurrence ? lastDate : null };
}

/** Returns the row to save. storedEvent is undefined for a new event. */
export function buildEvent(storedEvent, values) {
  // The form normalizes some stored values, which must not count as this user's edit.
  const initialFields = storedEvent ? buildSeriesFields(buildFormValues(storedEvent)) : {};
  const isKept = ({ date }) => !values.restoredDates.includes(date);
  return applySeriesEdit(storedEvent, {
    ...pickChangedKeys(buildSeriesFields(values), initialFields),
    exceptions: (storedEvent?.exceptions ?? []).filter(isKept),
  });
}
