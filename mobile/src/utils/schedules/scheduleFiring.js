import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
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
 * @typedef {{key: string, schedule: object, dueAtMs: number}} Firing
 */

const MAX_LATENESS_MS = 5 * millisecondsInMinute;

function listDayFirings(schedules, dayStartMs, timeZone) {
  const weekday = new Date(dayStartMs).getUTCDay();
  return schedules
    .filter(({ enabled, days }) => enabled && days.includes(weekday))
    .map((schedule) => {
      const wallClock = `${formatWallClockDate(dayStartMs)}T${schedule.timeOfDay}`;
      const dueAtMs = convertToInstant(parseWallClock(wallClock), timeZone).getTime();
      return { key: `${schedule.id} ${wallClock}`, schedule, dueAtMs };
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
  return firings.sort((first, second) => first.dueAtMs - second.dueAtMs);
}

function areOverlapping(firstFiring, secondFiring) {
  return Math.abs(firstFiring.dueAtMs - secondFiring.dueAtMs) <= PROMPT_TIMEOUT_MS;
}

/** @returns {Firing[]} Those in [startMs, endMs], in order. Of two that overlap, only the earlier. */
export function listFirings({ schedules, timeZone, startMs, endMs }) {
  const firings = [];
  for (const firing of listCandidateFirings({ schedules, timeZone, startMs, endMs })) {
    if (firings.length === 0 || !areOverlapping(firings.at(-1), firing)) firings.push(firing);
  }
  return firings.filter(({ dueAtMs }) => dueAtMs >= startMs && dueAtMs <= endMs);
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

/** Returns another enabled schedule whose prompt overlaps that of schedule on some day. */
export function findOverlappingSchedule(schedule, schedules) {
  const week = { timeZone: 'UTC', startMs: 0, endMs: 7 * millisecondsInDay };
  const ownFirings = listCandidateFirings({ ...week, schedules: [{ ...schedule, enabled: true }] });
  const otherSchedules = schedules.filter(({ id }) => id !== schedule.id);
  return listCandidateFirings({ ...week, schedules: otherSchedules }).find((firing) =>
    ownFirings.some((ownFiring) => areOverlapping(ownFiring, firing)),
  )?.schedule;
}
