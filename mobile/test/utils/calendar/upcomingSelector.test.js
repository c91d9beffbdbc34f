import { createUpcomingSelector } from '../../../src/utils/calendar/upcomingSelector';
import { parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow, buildException } from '../../support/events';

const buildTimedEvent = (title, start, overrides) =>
  buildEventRow({ id: title, title, start, end: start, ...overrides });
const buildAllDayEvent = (title, date, overrides) =>
  buildAllDayRow(date, { id: title, title, ...overrides });

const HOSPITAL = buildTimedEvent('Hospital', '2027-01-12T14:30:00');
const VISIT = buildAllDayEvent('Visit', '2027-01-05', { end: '2027-01-26T00:00:00' });

function listTitles(events, maxCount) {
  const selectUpcoming = createUpcomingSelector(events, maxCount);
  return selectUpcoming(parseWallClock('2027-01-12T10:00')).occurrences.map(({ title }) => title);
}

test('a series appears once', () => {
  const pills = buildTimedEvent('Pills', '2020-01-01T11:00:00', { recurrence: 'daily' });
  const birthday = buildAllDayEvent('Birthday', '1968-03-03', { recurrence: 'yearly' });

  expect(listTitles([birthday, pills, HOSPITAL], 4)).toEqual(['Pills', 'Hospital', 'Birthday']);
});

test('a series is represented by a moved occurrence when that comes first', () => {
  const choir = buildTimedEvent('Choir', '2027-01-08T15:00:00', { recurrence: 'weekly' });
  const start = '2027-01-12T11:00:00';
  const exceptions = [buildException(choir, '2027-01-22', { title: 'Concert', start, end: start })];

  expect(listTitles([{ ...choir, exceptions }], 4)).toEqual(['Concert']);
});

test.each([
  ['an all-day visit', VISIT],
  [
    'a timed visit',
    buildTimedEvent('Visit', '2027-01-05T15:00:00', { end: '2027-01-26T09:00:00' }),
  ],
])('%s in progress follows the one event of simple mode', (_description, visit) => {
  expect(listTitles([visit, HOSPITAL], 1)).toEqual(['Hospital', 'Visit']);
});

test('an all-day event in progress counts as one of the four', () => {
  const events = [13, 14, 15].map((day) =>
    buildTimedEvent(`Day ${day}`, `2027-01-${day}T09:00:00`),
  );

  expect(listTitles([VISIT, HOSPITAL, ...events], 4)).toEqual([
    'Hospital',
    'Day 13',
    'Day 14',
    'Visit',
  ]);
});

test('an all-day event in progress is the first when there is no other', () => {
  expect(listTitles([VISIT], 1)).toEqual(['Visit']);
});

test('tomorrow’s all-day event does not hide tomorrow’s appointment', () => {
  const events = [
    buildAllDayEvent('Birthday', '2027-01-13'),
    buildTimedEvent('Dentist', '2027-01-13T09:00:00'),
  ];

  expect(listTitles(events, 1)).toEqual(['Dentist']);
});

test('two long visits do not hide today’s birthday', () => {
  const events = [VISIT, { ...VISIT, id: 'other' }, buildAllDayEvent('Birthday', '2027-01-12')];

  expect(listTitles(events, 4)).toEqual(['Birthday', 'Visit']);
});
