import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import {
  addClosure,
  convertClosedKeys,
  getReminderStatus,
  isOccurrenceAcknowledged,
} from '../../../src/utils/calendar/reminderClosures';
import { parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildEventRow, buildException, EVENT_ID } from '../../support/events';

const NOW_MS = parseWallClock('2027-01-12T14:00');
const SINGLE = buildEventRow({ reminderMin: 30 });
const SERIES = { ...SINGLE, recurrence: 'weekly' };

const moveEvent = (event, start) => ({ ...event, start: `${start}:00`, end: `${start}:00` });

function moveOccurrence(start) {
  return { ...SERIES, exceptions: [buildException(SERIES, '2027-01-12', moveEvent({}, start))] };
}

function findOccurrence(event) {
  return listOccurrences([event], { afterMs: parseWallClock('2027-01-12'), maxCount: 1 })[0];
}

function acknowledgeEvent(event) {
  return addClosure({}, findOccurrence(event), { isAcknowledged: true, nowMs: NOW_MS });
}

test.each([
  ['moved to another day', SINGLE, moveEvent(SINGLE, '2027-01-15T09:00'), 'moved'],
  [
    'moved to an earlier time that is ahead',
    SINGLE,
    moveEvent(SINGLE, '2027-01-12T14:15'),
    'moved',
  ],
  ['moved to a time that has passed', SINGLE, moveEvent(SINGLE, '2027-01-12T13:00'), 'closed'],
  ['made longer', SINGLE, { ...SINGLE, end: '2027-01-12T18:00:00' }, 'closed'],
  ['made into a series', SINGLE, SERIES, 'closed'],
  ['whose series ended', SERIES, SINGLE, 'closed'],
  ['returned to the later time of its series', moveOccurrence('2027-01-12T14:00'), SERIES, 'moved'],
])('a closed occurrence %s', (_description, event, editedEvent, expectedStatus) => {
  const status = getReminderStatus(acknowledgeEvent(event), findOccurrence(editedEvent), NOW_MS);

  expect(status).toBe(expectedStatus);
});

test('a moved occurrence is no longer acknowledged', () => {
  const occurrence = findOccurrence(moveOccurrence('2027-01-12T17:00'));

  expect(isOccurrenceAcknowledged(acknowledgeEvent(SERIES), occurrence)).toBe(false);
});

test('a closure is dropped a week after its occurrence', () => {
  const occurrence = findOccurrence(moveEvent(SERIES, '2027-01-20T14:30'));

  const closures = addClosure(acknowledgeEvent(SERIES), occurrence, { nowMs: occurrence.startMs });

  expect(Object.keys(closures)).toEqual([occurrence.key]);
});

test.each([
  ['an edit of the series', SERIES, moveEvent(SERIES, '2027-01-12T17:00'), 'closed'],
  ['another reminder', SINGLE, { ...SINGLE, reminderMin: 10 }, 'closed'],
  ['a move', SINGLE, moveEvent(SINGLE, '2027-01-12T17:00'), 'moved'],
])('a key of storage version 1 follows %s', (_description, event, editedEvent, expectedStatus) => {
  const closures = convertClosedKeys([`${EVENT_ID}:2027-01-12:${NOW_MS}`], [event]);

  expect(getReminderStatus(closures, findOccurrence(editedEvent), NOW_MS)).toBe(expectedStatus);
});
