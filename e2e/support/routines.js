import { createApiClient } from './server.js';

/** Returns `HH:MM` in timeZone, offsetMin from now. */
export function formatTimeOfDay(timeZone, offsetMin) {
  const date = new Date(Date.now() + offsetMin * 60_000);
  return date.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

/** Creates a daily routine as account and returns its id. */
export async function createRoutine({ api }, fields) {
  const routineId = crypto.randomUUID();
  const defaults = { title: 'Morning pills', days: [0, 1, 2, 3, 4, 5, 6] };
  await api.put(`/routines/${routineId}`, {
    ...defaults,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
  return routineId;
}

/** Backdates the routine by a day, and makes the server report what it has missed since. */
export function reportMisses(routineId) {
  return createApiClient().post(`/dev/routines/${routineId}/misses`);
}
