// Converts between an event and the values of its form.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { pickChangedKeys, pickKeys } from '../objectKeys';
import { allowsWeekdays, findNextStart, listWeeksOfMonth, TIMING_FIELDS } from './recurrence';
import { normalizeReminderMin } from './reminders';
import { applySeriesEdit } from './seriesEdits';
import {
  formatWallClock,
  formatWallClockDate,
  getDayStart,
  parseWallClock,
  replaceTime,
} from './wallClock';

/**
 * While allDay is true, the times of day in startMs and endMs are kept but unused.
 * @typedef {{allDay: boolean, startMs: number, endMs: number}} Timing
 */

// The value of reminderMin until the user chooses one, because the default depends on allDay.
const DEFAULT_REMINDER = 'default';
export const DEFAULT_REMINDER_MIN = 30;
const DEFAULT_REPEAT_COUNT = 4;
// A shorter event that spans midnight keeps only its first date when it becomes all-day.
const MIN_TWO_DAY_DURATION_MS = 12 * millisecondsInHour;

/** Returns the values of a new event of an hour: on date, or else from the next full hour. */
export function buildDefaultValues(nowMs, date) {
  const startMs = date
    ? parseWallClock(`${date}T10:00`)
    : (Math.floor(nowMs / millisecondsInHour) + 1) * millisecondsInHour;
  return buildFormValues({
    title: '',
    start: formatWallClock(startMs),
    end: formatWallClock(startMs + millisecondsInHour),
    reminderMin: DEFAULT_REMINDER,
  });
}

/** Returns the values of a copy of event, which moves to the coming days if event is over. */
export function buildDuplicateValues(event, nowMs) {
  const values = buildFormValues(event);
  if (event.recurrence)
    return hasUpcomingDate(values, nowMs) ? values : { ...values, lastDate: null };
  const startMs = findNextStart({ recurrence: 'daily' }, values.timing.startMs, nowMs);
  return { ...values, timing: moveStart(values.timing, startMs) };
}

function buildTiming({ start, end, allDay = false }) {
  const startMs = parseWallClock(start);
  const endMs = parseWallClock(end);
  return allDay
    ? { allDay, startMs: replaceTime(startMs, '10:00'), endMs: replaceTime(endMs, '11:00') }
    : { allDay, startMs, endMs };
}

export function buildFormValues(details) {
  const timing = buildTiming(details);
  return {
    title: details.title,
    note: details.note ?? '',
    // The API accepts a start on a day that the rule skips.
    timing: details.recurrence ? moveStart(timing, findNextStart(details, timing.startMs)) : timing,
    reminderMin: details.reminderMin ?? null,
    recurrence: details.recurrence ?? null,
    weekdays: details.weekdays?.length > 1 ? details.weekdays : null,
    weekOfMonth: details.weekOfMonth ?? null,
    lastDate: details.lastDate ?? null,
    // The dates whose exception the user has undone.
    restoredDates: [],
  };
}

/** Returns timing with a new start and the same duration. */
export function moveStart(timing, startMs) {
  return { ...timing, startMs, endMs: startMs + Math.max(0, timing.endMs - timing.startMs) };
}

export function changeAllDay(timing, allDay) {
  const { startMs, endMs } = timing;
  const isOneDay = allDay && endMs - startMs < MIN_TWO_DAY_DURATION_MS;
  return {
    allDay,
    startMs,
    endMs: isOneDay ? Math.min(endMs, replaceTime(startMs, '23:59')) : endMs,
  };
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

/** Returns the rule's fields as the server stores them. weekOfMonth follows the date of the start. */
export function buildRule({ recurrence, weekdays, weekOfMonth, timing }) {
  const weeks = listWeeksOfMonth(timing.startMs);
  const week = weeks.includes(weekOfMonth) ? weekOfMonth : weeks[0];
  return {
    recurrence,
    weekdays: allowsWeekdays(recurrence) && weekdays?.length ? [...weekdays].sort() : null,
    weekOfMonth: recurrence === 'monthly' && weekOfMonth ? week : null,
  };
}

/** Returns the start of the first occurrence, or of the first one from fromMs on. */
export function findFirstStart(values, fromMs) {
  const { startMs } = values.timing;
  return values.recurrence ? findNextStart(buildRule(values), startMs, fromMs) : startMs;
}

export function computeDefaultLastDate(values, nowMs) {
  let startMs = findFirstStart(values, nowMs);
  for (let index = 0; index < DEFAULT_REPEAT_COUNT; index += 1) {
    startMs = findFirstStart(values, startMs + millisecondsInDay);
  }
  return formatWallClockDate(startMs);
}

function isWithinLastDate({ lastDate }, startMs) {
  return !lastDate || lastDate >= formatWallClockDate(startMs);
}

export function isLastDateValid(values) {
  return !values.recurrence || isWithinLastDate(values, findFirstStart(values));
}

/** Returns whether a series has a date from that of nowMs on. */
export function hasUpcomingDate(values, nowMs) {
  return isWithinLastDate(values, findFirstStart(values, getDayStart(nowMs)));
}

export function resolveReminderMin({ reminderMin, timing: { allDay } }) {
  if (reminderMin === DEFAULT_REMINDER) return allDay ? null : DEFAULT_REMINDER_MIN;
  return normalizeReminderMin(reminderMin, allDay);
}

/** Returns the fields that an event shares with the override of one occurrence. */
export function buildDetails(values) {
  return {
    title: values.title.trim(),
    note: values.note.trim() || null,
    reminderMin: resolveReminderMin(values),
    ...formatTiming(values.timing),
  };
}

function buildSeriesFields(values) {
  const { recurrence, lastDate, timing } = values;
  return {
    ...buildDetails({
      ...values,
      timing: recurrence ? moveStart(timing, findFirstStart(values)) : timing,
    }),
    ...buildRule(values),
    lastDate: recurrence ? lastDate : null,
  };
}

/** Returns the row to save. storedEvent is undefined for a new event. */
export function buildEvent(storedEvent, values) {
  const fields = buildSeriesFields(values);
  // The form normalizes some stored values, which must not count as this user's edit.
  const initialFields = storedEvent ? buildSeriesFields(buildFormValues(storedEvent)) : {};
  const changes = pickChangedKeys(fields, initialFields);
  const hasNewTiming = TIMING_FIELDS.some((name) => name in changes);
  const isKept = ({ date }) => !values.restoredDates.includes(date);
  return applySeriesEdit(storedEvent, {
    ...changes,
    ...(hasNewTiming && pickKeys(fields, TIMING_FIELDS)),
    exceptions: (storedEvent?.exceptions ?? []).filter(isKept),
  });
}
