import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { joinSentences } from '../text';
import { getLastDayStart, listOccurrences } from './occurrences';
import { describeTimeSpan } from './occurrenceText';
import { convertToDisplayDate, getDayStart } from './wallClock';

/**
 * Returns `{dayMs, occurrences}` for today, and for each of the next six days that has an
 * occurrence. One that has ended is left out, and one of several days is on each of them.
 */
export function listWeekDays(events, nowMs) {
  const todayMs = getDayStart(nowMs);
  const beforeMs = todayMs + daysInWeek * millisecondsInDay;
  const weekOccurrences = listOccurrences(events, { afterMs: nowMs, beforeMs });
  return Array.from({ length: daysInWeek }, (_value, index) => {
    const dayMs = todayMs + index * millisecondsInDay;
    const occurrences = weekOccurrences.filter(
      (item) => getDayStart(item.startMs) <= dayMs && dayMs <= getLastDayStart(item),
    );
    return { dayMs, occurrences };
  }).filter(({ dayMs, occurrences }) => dayMs === todayMs || occurrences.length > 0);
}

export function describeWeekTime(occurrence, dayMs, locale) {
  return describeTimeSpan(occurrence, dayMs, locale, { includesEndTime: false });
}

/** Returns the sentences that read a day of listWeekDays aloud. */
export function buildSpokenDay({ dayMs, occurrences }, nowMs, locale) {
  const heading = locale.formatDayHeading(convertToDisplayDate(dayMs), convertToDisplayDate(nowMs));
  const sentences = occurrences.flatMap((occurrence) => [
    `${describeWeekTime(occurrence, dayMs, locale)}, ${occurrence.title}`,
    occurrence.note?.trim(),
  ]);
  const body = occurrences.length > 0 ? sentences : [locale.translate('home.week.emptyToday')];
  return joinSentences([heading, ...body]);
}
