// Finds the repeat rule that gives a phone's series its dates. Android reports only a rule's
// frequency, interval and end, so each candidate rule is checked against the dates themselves.
// All times are wall-clock times: see wallClock.js.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { findNextStart, listWeeksOfMonth } from '../recurrence';
import { formatWallClockDate, getDayStart, getWeekday } from '../wallClock';

/** @typedef {{title: string, allDay: boolean, startMs: number, endMs: number}} Details */

export const YEAR_MS = 366 * millisecondsInDay;
// The clock changes of two zones move a series by at most this much.
const MAX_CLOCK_SHIFT_MS = 2 * millisecondsInHour;

function findMostCommon(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

function listCandidateRules({ frequency, interval }, startsMs) {
  const days = [...new Set(startsMs.map(getWeekday))].sort();
  const weekly = { recurrence: 'weekly', weekdays: days.length > 1 ? days : null };
  const biweekly = { ...weekly, recurrence: 'biweekly' };
  const monthlyRules = [null, ...listWeeksOfMonth(startsMs[0])].map((weekOfMonth) => ({
    recurrence: 'monthly',
    weekOfMonth,
  }));
  const rules = {
    // "Every weekday" can be a daily rule with a list of days.
    'daily:1': [{ recurrence: 'daily' }, weekly],
    'daily:7': [weekly],
    'daily:14': [biweekly],
    'weekly:1': [weekly],
    'weekly:2': [biweekly],
    'monthly:1': monthlyRules,
    'monthly:12': [{ recurrence: 'yearly' }],
    'yearly:1': [{ recurrence: 'yearly' }],
  }[`${frequency}:${interval}`];
  return (rules ?? []).map((rule) => ({ weekdays: null, weekOfMonth: null, ...rule }));
}

function listStarts(rule, firstMs, lastMs) {
  const startsMs = [];
  for (
    let ms = findNextStart(rule, firstMs);
    ms <= lastMs;
    ms = findNextStart(rule, firstMs, ms + 1)
  ) {
    startsMs.push(ms);
  }
  return startsMs;
}

/** Returns the rule that has all of startsMs and the fewest other starts until lastMs. */
function selectRule(phoneRule, startsMs, lastMs) {
  return listCandidateRules(phoneRule, startsMs)
    .map((rule) => ({ rule, ruleStartsMs: new Set(listStarts(rule, startsMs[0], lastMs)) }))
    .filter(({ ruleStartsMs }) => startsMs.every((startMs) => ruleStartsMs.has(startMs)))
    .sort((first, second) => first.ruleStartsMs.size - second.ruleStartsMs.size)[0];
}

/** Returns the details that most instances have, and the instances by their start in that series. */
function alignInstances(instances) {
  const selectCommon = (selectValue) => findMostCommon(instances.map(selectValue));
  const timeOfDayMs = selectCommon(({ startMs }) => startMs - getDayStart(startMs));
  const alignStart = (startMs) =>
    getDayStart(startMs - timeOfDayMs + millisecondsInDay / 2) + timeOfDayMs;
  return {
    title: selectCommon(({ title }) => title),
    durationMs: selectCommon(({ startMs, endMs }) => endMs - startMs),
    instancesByStart: new Map(
      instances.map((instance) => [alignStart(instance.startMs), instance]),
    ),
  };
}

/**
 * Returns the series that has exactly instances, or null when no rule does.
 *
 * A difference between them that is still there in the last year before rangeEndMs is a pattern,
 * and not a one-time change. Missing dates then mean another rule. Another time, as when two zones
 * change their clocks on different dates, ends the series at rangeEndMs and sets isTruncated.
 * @param {Details[]} instances Each one until rangeEndMs, by start.
 * @param {{frequency: string, interval: number, untilMs: ?number, hasCount: boolean}} phoneRule
 * @returns {?{details: Details, rule: object, lastDate: ?string, isTruncated: boolean,
 *   exceptions: {date: string, override: ?Details}[]}}
 */
export function matchSeries(instances, phoneRule, rangeEndMs) {
  const { title, durationMs, instancesByStart } = alignInstances(instances);
  const isAligned = ([ms, { startMs }]) => Math.abs(startMs - ms) <= MAX_CLOCK_SHIFT_MS;
  if (instancesByStart.size < instances.length || ![...instancesByStart].every(isAligned)) {
    return null;
  }

  const startsMs = [...instancesByStart.keys()];
  const { untilMs, hasCount } = phoneRule;
  const endsInRange = hasCount || (untilMs !== null && untilMs <= rangeEndMs);
  const lastMs = Math.max(startsMs.at(-1), endsInRange ? 0 : rangeEndMs - MAX_CLOCK_SHIFT_MS);
  const match = selectRule(phoneRule, startsMs, lastMs);
  if (!match) return null;

  const isRegular = (instance, startMs) =>
    instance?.title === title &&
    instance.startMs === startMs &&
    instance.endMs === startMs + durationMs;
  const irregularStartsMs = [...match.ruleStartsMs].filter(
    (startMs) => !isRegular(instancesByStart.get(startMs), startMs),
  );
  const patternStartsMs = endsInRange
    ? []
    : irregularStartsMs.filter((ms) => ms > rangeEndMs - YEAR_MS);
  if (patternStartsMs.some((startMs) => !instancesByStart.has(startMs))) return null;

  // phoneRule has no remaining count, so a series that reaches rangeEndMs may continue after it.
  const reachesRangeEnd = findNextStart(match.rule, startsMs[0], lastMs + 1) > rangeEndMs;
  const isTruncated = patternStartsMs.length > 0 || (hasCount && reachesRangeEnd);
  const timeOfDayMs = startsMs[0] - getDayStart(startsMs[0]);
  const endMs = endsInRange || isTruncated ? startsMs.at(-1) : untilMs && untilMs - timeOfDayMs;
  return {
    details: { ...instances[0], title, startMs: startsMs[0], endMs: startsMs[0] + durationMs },
    rule: match.rule,
    lastDate: endMs === null ? null : formatWallClockDate(endMs),
    isTruncated,
    exceptions: irregularStartsMs.map((startMs) => ({
      date: formatWallClockDate(startMs),
      override: instancesByStart.get(startMs) ?? null,
    })),
  };
}
