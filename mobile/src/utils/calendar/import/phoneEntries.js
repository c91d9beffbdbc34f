// Turns the occurrences in a phone's calendar into entries that can be copied as events.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { groupBy } from '../../groupBy';
import { capitalizeFirstLetter } from '../../text';
import { convertToWallClock, formatWallClock, getDayStart } from '../wallClock';
import { matchSeries, YEAR_MS } from './seriesMatch';

/**
 * One occurrence in the phone's calendar.
 * @typedef {object} Instance
 * @property {string} sourceId Shared by the occurrences of a series.
 * @property {string} title
 * @property {?string} calendarTitle
 * @property {boolean} isBirthday Whether it is in the calendar of the contacts' birthdays.
 * @property {boolean} allDay
 * @property {number} startMs An instant. With allDay, midnight UTC of the first date.
 * @property {number} endMs With allDay, midnight UTC after the last date.
 * @property {?{frequency: string, interval: number, untilMs: ?number, hasCount: boolean}} rule
 *
 * An event or a series. Its times are wall-clock times.
 * @typedef {object} PhoneEntry
 * @property {string} sourceId
 * @property {?string} calendarTitle
 * @property {import('./seriesMatch').Details} next Its next occurrence.
 * @property {?object} phoneRule
 * @property {?object} fields Those of the event to save, or null when no rule expresses phoneRule.
 * @property {boolean} isTruncated Whether fields.lastDate is before the end of the phone's series.
 */

// Entries of the coming year are listed. A second year shows how a yearly one repeats.
const RANGE_MS = 2 * YEAR_MS;
const NO_RULE = { recurrence: null, weekdays: null, weekOfMonth: null };
// The API accepts no later date, and some calendars give an endless series one.
const MAX_UNTIL_MS = Date.UTC(2200, 0);
// iOS writes "Marc’s 45th Birthday", which would be wrong a year later.
const AGE_PATTERN = /\s*\([^)]*\d[^)]*\)|(?:^|\s)\d+\S*/gu;

/** Returns the Dates to read. They exceed the range by more than any zone's offset. */
export function getPhoneCalendarRange(instantMs) {
  const marginMs = 2 * millisecondsInDay;
  return [new Date(instantMs - marginMs), new Date(instantMs + RANGE_MS + marginMs)];
}

function sanitizeTitle({ title, isBirthday }, maxLength) {
  const text = isBirthday ? capitalizeFirstLetter(title.replace(AGE_PATTERN, '').trim()) : title;
  return [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()].slice(0, maxLength).join('').trim();
}

/** Returns the fields that an event shares with an override, except its note and reminder. */
function formatDetails({ title, allDay, startMs, endMs }) {
  const lastMs = allDay ? endMs - millisecondsInMinute : endMs;
  return { title, allDay, start: formatWallClock(startMs), end: formatWallClock(lastMs) };
}

function buildFields(instances, phoneRule, rangeEndMs) {
  const [first] = instances;
  if (first.isBirthday || !phoneRule) {
    const recurrence = first.isBirthday ? 'yearly' : null;
    const fields = {
      ...formatDetails(first),
      ...NO_RULE,
      recurrence,
      lastDate: null,
      exceptions: [],
    };
    return { fields, isTruncated: false };
  }
  const series = matchSeries(instances, phoneRule, rangeEndMs);
  if (!series) return { fields: null, isTruncated: false };
  const { details, rule, lastDate, isTruncated } = series;
  const exceptions = series.exceptions.map(({ date, override }) => ({
    date,
    override: override && formatDetails(override),
  }));
  return { fields: { ...formatDetails(details), ...rule, lastDate, exceptions }, isTruncated };
}

function convertInstance(instance, timeZone, maxTitleLength) {
  const { allDay, rule } = instance;
  const convertTime = (ms) => (allDay ? ms : convertToWallClock(ms, timeZone));
  const startMs = convertTime(instance.startMs);
  const hasEnd = Boolean(rule?.untilMs) && rule.untilMs < MAX_UNTIL_MS;
  return {
    ...instance,
    title: sanitizeTitle(instance, maxTitleLength),
    startMs,
    // When the clocks go back, an end can read earlier than its start.
    endMs: Math.max(startMs, convertTime(instance.endMs)),
    rule: rule && { ...rule, untilMs: hasEnd ? convertTime(rule.untilMs) : null },
  };
}

/** Removes what several of the phone's calendars hold, such as a contact's birthday. */
function removeDuplicateEntries(entries) {
  const signatures = new Set();
  return entries.filter(({ next, fields }) => {
    const signature = JSON.stringify([formatDetails(next), fields]);
    return !signatures.has(signature) && signatures.add(signature);
  });
}

/**
 * Returns the entries with an occurrence in the year from nowMs, in the wall-clock time of timeZone.
 * @param {Instance[]} instances Those in getPhoneCalendarRange.
 * @returns {PhoneEntry[]} By the start of their next occurrence.
 */
export function buildPhoneEntries(instances, { nowMs, timeZone, maxTitleLength }) {
  const rangeEndMs = getDayStart(nowMs) + RANGE_MS;
  const upcomingInstances = instances
    .map((instance) => convertInstance(instance, timeZone, maxTitleLength))
    .filter(({ title, startMs, endMs }) => title && endMs > nowMs && startMs <= rangeEndMs)
    .sort((first, second) => first.startMs - second.startMs);

  const entries = [...groupBy(upcomingInstances, ({ sourceId }) => sourceId).values()]
    .filter(([next]) => next.startMs < getDayStart(nowMs) + YEAR_MS)
    .map((seriesInstances) => {
      const [next] = seriesInstances;
      const { sourceId, calendarTitle, rule: phoneRule } = next;
      const { fields, isTruncated } = buildFields(seriesInstances, phoneRule, rangeEndMs);
      return { sourceId, calendarTitle, next, phoneRule, fields, isTruncated };
    });
  return removeDuplicateEntries(entries);
}
