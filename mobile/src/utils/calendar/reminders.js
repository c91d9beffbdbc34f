// When reminders are due. All times are wall-clock times: see wallClock.js.
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import { DEFAULT_QUIET_HOURS, isWithinQuietHours } from '../care/quietHours';
import { listOccurrences } from './occurrences';
import { convertToDisplayTime, replaceTime } from './wallClock';

/**
 * @typedef {object} Reminder
 * @property {string} key Changes with the start of its occurrence.
 * @property {number} dueMs
 * @property {import('./occurrences').Occurrence} occurrence
 */

export const ALL_DAY_REMINDER_TIME_MS = 9 * millisecondsInHour;
const MAX_DELAY_MS = 3 * millisecondsInHour;
// Leaves time to show the reminder of an event that ends as soon as it starts.
const MIN_EVENT_DURATION_MS = 15 * millisecondsInMinute;
// A late reminder waits for the morning only while it still precedes its event by this much.
const MIN_DEFERRED_LEAD_MS = millisecondsInHour;

/** An all-day event has no start time, so its reminder counts in whole days. */
export function normalizeReminderMin(reminderMin, allDay) {
  return allDay && reminderMin ? reminderMin - (reminderMin % minutesInDay) : reminderMin;
}

export function hasReminder(details) {
  return Number.isInteger(details?.reminderMin);
}

/** Returns the time from the reminder of an occurrence to its start. */
export function computeLeadMs({ allDay, reminderMin }) {
  const leadMs = normalizeReminderMin(reminderMin ?? 0, allDay) * millisecondsInMinute;
  return allDay ? leadMs - ALL_DAY_REMINDER_TIME_MS : leadMs;
}

/** @returns {Reminder} */
function buildReminder(occurrence) {
  const { key, startMs } = occurrence;
  return { key: `${key}:${startMs}`, dueMs: startMs - computeLeadMs(occurrence), occurrence };
}

function getExpiryMs({ allDay, startMs, endMs }) {
  if (allDay) return startMs + millisecondsInDay;
  return Math.min(Math.max(endMs, startMs + MIN_EVENT_DURATION_MS), startMs + MAX_DELAY_MS);
}

/** Returns the first time from nowMs on that is outside quietHours. */
function findQuietHoursEnd(quietHours, nowMs) {
  if (!isWithinQuietHours(quietHours, convertToDisplayTime(nowMs))) return nowMs;
  const endMs = replaceTime(nowMs, quietHours.end);
  return endMs > nowMs ? endMs : endMs + millisecondsInDay;
}

/**
 * Returns when a reminder that has not been shown by nowMs is announced, or null if its event is
 * over by then. One that is late is deferred to the end of quietHours, or of DEFAULT_QUIET_HOURS.
 */
export function findAnnouncementTime({ dueMs, occurrence }, nowMs, quietHours) {
  if (dueMs >= nowMs) return dueMs;
  const latestMs = occurrence.allDay ? Infinity : occurrence.startMs - MIN_DEFERRED_LEAD_MS;
  const quietHoursEndMs = findQuietHoursEnd(quietHours ?? DEFAULT_QUIET_HOURS, nowMs);
  const timeMs = Math.max(nowMs, Math.min(quietHoursEndMs, latestMs));
  return timeMs < getExpiryMs(occurrence) ? timeMs : null;
}

/** Returns the `{dueMs, timeMs, occurrence}` of the next announcement for event, or undefined. */
export function findNextAnnouncement(event, nowMs, quietHours) {
  // Only the occurrences in progress can have expired, and only changed ones can lack a reminder.
  const range = { afterMs: nowMs - MIN_EVENT_DURATION_MS };
  const startedCount = listOccurrences([event], { ...range, beforeMs: nowMs }).length;
  const maxCount = startedCount + (event.exceptions?.length ?? 0) + 1;
  return listOccurrences([event], { ...range, maxCount })
    .filter(hasReminder)
    .map(buildReminder)
    .map((reminder) => ({ ...reminder, timeMs: findAnnouncementTime(reminder, nowMs, quietHours) }))
    .find(({ timeMs }) => timeMs !== null);
}

function listEventReminders(event, afterMs, toMs) {
  const leadTimesMs = [event, ...(event.exceptions ?? []).map(({ override }) => override)]
    .filter(hasReminder)
    .map(computeLeadMs);
  if (leadTimesMs.length === 0) return [];
  return listOccurrences([event], { afterMs, beforeMs: toMs + Math.max(...leadTimesMs) + 1 })
    .filter(hasReminder)
    .map(buildReminder)
    .filter(({ dueMs }) => dueMs <= toMs);
}

/** @returns {Reminder[]} Those due by toMs, earliest first, of occurrences that end after afterMs. */
export function listReminders(events, afterMs, toMs) {
  return events
    .flatMap((event) => listEventReminders(event, afterMs, toMs))
    .sort((first, second) => first.dueMs - second.dueMs);
}

/**
 * Returns the reminders to announce at nowMs, in order. queue is `{keys, updatedAtMs}`, of the last
 * result that differed. Its reminders stay first, and do not expire while the queue advances.
 * @returns {Reminder[]}
 */
export function listDueReminders(events, nowMs, { quietHours, queue } = {}) {
  const queuedKeys = queue && nowMs - queue.updatedAtMs <= MAX_DELAY_MS ? queue.keys : [];
  const reminders = listReminders(events, nowMs - millisecondsInDay, nowMs);
  const isNew = (reminder) =>
    !queuedKeys.includes(reminder.key) &&
    findAnnouncementTime(reminder, nowMs, quietHours) === nowMs;
  return [
    ...queuedKeys.flatMap((queuedKey) => reminders.filter(({ key }) => key === queuedKey)),
    ...reminders.filter(isNew),
  ];
}
