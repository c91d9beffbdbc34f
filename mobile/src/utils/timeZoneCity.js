/** Returns the city in an IANA time zone name: "New York" for America/New_York. */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
