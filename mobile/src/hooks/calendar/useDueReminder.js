import { listDueReminders } from '../../utils/calendar/reminders';
import { usePersistedState } from '../sync/usePersistedState';
import { useIsForeground } from '../ui/useIsForeground';
import { useEvents } from './useEvents';
import { useWallClockMinute } from './useWallClockMinute';

const MAX_CLOSED_KEY_COUNT = 200;

/** Offers the earliest due reminder that this device has not closed, in the foreground. */
export function useDueReminder() {
  const { events } = useEvents();
  const nowMs = useWallClockMinute();
  const isForeground = useIsForeground();
  const [closedKeys, setClosedKeys] = usePersistedState('closedReminderKeys', []);

  const reminder = listDueReminders(events, nowMs).find(({ key }) => !closedKeys.includes(key));
  if (!reminder || !isForeground) return null;

  const { key, occurrence } = reminder;
  const onClose = () => setClosedKeys((keys) => [...keys, key].slice(-MAX_CLOSED_KEY_COUNT));
  return { key, occurrence, nowMs, onClose };
}
