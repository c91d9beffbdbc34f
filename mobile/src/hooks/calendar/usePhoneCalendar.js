import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { buildCopy, createCopyFinder, getCopyStatus } from '../../utils/calendar/import/copies';
import { buildPhoneEntries, getPhoneCalendarRange } from '../../utils/calendar/import/phoneEntries';
import { convertToWallClock } from '../../utils/calendar/wallClock';
import { useFieldLimits } from '../forms/useFieldLimits';
import { usePersistedState } from '../sync/usePersistedState';
import { useEvents } from './useEvents';
import { useGroupTimeZone } from './useGroupTimeZone';

/** The phone's calendar is private, so it is neither persisted nor kept after the screen closes. */
function useInstanceQuery() {
  const { phoneCalendar } = useServices();
  const query = useQuery({
    queryKey: ['phoneCalendar'],
    queryFn: async () => {
      const readAtMs = Date.now();
      try {
        const instances = await phoneCalendar.listInstances(...getPhoneCalendarRange(readAtMs));
        return { instances, readAtMs };
      } catch (cause) {
        const error = new Error('phoneCalendar.listInstances failed', { cause });
        throw Object.assign(error, { code: 'phone_calendar_unavailable' });
      }
    },
    networkMode: 'always',
    retry: false,
    structuralSharing: false,
    refetchOnMount: 'always',
    gcTime: 0,
    meta: { isEphemeral: true },
  });

  // The member can leave to correct an event in the phone's calendar.
  const { refetch } = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return query;
}

/**
 * Returns the phone's upcoming entries, each with its `status` (see getCopyStatus), and
 * copyEntries(entries). It needs the `calendar` permission.
 */
export function usePhoneCalendar() {
  const { generateUuid } = useServices();
  const timeZone = useGroupTimeZone();
  const maxTitleLength = useFieldLimits('EventWrite').title.maxLength;
  const { events, saveEvent, ...eventQuery } = useEvents();
  const { data, error, refetch } = useInstanceQuery();
  const [eventIds, setEventIds] = usePersistedState('copiedEventIds', {});
  const nowMs = data && convertToWallClock(data.readAtMs, timeZone);
  const phoneEntries = useMemo(
    () => data && buildPhoneEntries(data.instances, { nowMs, timeZone, maxTitleLength }),
    [data, nowMs, timeZone, maxTitleLength],
  );
  // Without the group's events, an earlier copy would not be found.
  const isReady = Boolean(phoneEntries) && !eventQuery.isLoading && !eventQuery.error;
  const entries = useMemo(() => {
    if (!isReady) return [];
    const findCopy = createCopyFinder(events, eventIds);
    return phoneEntries.map((entry) => {
      const copy = findCopy(entry);
      return { ...entry, copy, status: getCopyStatus(entry, copy, nowMs) };
    });
  }, [isReady, phoneEntries, events, eventIds, nowMs]);

  async function copyEntries(selectedEntries) {
    for (const { sourceId, fields, copy } of selectedEntries) {
      const id = copy?.id ?? generateUuid();
      setEventIds((storedIds) => ({ ...storedIds, [sourceId]: id }));
      await saveEvent({ ...buildCopy(fields, copy), id }, copy);
    }
  }

  return {
    entries,
    nowMs,
    query: {
      isLoading: !isReady,
      error: error ?? eventQuery.error,
      refetch: error ? refetch : eventQuery.refetch,
    },
    copyEntries,
  };
}
