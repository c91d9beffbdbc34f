import { millisecondsInDay } from 'date-fns/constants';
import { getLastDayStart, listOccurrences } from './occurrences';
import { countDays, getDayStart } from './wallClock';

export const AGENDA_PAGE_SIZE = 40;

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
  return Array.from({ length: dayCount }, (_value, index) => {
    const dayMs = firstDayMs + index * stepMs;
    return { type: 'occurrence', key: `${occurrence.key}:${dayMs}`, dayMs, occurrence };
  });
}

function insertDayHeadings(rows) {
  return rows.flatMap((row, index) => {
    const { dayMs } = row;
    const isFirstOfDay = dayMs !== rows[index - 1]?.dayMs;
    return isFirstOfDay ? [{ type: 'day', key: String(dayMs), dayMs }, row] : [row];
  });
}

/**
 * Returns list items from the day of nowMs on: a heading for each day, followed by a row for each
 * of occurrences that covers it. An occurrence can last years, so there are at most maxRowCount rows.
 */
export function buildUpcomingItems(occurrences, nowMs, maxRowCount) {
  const rows = occurrences.flatMap((occurrence) => {
    const firstDayMs = getDayStart(Math.max(occurrence.startMs, nowMs));
    const dayCount = Math.min(countDays(firstDayMs, getLastDayStart(occurrence)), maxRowCount);
    return buildRows(occurrence, { firstDayMs, dayCount, stepMs: millisecondsInDay });
  });
  rows.sort((first, second) => first.dayMs - second.dayMs);
  return insertDayHeadings(rows.slice(0, maxRowCount));
}

/** Like buildUpcomingItems, for the result of listPastOccurrences: the latest day is first. */
export function buildPastItems(occurrences, maxRowCount) {
  const rows = occurrences.flatMap((occurrence) => {
    const lastDayMs = getLastDayStart(occurrence);
    const dayCount = Math.min(countDays(getDayStart(occurrence.startMs), lastDayMs), maxRowCount);
    return buildRows(occurrence, { firstDayMs: lastDayMs, dayCount, stepMs: -millisecondsInDay });
  });
  rows.sort((first, second) => second.dayMs - first.dayMs);
  return insertDayHeadings(rows.slice(0, maxRowCount));
}

/** Returns the row limit of the page after items. It stops growing at the end of the list. */
export function computeNextRowLimit(items) {
  return items.filter(({ occurrence }) => occurrence).length + AGENDA_PAGE_SIZE;
}
