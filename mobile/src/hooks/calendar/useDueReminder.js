import { listDueReminders } from '../../utils/calendar/reminders';
import { usePersistedState } from '../sync/usePersistedState';
import { useEvents } from './useEvents';
import { useWallClockMinute } from './useWallClockMinute';

const MAX_CLOSED_KEY_COUNT = 200;

/** Returns the earliest due reminder that this device has not closed, or undefined. */
export function useDueReminder() {
  const { events } = useEvents();
  const nowMs = useWallClockMinute();
  const [closedKeys, setClosedKeys] = usePersistedState('closedReminderKeys', []);

  return {
    reminder: listDueReminders(events, nowMs).find(({ key }) => !closedKeys.includes(key)),
    nowMs,
    closeReminder: ({ key }) =>
      setClosedKeys((keys) => [...keys, key].slice(-MAX_CLOSED_KEY_COUNT)),
  };
}
