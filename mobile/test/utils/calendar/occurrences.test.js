import { listPastOccurrences } from '../../../src/utils/calendar/agenda';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import { createUpcomingSelector } from '../../../src/utils/calendar/upcomingSelector';
import {
  convertToInstant,
  formatWallClock,
  parseWallClock,
} from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow, buildException } from '../../support/events';

function listUpcoming(event, time, maxCount) {
  return listOccurrences([event], { afterMs: parseWallClock(time), maxCount });
}

function listDates(occurrences) {
  return occurrences.map(({ date }) => date);
}

test('a weekly event stays at 10:00 across the March clock change', () => {
  const event = buildEventRow({
    start: '2027-03-09T10:00:00',
    end: '2027-03-09T11:00:00',
    recurrence: 'weekly',
  });

  const occurrences = listUpcoming(event, '2027-03-01', 2);

  expect(occurrences.map(({ startMs }) => convertToInstant(startMs, 'America/Toronto'))).toEqual([
    new Date('2027-03-09T10:00:00-05:00'),
    new Date('2027-03-16T10:00:00-04:00'),
  ]);
});

test.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['yearly', ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']],
])('a %s event uses the last day of a shorter month', (recurrence, expectedDates) => {
  const event = buildAllDayRow(expectedDates[0], { recurrence });

  expect(listDates(listUpcoming(event, '2020-01-01', expectedDates.length))).toEqual(expectedDates);
});

test('a series includes its last date', () => {
  const event = buildEventRow({ recurrence: 'biweekly', lastDate: '2027-01-26' });

  expect(listDates(listUpcoming(event, '2027-01-01', 5))).toEqual(['2027-01-12', '2027-01-26']);
});

test('cancelling two occurrences and moving a third changes only those', () => {
  const event = buildEventRow({ recurrence: 'weekly' });
  const exceptions = [
    { date: '2027-01-19', override: null },
    { date: '2027-01-26', override: null },
    buildException(event, '2027-02-02', {
      start: '2027-02-10T09:00:00',
      end: '2027-02-10T10:00:00',
    }),
  ];

  const occurrences = listUpcoming({ ...event, exceptions }, '2027-01-01', 4);

  expect(occurrences.map(({ startMs }) => formatWallClock(startMs))).toEqual([
    '2027-01-12T14:30:00',
    '2027-02-09T14:30:00',
    '2027-02-10T09:00:00',
    '2027-02-16T14:30:00',
  ]);
});

test.each([
  ['2027-01-12T15:59', 1],
  ['2027-01-12T16:00', 0],
])('at %s, an event that ends at 16:00 has %i upcoming occurrences', (time, expectedCount) => {
  expect(listUpcoming(buildEventRow(), time, 4)).toHaveLength(expectedCount);
});

test('past occurrences are listed latest first, across years without events', () => {
  const events = [
    buildAllDayRow('1962-06-02', { id: 'wedding' }),
    buildEventRow({ recurrence: 'weekly' }),
  ];

  const occurrences = listPastOccurrences(events, parseWallClock('2027-01-26T15:00'), 40);

  expect(listDates(occurrences)).toEqual(['2027-01-19', '2027-01-12', '1962-06-02']);
});

test.each([
  ['2027-01-12T10:00', '2027-01-12T14:29', false],
  ['2027-01-12T10:00', '2027-01-12T14:30', true],
  ['2027-01-12T14:30', '2027-01-12T16:00', true],
  ['2027-01-12T16:00', '2027-01-13T00:00', true],
  ['2027-01-12T16:00', '2027-01-12T15:00', true],
])('from %s to %s, a new upcoming result is %s', (firstTime, secondTime, isChangeExpected) => {
  const selectUpcoming = createUpcomingSelector([buildEventRow()], 4);
  const firstResult = selectUpcoming(parseWallClock(firstTime));

  expect(selectUpcoming(parseWallClock(secondTime)) !== firstResult).toBe(isChangeExpected);
});
