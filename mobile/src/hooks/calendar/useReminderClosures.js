import { useEffect, useMemo } from 'react';
import { convertClosedKeys, isOccurrenceAcknowledged } from '../../utils/calendar/reminderClosures';
import { usePersistedState } from '../sync/usePersistedState';
import { useEvents } from './useEvents';

/** Returns `[closures, setClosures]`: the reminders that this device has closed. */
export function useReminderClosures() {
  const { events } = useEvents();
  const [storedClosures, setClosures] = usePersistedState('reminderClosures', {});
  const [closedKeys, setClosedKeys] = usePersistedState('closedReminderKeys', []);
  // Converting the keys of storage version 1 needs the events, which a slice's migration lacks.
  const canConvert = closedKeys.length > 0 && events.length > 0;
  const closures = useMemo(
    () =>
      canConvert ? { ...convertClosedKeys(closedKeys, events), ...storedClosures } : storedClosures,
    [canConvert, closedKeys, events, storedClosures],
  );

  useEffect(() => {
    if (!canConvert) return;
    setClosures(closures);
    setClosedKeys([]);
  }, [canConvert, closures, setClosures, setClosedKeys]);

  return [closures, setClosures];
}

/** Returns whether the senior answered "Okay", on this device, to the reminder of occurrence. */
export function useIsAcknowledged(occurrence) {
  const [closures] = useReminderClosures();
  return isOccurrenceAcknowledged(closures, occurrence);
}
