// Relates the entries of a phone's calendar to the group's events.
import { groupBy } from '../../groupBy';
import { pickKeys } from '../../objectKeys';
import { DEFAULT_REMINDER_MIN } from '../eventForm';
import { findEventStart, listOccurrences } from '../occurrences';
import { normalizeReminderMin } from '../reminders';
import { getOccurrenceDetails } from '../seriesEdits';
import { parseWallClock } from '../wallClock';
import { YEAR_MS } from './seriesMatch';

const RULE_FIELDS = ['allDay', 'recurrence', 'weekdays', 'weekOfMonth'];

function normalizeTitle(title) {
  return title.normalize().toLowerCase();
}

function hasStart(event, startMs) {
  return listOccurrences([event], { afterMs: startMs - 1, beforeMs: startMs + 1 }).some(
    (occurrence) => occurrence.startMs === startMs,
  );
}

/**
 * Returns findCopy(entry), which gives the event that entry was copied to: the one that this device
 * recorded in eventIds, or else one with its title at its next time, as from another phone.
 * @param {Object<string, string>} eventIds By sourceId.
 */
export function createCopyFinder(events, eventIds) {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const eventsByTitle = groupBy(events, ({ title }) => normalizeTitle(title));

  return function findCopy({ sourceId, next, fields }) {
    // Updating a series from one of its dates would delete the others.
    const canReplace = (event) => Boolean(fields?.recurrence) || !event.recurrence;
    const sameTitleEvents = eventsByTitle.get(normalizeTitle(next.title)) ?? [];
    return (
      eventsById.get(eventIds[sourceId]) ??
      sameTitleEvents.find((event) => canReplace(event) && hasStart(event, next.startMs))
    );
  };
}

function serializeUpcomingYear(event, nowMs) {
  const occurrences = listOccurrences([event], { afterMs: nowMs, beforeMs: nowMs + YEAR_MS });
  return JSON.stringify([
    event.recurrence ?? null,
    occurrences.map(({ title, startMs, endMs }) => [title, startMs, endMs]),
  ]);
}

/**
 * @param {import('./phoneEntries').PhoneEntry} entry
 * @returns {'unsupported'|'new'|'copied'|'changed'} `changed` when copy differs in the coming year.
 */
export function getCopyStatus({ fields }, copy, nowMs) {
  if (!fields) return 'unsupported';
  if (!copy) return 'new';
  return serializeUpcomingYear(fields, nowMs) === serializeUpcomingYear(copy, nowMs)
    ? 'copied'
    : 'changed';
}

/** Returns whether fields continue the series copy, whose past dates can then stay. */
function continuesSeries(copy, fields) {
  const getDuration = ({ start, end }) => parseWallClock(end) - parseWallClock(start);
  const startMs = parseWallClock(fields.start);
  return (
    RULE_FIELDS.every((name) => String(copy[name]) === String(fields[name])) &&
    getDuration(copy) === getDuration(fields) &&
    findEventStart(copy, startMs) === startMs
  );
}

/** Returns the row to save for fields. An existing copy keeps its notes, reminders and past dates. */
export function buildCopy(fields, copy) {
  const defaults = { note: null, reminderMin: fields.allDay ? null : DEFAULT_REMINDER_MIN };
  function getOwnFields(details) {
    const { note, reminderMin } = details ?? defaults;
    return { note, reminderMin: normalizeReminderMin(reminderMin, fields.allDay) };
  }
  const exceptions = fields.exceptions.map(({ date, override }) => ({
    date,
    override: override && {
      ...getOwnFields(copy && getOccurrenceDetails(copy, date)),
      ...override,
    },
  }));
  const row = { ...copy, ...fields, ...getOwnFields(copy), exceptions };
  if (!copy || !continuesSeries(copy, fields)) return row;

  const pastExceptions = copy.exceptions.filter(({ date }) => date < fields.start.slice(0, 10));
  return {
    ...row,
    ...pickKeys(copy, ['start', 'end']),
    exceptions: [...pastExceptions, ...exceptions],
  };
}
