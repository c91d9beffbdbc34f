import {
  buildPastItems,
  buildUpcomingItems,
  listPastOccurrences,
} from '../../../src/utils/calendar/agenda';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import { formatWallClockDate, parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow, EVENT_ID } from '../../support/events';

const TRIP = buildAllDayRow('2027-01-11', { id: 'trip', end: '2027-01-13T23:59:00' });

/** Returns the date of each heading and the event id of each row. */
function summarizeItems(items) {
  return items.map(({ dayMs, occurrence }) => occurrence?.event.id ?? formatWallClockDate(dayMs));
}

function listUpcoming(events, time, maxCount = 40) {
  const nowMs = parseWallClock(time);
  const occurrences = listOccurrences(events, { afterMs: nowMs, maxCount });
  return summarizeItems(buildUpcomingItems(occurrences, nowMs, maxCount));
}

function listPast(events, time, maxCount = 40) {
  const occurrences = listPastOccurrences(events, parseWallClock(time), maxCount);
  return summarizeItems(buildPastItems(occurrences, maxCount));
}

test('a multi-day event is listed on each of its days, among the other events', () => {
  expect(listUpcoming([buildEventRow(), TRIP], '2027-01-10T12:00')).toEqual([
    ...['2027-01-11', 'trip'],
    ...['2027-01-12', 'trip', EVENT_ID],
    ...['2027-01-13', 'trip'],
  ]);
});

test('a multi-day event in progress is listed from today', () => {
  expect(listUpcoming([TRIP], '2027-01-13T23:59')).toEqual(['2027-01-13', 'trip']);
});

test('an event that ends at midnight is not listed on the next day', () => {
  const event = buildEventRow({ end: '2027-01-13T00:00:00' });

  expect(listUpcoming([event], '2027-01-12T12:00')).toEqual(['2027-01-12', EVENT_ID]);
});

test('an event of a century fills only maxRowCount rows', () => {
  const event = { ...TRIP, end: '2127-01-01T23:59:00' };

  expect(listUpcoming([event], '2027-01-12T12:00', 2)).toEqual([
    '2027-01-12',
    'trip',
    '2027-01-13',
    'trip',
  ]);
});

test('a past multi-day event is listed on each of its days, latest first', () => {
  expect(listPast([TRIP], '2027-01-20T12:00')).toEqual([
    ...['2027-01-13', 'trip'],
    ...['2027-01-12', 'trip'],
    ...['2027-01-11', 'trip'],
  ]);
});

test('the first page of past events has the event that ended last', () => {
  expect(listPast([buildEventRow(), TRIP], '2027-01-20T12:00', 1)).toEqual(['2027-01-13', 'trip']);
});
