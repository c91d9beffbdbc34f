import { millisecondsInDay } from 'date-fns/constants';
import { CalendarType, EntityTypes, EventStatus, getCalendars, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';
import { convertToWallClock, getDayStart } from '../../utils/calendar/wallClock';
import { getDeviceTimeZone } from '../localization';

/**
 * Android's all-day event runs from midnight UTC to the midnight after its last day. That of iOS
 * runs from local midnight to the last second of its last day.
 */
function parseAllDayRange(start, end, timeZone) {
  const getDayMs = (instant) => getDayStart(convertToWallClock(instant, timeZone));
  const lastDayMs = getDayMs(Math.max(start, end - 1));
  return { startMs: getDayMs(start), endMs: lastDayMs + millisecondsInDay };
}

/** Android reports no weekdays or days of the month, so no platform's are passed on. */
function parseRule({ frequency, interval, endDate, occurrence }) {
  return {
    frequency,
    interval: interval ?? 1,
    untilMs: endDate ? Date.parse(endDate) : null,
    hasCount: Boolean(occurrence),
  };
}

function parseInstance(event, calendar, allDayTimeZone) {
  const { id, allDay, recurrenceRule, isDetached, originalStartDate } = event;
  const [start, end] = [new Date(event.startDate), new Date(event.endDate)];
  return {
    // Android gives a changed occurrence its own id and no rule; iOS only marks it.
    sourceId: isDetached ? `${id}:${originalStartDate}` : id,
    title: event.title ?? '',
    calendarTitle: calendar?.title ?? null,
    isBirthday: calendar?.type === CalendarType.BIRTHDAYS,
    allDay,
    ...(allDay
      ? parseAllDayRange(start, end, allDayTimeZone)
      : { startMs: Number(start), endMs: Number(end) }),
    rule: recurrenceRule && !isDetached ? parseRule(recurrenceRule) : null,
  };
}

export const phoneCalendar = {
  /**
   * Resolves with each occurrence between two Dates, which iOS limits to four years apart. Rejects
   * without the `calendar` permission.
   * @returns {Promise<import('../../utils/calendar/import/phoneEntries').Instance[]>}
   */
  async listInstances(from, to) {
    // Without an entity type, iOS also requires the permission for reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
    const events = await listEvents(calendars, from, to);
    const allDayTimeZone = Platform.OS === 'android' ? 'UTC' : getDeviceTimeZone();
    return events
      .filter(({ status }) => status !== EventStatus.CANCELED)
      .map((event) => parseInstance(event, calendarsById.get(event.calendarId), allDayTimeZone));
  },
};
