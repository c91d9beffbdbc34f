import { millisecondsInDay } from 'date-fns/constants';
import { getLastDayStart, listOccurrences } from './occurrences';
import { countDays, getDayStart } from './wallClock';

/** @typedef {{dayMs: number, occurrences: import('./occurrences').Occurrence[]}} AgendaDay */

export const AGENDA_PAGE_SIZE = 40;

/** Returns whether occurrence is all-day and yearly, such as a birthday. */
export function isAnniversary({ allDay, event }) {
  return allDay && event.recurrence === 'yearly';
}

/** Returns the last maxCount occurrences to have ended by nowMs, latest end first. */
export function listPastOccurrences(events, nowMs, maxCount) {
  const [firstOccurrence] = listOccurrences(events, { afterMs: -Infinity, maxCount: 1 });
  if (!firstOccurrence) return [];
  for (let rangeMs = millisecondsInDay; ; rangeMs *= 2) {
    const afterMs = nowMs - rangeMs;
    const occurrences = listOccurrences(events, { afterMs, beforeMs: nowMs + 1 }).filter(
      ({ endMs }) => endMs <= nowMs,
    );
    if (occurrences.length >= maxCount || afterMs < firstOccurrence.startMs) {
      return occurrences
        .sort((first, second) => first.endMs - second.endMs)
        .slice(-maxCount)
        .reverse();
    }
  }
}

/** Returns one row for each of dayCount days from firstDayMs, which are stepMs apart. */
function buildRows(occurrence, { firstDayMs, dayCount, stepMs }) {
  return Array.from({ length: dayCount }, (_value, index) => ({
    dayMs: firstDayMs + index * stepMs,
    occurrence,
  }));
}

function groupRowsByDay(rows) {
  const days = [];
  for (const { dayMs, occurrence } of rows) {
    if (days.at(-1)?.dayMs !== dayMs) days.push({ dayMs, occurrences: [] });
    days.at(-1).occurrences.push(occurrence);
  }
  return days;
}

/**
 * Returns the day fromDayMs, and each later day that an occurrence covers. An occurrence can last
 * years and a series has no end, so the days hold at most maxRowCount rows in all.
 * @returns {AgendaDay[]}
 */
export function listDaysFrom(events, fromDayMs, maxRowCount) {
  const occurrences = listOccurrences(events, { afterMs: fromDayMs, maxCount: maxRowCount });
  const rows = occurrences.flatMap((occurrence) => {
    const firstDayMs = getDayStart(Math.max(occurrence.startMs, fromDayMs));
    const dayCount = Math.min(countDays(firstDayMs, getLastDayStart(occurrence)), maxRowCount);
    return buildRows(occurrence, { firstDayMs, dayCount, stepMs: millisecondsInDay });
  });
  rows.sort((first, second) => first.dayMs - second.dayMs);
  const days = groupRowsByDay(rows.slice(0, maxRowCount));
  return days[0]?.dayMs === fromDayMs ? days : [{ dayMs: fromDayMs, occurrences: [] }, ...days];
}

/**
 * Like listDaysFrom, for the occurrences that have ended by nowMs. The latest day is first.
 * @returns {AgendaDay[]}
 */
export function listPastDays(events, nowMs, maxRowCount) {
  const rows = listPastOccurrences(events, nowMs, maxRowCount).flatMap((occurrence) => {
    const lastDayMs = getLastDayStart(occurrence);
    const dayCount = Math.min(countDays(getDayStart(occurrence.startMs), lastDayMs), maxRowCount);
    return buildRows(occurrence, { firstDayMs: lastDayMs, dayCount, stepMs: -millisecondsInDay });
  });
  rows.sort((first, second) => second.dayMs - first.dayMs);
  return groupRowsByDay(rows.slice(0, maxRowCount));
}

/** Returns the row limit of the page after days. It stops growing at the end of the list. */
export function computeNextRowLimit(days) {
  return days.flatMap(({ occurrences }) => occurrences).length + AGENDA_PAGE_SIZE;
}
