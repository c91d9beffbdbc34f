import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// A signed URL lasts at least 23 hours.
export const DEFAULT_MAX_AGE_MS = 20 * millisecondsInHour;

const MAX_AGES_MS = {
  // The longest list needs no valid URL, because every device downloads its covers.
  stories: 7 * millisecondsInDay,
  // It has no counter. The server has a new reading every 15 minutes.
  weather: 20 * millisecondsInMinute,
};

/** Returns for how long a resource whose revision is unchanged is not refetched. */
export function getMaxAgeMs(resourceName, user) {
  // lastSeenAt, and with it isOnline, changes without a new revision.
  if (resourceName === 'seniorDevice' && user.role === 'family') return 0;
  return MAX_AGES_MS[resourceName] ?? DEFAULT_MAX_AGE_MS;
}

/** The server drops an invite or an upload link from its list at expiresAt. */
function hasExpiredRow({ queryKey, state: { data } }, serverTimeMs) {
  // That list keeps some expired rows, and useNotes compares expiresAt itself.
  if (queryKey[0] === 'notes') return false;
  return Array.isArray(data) && data.some((row) => Date.parse(row?.expiresAt) <= serverTimeMs);
}

/** Whether query needs a refetch whatever its resource's revision and age. */
export function isQueryOutdated(query, serverTimeMs) {
  const { meta, state } = query;
  if (state.fetchStatus !== 'idle') return false;
  return (
    state.isInvalidated ||
    state.status === 'error' ||
    // Such a query reads the device, or is a lookup that no counter covers.
    Boolean(meta?.isEphemeral && !meta.hasRevision) ||
    hasExpiredRow(query, serverTimeMs)
  );
}
