import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { listReminders } from '../../utils/calendar/reminders';
import { convertToInstant } from '../../utils/calendar/wallClock';
import { useEvents } from './useEvents';
import { useGroupTimeZone } from './useGroupTimeZone';
import { useWallClockMinute } from './useWallClockMinute';

const LOOKAHEAD_MS = 14 * millisecondsInDay;
const MAX_NOTIFICATION_COUNT = 32;

/**
 * Returns the reminders from the start of this hour on, for local notifications. The array changes
 * once an hour, and with the events, the language and the time zone.
 * @returns {{id: string, title: string, body: string, date: Date}[]}
 */
export function useReminderNotifications() {
  const { events } = useEvents();
  const locale = useLocale();
  const timeZone = useGroupTimeZone();
  const fromMs = Math.floor(useWallClockMinute() / millisecondsInHour) * millisecondsInHour;

  return useMemo(
    () =>
      listReminders(events, fromMs, fromMs + LOOKAHEAD_MS)
        .slice(0, MAX_NOTIFICATION_COUNT)
        .map(({ key, dueMs, occurrence }) => ({
          id: key,
          title: occurrence.title,
          body: describeOccurrence(occurrence, dueMs, locale).dayAndTime,
          date: convertToInstant(dueMs, timeZone),
        })),
    [events, fromMs, locale, timeZone],
  );
}
