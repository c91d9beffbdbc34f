import { TZDate } from '@date-fns/tz';
import { isSameDay } from 'date-fns';

const TODAY_ROW_COUNT = 4;
const MIN_OTHER_ROW_COUNT = 2;

export function getItemTime({ occurredAt }, timeZone) {
  return new TZDate(occurredAt, timeZone);
}

/** Returns whether item is a call request or a missed call that the reader has yet to return. */
export function isAwaitingCall({ kind, isOpen }) {
  return isOpen && ['call_request', 'call'].includes(kind);
}

function isUrgent({ kind, recording }) {
  return kind === 'routine_missed' || Boolean(recording);
}

/**
 * Chooses the rows of the Today card. Every item that awaits a call and every missed routine is
 * shown. Next are the voice replies that the reader can play, which keep their rows once played.
 * A `settings_change` is not an action of the senior, so it is omitted.
 * @param {TZDate} now Items cached on an earlier day in its time zone are left out unless open.
 */
export function selectTodayRows({ openItems, items }, now) {
  const openIds = new Set(openItems.map(({ id }) => id));
  const closedItems = items.filter(
    (item) =>
      item.kind !== 'settings_change' &&
      !openIds.has(item.id) &&
      isSameDay(now, getItemTime(item, now.timeZone)),
  );
  const callItems = openItems.filter(isAwaitingCall);
  const otherItems = [...openItems.filter((item) => !isAwaitingCall(item)), ...closedItems].sort(
    (first, second) =>
      (second.kind === 'routine_missed') - (first.kind === 'routine_missed') ||
      Boolean(second.recording) - Boolean(first.recording) ||
      Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );
  const urgentCount = otherItems.filter(isUrgent).length;
  const otherRowCount = Math.max(
    MIN_OTHER_ROW_COUNT,
    TODAY_ROW_COUNT - callItems.length,
    Math.min(urgentCount, TODAY_ROW_COUNT),
    otherItems.filter(({ kind }) => kind === 'routine_missed').length,
  );
  return {
    callItems,
    otherItems: otherItems.slice(0, otherRowCount),
    hiddenCount: Math.max(0, otherItems.length - otherRowCount),
  };
}

/** Returns `{item, isFirstOfDay, isLastOfDay}` for each of items, which are sorted by time. */
export function markDayBoundaries(items, timeZone) {
  const dates = items.map((item) => getItemTime(item, timeZone).toDateString());
  return items.map((item, index) => ({
    item,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
