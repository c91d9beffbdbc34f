import { REMOTE_SETTING_KEYS } from '../../../src/api/seniorDevice';
import { createLocale } from '../../../src/i18n';
import { describeDifferences } from '../../../src/utils/conflicts/describeVersions';

const CONTEXT = {
  locale: createLocale('en'),
  timeZone: 'Asia/Tokyo',
  cards: [{ id: 'other', order: 1024 }],
  stories: [{ id: 'lake', title: 'Lake' }],
};

const buildSlide = (id, caption = '') => ({
  mediaItemId: id,
  mediaItem: { id, kind: 'photo' },
  caption,
});

const ROWS = {
  albums: { title: 'Summer', itemCount: 1 },
  events: {
    title: 'Nurse',
    start: '2027-03-02T10:00:00',
    end: '2027-03-02T11:00:00',
    recurrence: 'weekly',
  },
  messageSenders: { name: null, isBlocked: false },
  notes: { text: 'Late', recordingId: null, expiresAt: '2027-03-02T23:00:00Z' },
  noticeCards: { id: 'card', label: 'Doctor', value: '555-0100', order: 2048 },
  schedules: { storyId: 'hill', timeOfDay: '10:00', days: [1], enabled: true },
  stories: {
    title: 'Lake',
    mode: 'photo',
    featured: true,
    slides: [buildSlide('a'), buildSlide('b')],
  },
  remoteSettings: {
    language: 'en',
    fontScale: 100,
    simpleMode: false,
    showsPhotoFrame: false,
    theme: 'system',
    autoReturnSec: 90,
    weatherLocation: null,
    quietHours: null,
    announcesArrivals: true,
  },
};

function describeChanges(resourceName, changes) {
  const row = ROWS[resourceName];
  return describeDifferences(resourceName, { ...row, ...changes }, row, CONTEXT);
}

const MOVED_DATE = {
  date: '2027-03-09',
  override: {
    title: 'Nurse',
    start: '2027-03-10T00:00:00',
    end: '2027-03-10T23:59:00',
    allDay: true,
  },
};

test.each([
  ['albums', { itemCount: 3 }, 'Photos and videos', '3 items'],
  ['events', { allDay: true }, 'When', 'Tuesday, March 2, 2027 All day'],
  ['events', { reminderMin: 30 }, 'Reminder', '30 minutes before'],
  ['events', { weekdays: [1, 3, 5] }, 'Repeat', 'Mon, Wed, Fri'],
  ['events', { recurrence: 'monthly', weekOfMonth: 1 }, 'Repeat', 'The first Tuesday of the month'],
  ['events', { lastDate: '2027-03-30' }, 'Last date', 'Tuesday, March 30, 2027'],
  [
    'events',
    { exceptions: [{ date: '2027-03-09', override: null }] },
    'Tuesday, March 9, 2027',
    'Cancelled',
  ],
  [
    'events',
    { exceptions: [MOVED_DATE] },
    'Tuesday, March 9, 2027',
    'When: Wednesday, March 10, 2027 All day',
  ],
  ['messageSenders', { isBlocked: true }, 'Blocked', 'Yes'],
  ['notes', { text: 'On my way' }, 'Note', 'On my way'],
  [
    'notes',
    { expiresAt: '2027-03-03T23:00:00Z' },
    'Shown until',
    'Thursday, March 4, 2027 8:00 a.m.',
  ],
  ['noticeCards', { order: 512 }, 'Position', 'Card 1 of 2'],
  ['schedules', { storyId: 'lake' }, 'Story', 'Lake'],
  ['schedules', { days: [0, 6] }, 'Days', 'Weekends'],
  ['stories', { slides: [buildSlide('a'), buildSlide('b', 'Shore')] }, 'Photo 2', 'Shore'],
  ['stories', { slides: [buildSlide('a')] }, undefined, 'Not in the story'],
  ['remoteSettings', { fontScale: 140 }, 'Text size', '140%'],
])('%s with %j shows only %s', (resourceName, changes, expectedLabel, expectedText) => {
  const lines = describeChanges(resourceName, changes);

  expect(lines.map(({ label, text }) => [label, text?.replace(/\s/g, ' ')])).toEqual([
    [expectedLabel, expectedText],
  ]);
});

test('another order of slides shows the photos that moved', () => {
  const lines = describeChanges('stories', { slides: [buildSlide('b'), buildSlide('a')] });

  expect(lines).toMatchObject([
    { label: 'Order of the photos', mediaItems: [{ id: 'b' }, { id: 'a' }] },
  ]);
});

test('another recording is offered for listening', () => {
  const recording = { id: 'voice', durationMs: 4000 };

  expect(describeChanges('stories', { recordingId: 'voice', recording })).toMatchObject([
    { recording },
  ]);
});

test('every remote setting has a line', () => {
  const changes = {
    language: 'fr',
    fontScale: 140,
    simpleMode: true,
    showsPhotoFrame: true,
    theme: 'dark',
    autoReturnSec: 30,
    weatherLocation: { name: 'Halifax' },
    quietHours: { start: '22:00', end: '07:00' },
    announcesArrivals: false,
  };

  expect(describeChanges('remoteSettings', changes)).toHaveLength(REMOTE_SETTING_KEYS.length);
});
