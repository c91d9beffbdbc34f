// Converts between a routine and the values of its form.
import { ALL_DAY_REMINDER_TIME_MS } from '../calendar/reminders';
import { formatWallClockTime } from '../calendar/wallClock';
import { DAYS_FROM_MONDAY } from '../schedules/scheduleText';

const DEFAULT_TIME_OF_DAY = '08:00';

/** Without routine, the values are the defaults. */
export function buildRoutineValues(routine) {
  return {
    title: routine?.title ?? '',
    note: routine?.note ?? '',
    timeOfDay: routine?.timeOfDay ?? DEFAULT_TIME_OF_DAY,
    days: routine?.days ?? DAYS_FROM_MONDAY,
    enabled: routine?.enabled ?? true,
    alertsWhenMissed: routine?.alertsWhenMissed ?? true,
  };
}

/** Returns the fields as the server stores them. */
export function buildRoutineFields({ title, note, days, ...otherValues }) {
  return { ...otherValues, title: title.trim(), note: note.trim() || null, days: [...days].sort() };
}

/** Returns the fields of the routine that replaces the daily event in an event form. */
export function convertEventValues({ title, note, timing }) {
  const timeOfDay = formatWallClockTime(timing.allDay ? ALL_DAY_REMINDER_TIME_MS : timing.startMs);
  return buildRoutineFields(buildRoutineValues({ title, note, timeOfDay }));
}
