import { getLastDayStart } from './occurrences';
import { convertToDisplayDate, convertToDisplayTime, getDayStart } from './wallClock';

/**
 * Words an upcoming occurrence for Home and for reminders.
 * @param {import('./occurrences').Occurrence} occurrence
 * @param {number} nowMs The wall-clock time.
 * @param {object} locale The result of useLocale().
 * @returns {{day: string, time: string|null, dayAndTime: string, headline: string}} Such as
 *   "Today", "2:30 p.m.", "Today at 2:30 p.m." and "Next · Today at 2:30 p.m.".
 */
export function describeOccurrence({ startMs, endMs, allDay }, nowMs, locale) {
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
    if (allDay || getDayStart(endMs) > todayMs) return day;
    return translate('calendar.nowUntil', { time: formatTime(convertToDisplayTime(endMs)) });
  }

  return { day, time, dayAndTime, headline: buildHeadline() };
}

/** "All day", "2:30 to 4:00 p.m." or "Jan 12 to Jan 17" */
export function describeTimeSpan(occurrence, locale, { includesEndTime = true } = {}) {
  const { translate, formatDate, formatTime, formatTimeRange } = locale;
  const { startMs, endMs, allDay } = occurrence;
  const lastDayMs = getLastDayStart(occurrence);

  function describeBound(timeMs) {
    const day = formatDate(convertToDisplayDate(timeMs), 'short');
    const time = formatTime(convertToDisplayTime(timeMs));
    return allDay ? day : translate('calendar.dayAndTime', { day, time });
  }

  if (lastDayMs > startMs) {
    return translate('calendar.dateRange', {
      start: describeBound(startMs),
      end: describeBound(allDay ? lastDayMs : endMs),
    });
  }
  if (allDay) return translate('calendar.allDay');
  const start = convertToDisplayTime(startMs);
  const end = convertToDisplayTime(endMs, lastDayMs);
  return includesEndTime && endMs > startMs ? formatTimeRange(start, end) : formatTime(start);
}
