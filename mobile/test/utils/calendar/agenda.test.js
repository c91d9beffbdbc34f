import { listDaysFrom, listPastDays } from '../../../src/utils/calendar/agenda';
import { formatWallClockDate, parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow, EVENT_ID } from '../../support/events';

const TRIP = buildAllDayRow('2027-01-11', { id: 'trip', end: '2027-01-13T23:59:00' });

/** Returns the date of each day, followed by the event id of each of its rows. */
function summarizeDays(days) {
  return days.flatMap(({ dayMs, occurrences }) => [
    formatWallClockDate(dayMs),
    ...occurrences.map(({ event }) => event.id),
  ]);
}

function listUpcoming(events, date, maxRowCount = 40) {
  return summarizeDays(listDaysFrom(events, parseWallClock(date), maxRowCount));
}

function listPast(events, time, maxRowCount = 40) {
  return summarizeDays(listPastDays(events, parseWallClock(time), maxRowCount));
}

test('the first day is listed even without an event, and no later empty day is', () => {
  expect(listUpcoming([buildEventRow()], '2027-01-09')).toEqual([
    '2027-01-09',
    ...['2027-01-12', EVENT_ID],
  ]);
});

test('a multi-day event is listed on each of its days, among the other events', () => {
  expect(listUpcoming([buildEventRow(), TRIP], '2027-01-11')).toEqual([
    ...['2027-01-11', 'trip'],
    ...['2027-01-12', 'trip', EVENT_ID],
    ...['2027-01-13', 'trip'],
  ]);
});

test('a multi-day event in progress is listed from today', () => {
  expect(listUpcoming([TRIP], '2027-01-13')).toEqual(['2027-01-13', 'trip']);
});

test('an event that ends at midnight is not listed on the next day', () => {
  const event = buildEventRow({ end: '2027-01-13T00:00:00' });

  expect(listUpcoming([event], '2027-01-12')).toEqual(['2027-01-12', EVENT_ID]);
});

test('an event of a century fills only maxRowCount rows', () => {
  const event = { ...TRIP, end: '2127-01-01T23:59:00' };

  expect(listUpcoming([event], '2027-01-12', 2)).toEqual([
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
