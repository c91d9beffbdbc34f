// When reminders are due. All times are wall-clock times: see wallClock.js.
import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { listOccurrences } from './occurrences';

/** @typedef {{key: string, dueMs: number, occurrence: import('./occurrences').Occurrence}} Reminder */

export const ALL_DAY_REMINDER_TIME_MS = 9 * millisecondsInHour;
const MAX_DELAY_MS = 3 * millisecondsInHour;
// Leaves time to show the reminder of an event that ends as soon as it starts.
const MIN_EVENT_DURATION_MS = 15 * millisecondsInMinute;

/** An all-day event has no start time, so its reminder counts in whole days. */
export function normalizeReminderMin(reminderMin, allDay) {
  return allDay && reminderMin ? reminderMin - (reminderMin % minutesInDay) : reminderMin;
}

export function hasReminder(details) {
  return Number.isInteger(details?.reminderMin);
}

function buildReminder(occurrence) {
  const { startMs, allDay, reminderMin } = occurrence;
  const referenceMs = allDay ? startMs + ALL_DAY_REMINDER_TIME_MS : startMs;
  const dueMs = referenceMs - normalizeReminderMin(reminderMin, allDay) * millisecondsInMinute;
  // The key includes dueMs, so an occurrence that is moved after its reminder gets another one.
  return { key: `${occurrence.key}:${dueMs}`, dueMs, occurrence };
}

function listEventReminders(event, fromMs, toMs) {
  const leadTimesMin = [event, ...(event.exceptions ?? []).map(({ override }) => override)]
    .filter(hasReminder)
    .map(({ reminderMin }) => reminderMin);
  if (leadTimesMin.length === 0) return [];
  const beforeMs = toMs + Math.max(...leadTimesMin) * millisecondsInMinute + 1;
  return listOccurrences([event], { afterMs: fromMs - 1, beforeMs })
    .filter(hasReminder)
    .map(buildReminder)
    .filter(({ dueMs }) => fromMs <= dueMs && dueMs <= toMs);
}

/** @returns {Reminder[]} The reminders due from fromMs to toMs inclusive, earliest first. */
export function listReminders(events, fromMs, toMs) {
  return events
    .flatMap((event) => listEventReminders(event, fromMs, toMs))
    .sort((first, second) => first.dueMs - second.dueMs);
}

/** Returns the reminders that fell due within MAX_DELAY_MS and whose event is not over. */
export function listDueReminders(events, nowMs) {
  return listReminders(events, nowMs - MAX_DELAY_MS, nowMs).filter(
    ({ occurrence: { startMs, endMs } }) =>
      nowMs < Math.max(endMs, startMs + MIN_EVENT_DURATION_MS),
  );
}
