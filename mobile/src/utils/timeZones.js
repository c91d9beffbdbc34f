import { tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns';

// Hermes on iOS accepts only NSTimeZone.knownTimeZoneNames, which can lack either name of a pair.
const TIME_ZONE_ALIASES = [
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Toronto', 'America/Montreal'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
];

function isSupportedTimeZone(timeZone) {
  return !Number.isNaN(tzOffset(timeZone, new Date()));
}

/**
 * Returns timeZone if Intl accepts it, else its alias, else the device's zone. With a name that
 * Intl rejects, every date is invalid and formatting one throws.
 */
export function resolveTimeZone(timeZone) {
  if (isSupportedTimeZone(timeZone)) return timeZone;
  const aliases = TIME_ZONE_ALIASES.find((names) => names.includes(timeZone)) ?? [];
  return aliases.find(isSupportedTimeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns whether two zones have the same UTC offset now and in the opposite season. */
export function hasSameOffsets(firstTimeZone, secondTimeZone) {
  const now = new Date();
  return [now, addMonths(now, 6)].every(
    (date) => tzOffset(firstTimeZone, date) === tzOffset(secondTimeZone, date),
  );
}

/** Returns the city in an IANA time zone name: "New York" for America/New_York. */
export function getTimeZoneCity(timeZone) {
  // A fixed-offset zone has no city, and its name has the opposite sign: Etc/GMT+5 is GMT-5.
  const [, sign, hourCount] = timeZone.match(/^Etc\/GMT([+-])([1-9]\d?)$/) ?? [];
  if (sign) return `GMT${sign === '+' ? '−' : '+'}${hourCount}`;
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
