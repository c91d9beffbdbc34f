import { useEffect } from 'react';
import { addClosure, getReminderStatus } from '../../utils/calendar/reminderClosures';
import { listDueReminders } from '../../utils/calendar/reminders';
import { useDeviceSettings } from '../settings/useDeviceSettings';
import { usePersistedState } from '../sync/usePersistedState';
import { useIsForeground } from '../ui/useIsForeground';
import { useEvents } from './useEvents';
import { useReminderClosures } from './useReminderClosures';
import { useWallClockMinute } from './useWallClockMinute';

/**
 * Offers the first due reminder that this device has not closed. None opens in the background, and
 * an open one stays mounted there, so that it is not spoken again.
 */
export function useDueReminder({ isActive }) {
  const { events } = useEvents();
  const nowMs = useWallClockMinute();
  const isForeground = useIsForeground();
  const { quietHours } = useDeviceSettings().settings;
  const [closures, setClosures] = useReminderClosures();
  const [queue, setQueue] = usePersistedState('reminderQueue', { keys: [], updatedAtMs: 0 });

  const getStatus = ({ occurrence }) => getReminderStatus(closures, occurrence, nowMs);
  const reminders = listDueReminders(events, nowMs, { quietHours, queue }).filter(
    (reminder) => getStatus(reminder) !== 'closed',
  );

  useEffect(() => {
    const keys = reminders.map(({ key }) => key);
    if (isForeground && keys.join() !== queue.keys.join()) setQueue({ keys, updatedAtMs: nowMs });
  });

  const [reminder] = reminders;
  if (!reminder || !(isForeground || isActive)) return null;

  const { key, occurrence } = reminder;
  const closeReminder = (isAcknowledged) =>
    setClosures((stored) => addClosure(stored, occurrence, { isAcknowledged, nowMs }));
  return {
    key,
    occurrence,
    nowMs,
    hasMoved: getStatus(reminder) === 'moved',
    onAcknowledge: () => closeReminder(true),
    onTimeout: () => closeReminder(false),
  };
}
