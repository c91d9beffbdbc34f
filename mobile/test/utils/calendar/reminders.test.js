import {
  findNextAnnouncement,
  listDueReminders,
  listReminders,
} from '../../../src/utils/calendar/reminders';
import { formatWallClock, parseWallClock } from '../../../src/utils/calendar/wallClock';
import { buildAllDayRow, buildEventRow, buildException } from '../../support/events';

function listDueTimes(event) {
  const reminders = listReminders(
    [event],
    parseWallClock('2027-01-01'),
    parseWallClock('2027-02-10'),
  );
  return reminders.map(({ dueMs }) => formatWallClock(dueMs));
}

test('reminders follow cancelled and moved occurrences', () => {
  const event = buildEventRow({ recurrence: 'weekly', reminderMin: 30 });
  const exceptions = [
    { date: '2027-01-19', override: null },
    { date: '2027-01-26', override: null },
    buildException(event, '2027-02-02', {
      start: '2027-02-03T09:00:00',
      end: '2027-02-03T10:00:00',
    }),
  ];

  expect(listDueTimes({ ...event, exceptions })).toEqual([
    '2027-01-12T14:00:00',
    '2027-02-03T08:30:00',
    '2027-02-09T14:00:00',
  ]);
});

test('one occurrence can have a reminder that its series lacks', () => {
  const event = buildEventRow({ recurrence: 'weekly' });
  const changes = { start: '2027-01-19T14:30:00', end: '2027-01-19T16:00:00', reminderMin: 1440 };
  const exceptions = [buildException(event, '2027-01-19', changes)];

  expect(listDueTimes({ ...event, exceptions })).toEqual(['2027-01-18T14:30:00']);
});

test.each([
  [0, '2027-01-17T09:00:00'],
  [30, '2027-01-17T09:00:00'],
  [1440, '2027-01-16T09:00:00'],
])('an all-day event with reminderMin %i is announced at %s', (reminderMin, expectedTime) => {
  expect(listDueTimes(buildAllDayRow('2027-01-17', { reminderMin }))).toEqual([expectedTime]);
});

test.each([
  ['is not due early', { reminderMin: 30 }, '2027-01-12T13:59', 0],
  ['is due on time', { reminderMin: 30 }, '2027-01-12T14:00', 1],
  ['stays due while its event lasts', { reminderMin: 30 }, '2027-01-12T15:59', 1],
  ['expires when its event ends', { reminderMin: 30 }, '2027-01-12T16:00', 0],
  ['is still due many hours late', { reminderMin: 1440 }, '2027-01-12T09:00', 1],
  [
    'expires three hours into a long event',
    { reminderMin: 0, end: '2027-01-20T16:00:00' },
    '2027-01-12T17:30',
    0,
  ],
  [
    'is due for an event without duration',
    { reminderMin: 0, end: '2027-01-12T14:30:00' },
    '2027-01-12T14:30',
    1,
  ],
])('a reminder %s', (_description, overrides, time, expectedCount) => {
  expect(listDueReminders([buildEventRow(overrides)], parseWallClock(time))).toHaveLength(
    expectedCount,
  );
});

describe('a late reminder at night', () => {
  const buildTimedRow = (start) => buildEventRow({ start, end: start, reminderMin: 1440 });

  test.each([
    ['waits for the morning', buildTimedRow('2027-01-13T20:00:00'), '2027-01-13T07:00:00'],
    [
      'comes an hour before an early event',
      buildTimedRow('2027-01-13T06:00:00'),
      '2027-01-13T05:00:00',
    ],
    ['comes at once within that hour', buildTimedRow('2027-01-12T23:30:00'), '2027-01-12T23:00:00'],
    [
      'of a birthday waits for the morning',
      buildAllDayRow('2027-01-13', { reminderMin: 1440 }),
      '2027-01-13T07:00:00',
    ],
    [
      'is dropped for the day that is ending',
      buildAllDayRow('2027-01-12', { reminderMin: 0 }),
      undefined,
    ],
  ])('%s', (_description, event, expectedTime) => {
    const announcement = findNextAnnouncement(event, parseWallClock('2027-01-12T23:00'), null);

    expect(announcement && formatWallClock(announcement.timeMs)).toBe(expectedTime);
  });
});

test('a queued reminder expires once the queue has been unchanged for three hours', () => {
  const event = buildEventRow({ reminderMin: 0 });
  const [{ key, dueMs }] = listDueReminders([event], parseWallClock(event.start));
  const queue = { keys: [key], updatedAtMs: dueMs };

  const countDueReminders = (time) =>
    listDueReminders([event], parseWallClock(time), { queue }).length;

  expect(['2027-01-12T17:30', '2027-01-12T17:31'].map(countDueReminders)).toEqual([1, 0]);
});
