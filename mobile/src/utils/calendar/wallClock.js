// A wall-clock time is what a clock in the group's time zone reads. It is held as the timestamp
// that this reading would have in UTC, so every day has 24 hours and the device's zone is unused.
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute, monthsInYear } from 'date-fns/constants';

function getOffsetMs(instant, timeZone) {
  return tzOffset(timeZone, new Date(instant)) * millisecondsInMinute;
}

/** Returns the wall-clock time in timeZone at instant, which is a Date or a timestamp. */
export function convertToWallClock(instant, timeZone) {
  return Number(instant) + getOffsetMs(instant, timeZone);
}

/**
 * Returns the Date at which timeZone reads wallClockMs. A time that a clock change repeats is its
 * first instant, and one that it skips is later by the length of the gap.
 */
export function convertToInstant(wallClockMs, timeZone) {
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    (distanceMs) => wallClockMs - getOffsetMs(wallClockMs + distanceMs, timeZone),
  );
  const match = candidates.find((instant) => convertToWallClock(instant, timeZone) === wallClockMs);
  return new Date(match ?? candidates[0]);
}

/** Returns the date of wallClockMs as a local Date at noon, for the locale's date formatters. */
export function convertToDisplayDate(wallClockMs) {
  const date = new Date(wallClockMs);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

/**
 * Returns the time since dayStartMs as a local Date, for the locale's time formatters. Its date is
 * one on which no zone changes its clocks, so that every time exists.
 */
export function convertToDisplayTime(wallClockMs, dayStartMs = getDayStart(wallClockMs)) {
  return new Date(2001, 0, 15, 0, 0, 0, wallClockMs - dayStartMs);
}

/** Returns timeOfDay, which is `HH:MM`, as a local Date for the locale's time formatters. */
export function parseDisplayTime(timeOfDay) {
  return convertToDisplayTime(replaceTime(0, timeOfDay));
}

/** Parses `YYYY-MM-DD`, or `YYYY-MM-DDTHH:MM` with optional seconds. */
export function parseWallClock(text) {
  return Date.parse(text.includes('T') ? `${text}Z` : text);
}

/** `YYYY-MM-DDTHH:MM:SS`, as in the API. */
export function formatWallClock(wallClockMs) {
  return new Date(wallClockMs).toISOString().slice(0, 19);
}

/** `YYYY-MM-DD` */
export function formatWallClockDate(wallClockMs) {
  return formatWallClock(wallClockMs).slice(0, 10);
}

/** `HH:MM` */
export function formatWallClockTime(wallClockMs) {
  return formatWallClock(wallClockMs).slice(11, 16);
}

export function getDayStart(wallClockMs) {
  return Math.floor(wallClockMs / millisecondsInDay) * millisecondsInDay;
}

/** 0 is Sunday. */
export function getWeekday(wallClockMs) {
  return new Date(wallClockMs).getUTCDay();
}

/** Returns the number of months since January of year 0. */
export function getMonthIndex(wallClockMs) {
  const date = new Date(wallClockMs);
  return date.getUTCFullYear() * monthsInYear + date.getUTCMonth();
}

export function getMonthStart(monthIndex) {
  return Date.UTC(Math.floor(monthIndex / monthsInYear), monthIndex % monthsInYear);
}

/** Returns the number of dates from that of firstMs to that of lastMs, inclusive. */
export function countDays(firstMs, lastMs) {
  return (getDayStart(lastMs) - getDayStart(firstMs)) / millisecondsInDay + 1;
}

/** Returns the same time of day on date, which is `YYYY-MM-DD`. */
export function replaceDate(wallClockMs, date) {
  return parseWallClock(`${date}T${formatWallClockTime(wallClockMs)}`);
}

/** Returns timeOfDay, which is `HH:MM`, on the same date. */
export function replaceTime(wallClockMs, timeOfDay) {
  return parseWallClock(`${formatWallClockDate(wallClockMs)}T${timeOfDay}`);
}
