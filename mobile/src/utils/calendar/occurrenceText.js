import { convertToDisplayDate, getDayStart } from './wallClock';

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
  const time = allDay || startMs < todayMs ? null : formatTime(convertToDisplayDate(startMs));
  const dayAndTime = time ? translate('calendar.dayAndTime', { day, time }) : day;

  function buildHeadline() {
    if (startMs > nowMs) return `${translate('calendar.next')} · ${dayAndTime}`;
    if (allDay || getDayStart(endMs) > todayMs) return day;
    return translate('calendar.nowUntil', { time: formatTime(convertToDisplayDate(endMs)) });
  }

  return { day, time, dayAndTime, headline: buildHeadline() };
}
