const LOCAL_HOUR = 11;

/** The demo family's zone. */
export const TORONTO_TIME_ZONE = 'America/Toronto';

/** Returns the fixed-offset zone whose current hour is LOCAL_HOUR. */
export function findMorningTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
