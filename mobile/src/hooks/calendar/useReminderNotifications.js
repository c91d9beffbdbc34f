import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { describeOccurrence } from '../../utils/calendar/occurrenceText';
import { getReminderStatus } from '../../utils/calendar/reminderClosures';
import { findAnnouncementTime, listReminders } from '../../utils/calendar/reminders';
import { convertToInstant } from '../../utils/calendar/wallClock';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { useEvents } from './useEvents';
import { useGroupTimeZone } from './useGroupTimeZone';
import { useReminderClosures } from './useReminderClosures';
import { useWallClockMinute } from './useWallClockMinute';

const LOOKAHEAD_MS = 14 * millisecondsInDay;
const MAX_NOTIFICATION_COUNT = 32;

/**
 * Returns the announcements from the start of this hour on, for local notifications. The clock
 * changes the array once an hour.
 * @returns {{id: string, title: string, body: string, date: Date}[]}
 */
export function useReminderNotifications() {
  const { events } = useEvents();
  const locale = useLocale();
  const timeZone = useGroupTimeZone();
  const fromMs = Math.floor(useWallClockMinute() / millisecondsInHour) * millisecondsInHour;
  const { quietHours } = useDeviceSettings().settings;
  const [closures] = useReminderClosures();

  return useMemo(
    () =>
      listReminders(events, fromMs - 1, fromMs + LOOKAHEAD_MS)
        .map((reminder) => ({
          ...reminder,
          timeMs: findAnnouncementTime(reminder, fromMs, quietHours),
          status: getReminderStatus(closures, reminder.occurrence, fromMs),
        }))
        .filter(({ timeMs, status }) => timeMs !== null && status !== 'closed')
        .slice(0, MAX_NOTIFICATION_COUNT)
        .map(({ key, timeMs, status, occurrence }) => ({
          id: key,
          title: occurrence.title,
          body: [
            status === 'moved' && locale.translate('calendar.reminder.moved'),
            describeOccurrence(occurrence, timeMs, locale).dayAndTime,
          ]
            .filter(Boolean)
            .join(' · '),
          date: convertToInstant(timeMs, timeZone),
        })),
    [closures, events, fromMs, locale, quietHours, timeZone],
  );
}
