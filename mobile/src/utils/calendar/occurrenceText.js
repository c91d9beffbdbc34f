import { daysInWeek, minutesInDay, secondsInMinute } from 'date-fns/constants';
import { describeDays } from '../schedules/scheduleText';
import { capitalizeFirstLetter } from '../text';
import { getLastDayStart } from './occurrences';
import { LAST_WEEK } from './recurrence';
import { ALL_DAY_REMINDER_TIME_MS } from './reminders';
import {
  convertToDisplayDate,
  convertToDisplayTime,
  countDays,
  getDayStart,
  getWeekday,
  parseWallClock,
} from './wallClock';

/** Returns whether the date of timeMs is in another year, and too far ahead for a weekday. */
function needsYear(timeMs, nowMs) {
  const isSameYear = new Date(timeMs).getUTCFullYear() === new Date(nowMs).getUTCFullYear();
  return !isSameYear && countDays(nowMs, timeMs) > daysInWeek;
}

/** "Today", "Tomorrow", "Friday", "Jan 29" or "March 3, 2028". */
function describeDay(timeMs, nowMs, { formatDate, formatRelativeDay }) {
  const date = convertToDisplayDate(timeMs);
  return needsYear(timeMs, nowMs)
    ? formatDate(date, 'long')
    : formatRelativeDay(date, convertToDisplayDate(nowMs));
}

/** "Until tomorrow", "Until Friday" or "Until January 29", for a lastDayMs after today. */
function describeLastDay(lastDayMs, nowMs, { translate, formatDate }) {
  const dayOffset = countDays(nowMs, lastDayMs) - 1;
  const date = convertToDisplayDate(lastDayMs);
  if (dayOffset === 1) return translate('calendar.until.tomorrow');
  const dateStyle = needsYear(lastDayMs, nowMs) ? 'long' : 'monthDay';
  return dayOffset < daysInWeek
    ? translate('calendar.until.weekday', { weekday: formatDate(date, 'weekday') })
    : translate('calendar.until.date', { date: formatDate(date, dateStyle) });
}

function describeEndTime(endMs, { translate, formatTime }) {
  return translate('calendar.until.time', { time: formatTime(convertToDisplayTime(endMs)) });
}

/**
 * Words an upcoming occurrence for Home and for reminders.
 * @param {import('./occurrences').Occurrence} occurrence
 * @param {number} nowMs The wall-clock time.
 * @param {object} locale The result of useLocale().
 * @returns {object} day ("Today"), time ("2:30 p.m." or null), dayAndTime ("Today at 2:30 p.m."),
 *   headline ("Next · Today at 2:30 p.m.") and acknowledgedHeadline ("Acknowledged · 2:30 p.m.").
 */
export function describeOccurrence(occurrence, nowMs, locale) {
  const { startMs, endMs, allDay } = occurrence;
  const { translate, formatTime } = locale;
  const todayMs = getDayStart(nowMs);
  const day = describeDay(Math.max(startMs, nowMs), nowMs, locale);
  const time = allDay || startMs < todayMs ? null : formatTime(convertToDisplayTime(startMs));
  const dayAndTime = time ? translate('calendar.dayAndTime', { day, time }) : day;

  function buildHeadline() {
    if (startMs > nowMs) return `${translate('calendar.next')} · ${dayAndTime}`;
    const lastDayMs = getLastDayStart(occurrence);
    if (lastDayMs > todayMs) return `${day} · ${describeLastDay(lastDayMs, nowMs, locale)}`;
    return allDay ? day : `${translate('calendar.now')} · ${describeEndTime(endMs, locale)}`;
  }

  const shortTime = time && getDayStart(startMs) === todayMs ? time : dayAndTime;
  const acknowledgedHeadline = `${translate('calendar.reminder.acknowledged')} · ${shortTime}`;
  return { day, time, dayAndTime, headline: buildHeadline(), acknowledgedHeadline };
}

/** The shortest words for a later event: "Today 6:00 p.m.", "Mon 10:00 a.m." or "Jan 29, 9:30 a.m.". */
export function describeStart(occurrence, nowMs, locale) {
  const { day, time } = describeOccurrence(occurrence, nowMs, locale);
  const dayOffset = countDays(nowMs, occurrence.startMs) - 1;
  if (!time) return day;
  if (dayOffset === 0) return `${day} ${time}`;
  if (dayOffset >= daysInWeek) return `${day}, ${time}`;
  const weekday = locale.formatWeekday(getWeekday(occurrence.startMs), 'abbreviated');
  return `${capitalizeFirstLetter(weekday)} ${time}`;
}

/** "Today", "Until Friday" or "Until 9:00 a.m.", for an occurrence that isOngoing. */
export function describeOngoing(occurrence, nowMs, locale) {
  const lastDayMs = getLastDayStart(occurrence);
  if (lastDayMs > getDayStart(nowMs)) return describeLastDay(lastDayMs, nowMs, locale);
  return occurrence.allDay
    ? locale.translate('common.time.today')
    : describeEndTime(occurrence.endMs, locale);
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

/** "today at 9:30 a.m." or "on Friday, January 15 at 9:30 a.m.", within a sentence. */
export function describeMoment(timeMs, nowMs, { translate, formatDate, formatTime }) {
  const key = ['today', 'tomorrow'][countDays(nowMs, timeMs) - 1] ?? 'onDate';
  const date = convertToDisplayDate(timeMs);
  const isThisYear = date.getFullYear() === convertToDisplayDate(nowMs).getFullYear();
  return translate(`calendar.moments.${key}`, {
    date: formatDate(date, isThisYear ? 'weekdayMonthDay' : 'full'),
    time: formatTime(convertToDisplayTime(timeMs)),
  });
}

/** "Every week", "Mon, Wed, Fri" or "The second Tuesday of the month"; with isShort, "Second Tuesday". */
export function describeRule(
  { start, recurrence, weekdays, weekOfMonth },
  locale,
  isShort = false,
) {
  const { translate, formatDate } = locale;
  if (weekOfMonth) {
    const text = translate(`calendar.weekOfMonth.${isShort ? 'short' : 'long'}`, {
      week: translate(`calendar.weeks.${weekOfMonth === LAST_WEEK ? 'last' : weekOfMonth}`),
      weekday: formatDate(convertToDisplayDate(parseWallClock(start)), 'weekday'),
    });
    return capitalizeFirstLetter(text);
  }
  const frequency = translate(`calendar.recurrences.${recurrence ?? 'none'}`);
  if (!weekdays) return frequency;
  const days = describeDays(weekdays, locale);
  return recurrence === 'weekly' && weekdays.length > 1 ? days : `${frequency} · ${days}`;
}
