import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import {
  convertToInstant,
  convertToWallClock,
  formatWallClockDate,
  getDayStart,
  parseWallClock,
} from '../calendar/wallClock';
import { PROMPT_TIMEOUT_MS } from '../prompts/promptTimeout';

/**
 * One schedule on one day. key holds the wall-clock time, so a clock change cannot repeat it.
 * @typedef {{key: string, schedule: object, dueAtMs: number, weekday: number}} Firing
 */

const MAX_LATENESS_MS = 5 * millisecondsInMinute;

function listDayFirings(schedules, dayStartMs, timeZone) {
  const weekday = new Date(dayStartMs).getUTCDay();
  return schedules
    .filter(({ enabled, days }) => enabled && days.includes(weekday))
    .map((schedule) => {
      const wallClock = `${formatWallClockDate(dayStartMs)}T${schedule.timeOfDay}`;
      const dueAtMs = convertToInstant(parseWallClock(wallClock), timeZone).getTime();
      return { key: `${schedule.id} ${wallClock}`, schedule, dueAtMs, weekday };
    });
}

/** Lists whole days from the day before startMs, so that an overlap across midnight is seen. */
function listCandidateFirings({ schedules, timeZone, startMs, endMs }) {
  const firstDayMs = getDayStart(convertToWallClock(startMs, timeZone)) - millisecondsInDay;
  const lastDayMs = getDayStart(convertToWallClock(endMs, timeZone));
  const firings = [];
  for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += millisecondsInDay) {
    firings.push(...listDayFirings(schedules, dayMs, timeZone));
  }
  return firings.sort(
    (first, second) => first.dueAtMs - second.dueAtMs || (first.key < second.key ? -1 : 1),
  );
}

/** Lists those in [startMs, endMs], each with `skippedFor`: the earlier firing that overlaps it. */
function listAllFirings(query) {
  let lastFiring = null;
  return listCandidateFirings(query)
    .map((firing) => {
      const isSkipped = lastFiring && firing.dueAtMs - lastFiring.dueAtMs <= PROMPT_TIMEOUT_MS;
      if (!isSkipped) lastFiring = firing;
      return { ...firing, skippedFor: isSkipped ? lastFiring : null };
    })
    .filter(({ dueAtMs }) => dueAtMs >= query.startMs && dueAtMs <= query.endMs);
}

/**
 * @param {{schedules: object[], timeZone: string, startMs: number, endMs: number}} query
 * @returns {Firing[]} In order. Of two that overlap, only the earlier, or the one with the lower id.
 */
export function listFirings(query) {
  return listAllFirings(query).filter(({ skippedFor }) => !skippedFor);
}

/** @returns {Firing[]} Those that are at most MAX_LATENESS_MS old and not in handledKeys. */
export function listDueFirings({ schedules, timeZone, nowMs, handledKeys }) {
  return listFirings({
    schedules,
    timeZone,
    startMs: nowMs - MAX_LATENESS_MS,
    endMs: nowMs,
  }).filter(({ key }) => !handledKeys.includes(key));
}

/**
 * Finds one of schedules that fires instead of schedule, or else one that it fires instead of.
 * @returns {{other: object, isSkipped: boolean, days: number[]}|null} days are those of schedule.
 */
export function findOverlap(schedule, schedules) {
  const skippedFirings = listAllFirings({
    schedules: [schedule, ...schedules.filter(({ id }) => id !== schedule.id)],
    timeZone: 'UTC',
    startMs: 0,
    endMs: millisecondsInWeek - 1,
  }).filter(({ skippedFor }) => skippedFor);
  const overlaps = [
    ...skippedFirings.map((firing) => [firing, firing.skippedFor, true]),
    ...skippedFirings.map((firing) => [firing.skippedFor, firing, false]),
  ]
    .filter(([firing]) => firing.schedule === schedule)
    .map(([{ weekday }, { schedule: other }, isSkipped]) => ({ weekday, other, isSkipped }));
  if (overlaps.length === 0) return null;

  const [{ other, isSkipped }] = overlaps;
  const days = overlaps.filter((overlap) => overlap.other === other).map(({ weekday }) => weekday);
  return { other, isSkipped, days };
}
