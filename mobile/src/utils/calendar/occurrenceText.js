import { daysInWeek, minutesInDay, secondsInMinute } from 'date-fns/constants';
import { getLastDayStart } from './occurrences';
import { ALL_DAY_REMINDER_TIME_MS } from './reminders';
import { convertToDisplayDate, convertToDisplayTime, countDays, getDayStart } from './wallClock';

/** "Until tomorrow", "Until Friday" or "Until January 29", for a lastDayMs after today. */
function describeLastDay(lastDayMs, nowMs, { translate, formatDate }) {
  const dayOffset = countDays(nowMs, lastDayMs) - 1;
  const date = convertToDisplayDate(lastDayMs);
  if (dayOffset === 1) return translate('calendar.until.tomorrow');
  return dayOffset < daysInWeek
    ? translate('calendar.until.weekday', { weekday: formatDate(date, 'weekday') })
    : translate('calendar.until.date', { date: formatDate(date, 'monthDay') });
}

function describeEndTime(endMs, { translate, formatTime }) {
  return translate('calendar.until.time', { time: formatTime(convertToDisplayTime(endMs)) });
}

/**
 * Words an upcoming occurrence for Home and for reminders.
 * @param {import('./occurrences').Occurrence} occurrence
 * @param {number} nowMs The wall-clock time.
 * @param {object} locale The result of useLocale().
 * @returns {{day: string, time: string|null, dayAndTime: string, headline: string}} Such as
 *   "Today", "2:30 p.m.", "Today at 2:30 p.m." and "Next · Today at 2:30 p.m.".
 */
export function describeOccurrence(occurrence, nowMs, locale) {
  const { startMs, endMs, allDay } = occurrence;
  const { translate, formatRelativeDay, formatTime } = locale;
  const todayMs = getDayStart(nowMs);
  const day = formatRelativeDay(
    convertToDisplayDate(Math.max(startMs, nowMs)),
    convertToDisplayDate(nowMs),
  );
  const time = allDay || startMs < todayMs ? null : formatTime(convertToDisplayTime(startMs));
  const dayAndTime = time ? translate('calendar.dayAndTime', { day, time }) : day;

  function buildHeadline() {
    if (startMs > nowMs) return `${translate('calendar.next')} · ${dayAndTime}`;
    const lastDayMs = getLastDayStart(occurrence);
    if (lastDayMs > todayMs) return `${day} · ${describeLastDay(lastDayMs, nowMs, locale)}`;
    return allDay ? day : `${translate('calendar.now')} · ${describeEndTime(endMs, locale)}`;
  }

  return { day, time, dayAndTime, headline: buildHeadline() };
}

/**
 * Words the part of occurrence that falls on dayMs: "All day", "2:30 to 4:00 p.m.", or on the first
 * and last of several days, "From 2:30 p.m." and "Until 9:00 a.m.".
 */
export function describeTimeSpan(occurrence, dayMs, locale, { includesEndTime = true } = {}) {
  const { translate, formatTime, formatTimeRange } = locale;
  const { startMs, endMs, allDay } = occurrence;
  const startsOnDay = getDayStart(startMs) === dayMs;
  const endsOnDay = getLastDayStart(occurrence) === dayMs;
  if (allDay || (!startsOnDay && !endsOnDay)) return translate('calendar.allDay');
  if (!startsOnDay) return describeEndTime(endMs, locale);

  const start = convertToDisplayTime(startMs);
  if (!endsOnDay) return translate('calendar.fromTime', { time: formatTime(start) });
  const end = convertToDisplayTime(endMs, dayMs);
  return includesEndTime && endMs > startMs ? formatTimeRange(start, end) : formatTime(start);
}

/** "Day 2 of 6", or null for an occurrence of one day. */
export function describeDayPosition(occurrence, dayMs, { translate }) {
  const total = countDays(occurrence.startMs, getLastDayStart(occurrence));
  const number = countDays(occurrence.startMs, dayMs);
  return total > 1 ? translate('calendar.dayPosition', { number, total }) : null;
}

export function describeReminder(reminderMin, allDay, { translate, formatDuration, formatTime }) {
  if (reminderMin === null) return translate('calendar.reminder.none');
  const count = reminderMin / minutesInDay;
  if (allDay) {
    const time = formatTime(convertToDisplayTime(ALL_DAY_REMINDER_TIME_MS));
    return translate('calendar.reminder.daysBeforeAt', { count, time });
  }
  if (Number.isInteger(count)) return translate('calendar.reminder.daysBefore', { count });
  const duration = formatDuration(reminderMin * secondsInMinute);
  return translate('calendar.reminder.durationBefore', { duration });
}
