import fc from 'fast-check';
import {
  buildCopy,
  createCopyFinder,
  getCopyStatus,
} from '../../../src/utils/calendar/import/copies';
import { buildPhoneEntries } from '../../../src/utils/calendar/import/phoneEntries';
import { listOccurrences } from '../../../src/utils/calendar/occurrences';
import {
  convertToInstant,
  convertToWallClock,
  parseWallClock,
} from '../../../src/utils/calendar/wallClock';
import { buildInstances } from '../../standIns/phoneCalendar';
import { buildEventRow } from '../../support/events';

const DAY_MS = 86_400_000;
const TORONTO = 'America/Toronto';
const NOW_MS = parseWallClock('2027-01-12T08:00');

/** Returns time on each of the coming 740 dates that hasDate accepts, as instants in timeZone. */
function listStarts(hasDate, { time = '10:00', timeZone = TORONTO } = {}) {
  const firstMs = parseWallClock(`2027-01-12T${time}`);
  return Array.from({ length: 740 }, (_value, index) => new Date(firstMs + index * DAY_MS))
    .filter(hasDate)
    .map((date) => convertToInstant(Number(date), timeZone));
}

const matchWeekdays =
  (...days) =>
  (date) =>
    days.includes(date.getUTCDay());
const matchWeek = (day, week) => (date) =>
  date.getUTCDay() === day && Math.ceil(date.getUTCDate() / 7) === week;
const isLastFriday = (date) =>
  date.getUTCDay() === 5 && new Date(Number(date) + 7 * DAY_MS).getUTCDate() <= 7;

function buildEntries(instances, timeZone = TORONTO) {
  return buildPhoneEntries(instances, { nowMs: NOW_MS, timeZone, maxTitleLength: 100 });
}

function buildEntry(starts, options) {
  return buildEntries(buildInstances('Nurse', starts, options))[0];
}

describe('a single event', () => {
  test('is converted to the senior’s zone', () => {
    expect(buildEntry(['2027-01-15T02:00:00Z']).fields).toMatchObject({
      start: '2027-01-14T21:00:00',
      end: '2027-01-14T22:00:00',
      recurrence: null,
    });
  });

  test('keeps its date in any zone when it is all-day', () => {
    expect(buildEntry(['2027-01-15'], { allDay: true }).fields).toMatchObject({
      start: '2027-01-15T00:00:00',
      end: '2027-01-15T23:59:00',
    });
  });

  test.each(['2027-01-11T15:00Z', '2028-02-01T15:00Z'])('on %s is not listed', (start) => {
    expect(buildEntry([start])).toBeUndefined();
  });

  test('has a title of one line within the limit', () => {
    const [{ fields }] = buildEntries(buildInstances(` A\n${'🎂'.repeat(200)}`, ['2027-02-01']));

    expect(fields.title).toBe(`A ${'🎂'.repeat(98)}`);
  });

  test('that two calendars hold is listed once', () => {
    const instances = ['a', 'b'].flatMap((sourceId) =>
      buildInstances('Tea', ['2027-02-01'], { sourceId }),
    );

    expect(buildEntries(instances)).toHaveLength(1);
  });
});

test.each([
  ['Marc’s 45th Birthday', 'Marc’s Birthday'],
  ['45e anniversaire de Marc', 'Anniversaire de Marc'],
  ['Anniversaire de Marc (45 ans)', 'Anniversaire de Marc'],
])('the birthday "%s" repeats yearly without the age', (title, expectedTitle) => {
  const [{ fields }] = buildEntries(
    buildInstances(title, ['2027-03-03'], { allDay: true, isBirthday: true }),
  );

  expect(fields).toMatchObject({ title: expectedTitle, recurrence: 'yearly' });
});

describe('a series', () => {
  test.each([
    ['daily', 1, () => true, { recurrence: 'daily' }],
    ['daily', 1, matchWeekdays(1, 2, 3, 4, 5), { recurrence: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
    ['weekly', 1, matchWeekdays(1, 3, 5), { recurrence: 'weekly', weekdays: [1, 3, 5] }],
    ['weekly', 2, (_date, index) => index % 14 === 3, { recurrence: 'biweekly', weekdays: null }],
    [
      'monthly',
      1,
      (date) => date.getUTCDate() === 12,
      { recurrence: 'monthly', weekOfMonth: null },
    ],
    ['monthly', 1, matchWeek(2, 2), { recurrence: 'monthly', weekOfMonth: 2 }],
    ['monthly', 1, isLastFriday, { recurrence: 'monthly', weekOfMonth: -1 }],
  ])(
    '%s with interval %i gets the rule of its dates (%#)',
    (frequency, interval, hasDate, expectedRule) => {
      const { fields } = buildEntry(listStarts(hasDate), { frequency, interval });

      expect(fields).toMatchObject({ ...expectedRule, lastDate: null, exceptions: [] });
    },
  );

  test.each([
    ['every three weeks', 'weekly', 3, (_date, index) => index % 21 === 0],
    ['on the 1st and 15th', 'monthly', 1, (date) => [1, 15].includes(date.getUTCDate())],
    ['on the 31st, skipping short months', 'monthly', 1, (date) => date.getUTCDate() === 31],
    [
      'weekly, in summer only',
      'weekly',
      1,
      (date) => date.getUTCDay() === 1 && date.getUTCMonth() === 6,
    ],
    [
      'on the second Sunday of May',
      'yearly',
      1,
      (date) => date.getUTCMonth() === 4 && matchWeek(0, 2)(date),
    ],
  ])('%s cannot be copied', (_name, frequency, interval, hasDate) => {
    expect(buildEntry(listStarts(hasDate), { frequency, interval }).fields).toBeNull();
  });

  test('keeps a date that the phone cancelled', () => {
    const starts = listStarts(matchWeekdays(5)).filter((_start, index) => index !== 1);

    const { fields } = buildEntry(starts, { frequency: 'weekly' });

    expect(fields.exceptions).toEqual([{ date: '2027-01-22', override: null }]);
  });

  test('with a count ends on its last date', () => {
    const entry = buildEntry(listStarts(matchWeekdays(5)).slice(0, 3), {
      frequency: 'weekly',
      hasCount: true,
    });

    expect(entry).toMatchObject({ fields: { lastDate: '2027-01-29' }, isTruncated: false });
  });

  test('that ends before its time of day in a later year ends on the day before', () => {
    const untilMs = Date.parse('2031-06-06T09:00:00-04:00');

    const { fields } = buildEntry(listStarts(matchWeekdays(5)), { frequency: 'weekly', untilMs });

    expect(fields.lastDate).toBe('2031-06-05');
  });

  test('on another zone’s clock has the shifted weeks as changes, and ends where they are known', () => {
    const starts = listStarts(matchWeekdays(5), { time: '15:00', timeZone: 'Europe/London' });

    const { fields, isTruncated } = buildEntry(starts, { frequency: 'weekly' });

    expect(fields).toMatchObject({ start: '2027-01-15T10:00:00', lastDate: '2029-01-12' });
    expect(fields.exceptions[0]).toMatchObject({ override: { start: '2027-03-19T11:00:00' } });
    expect(isTruncated).toBe(true);
  });

  test('is copied with exactly the phone’s times, from any zone to any other', () => {
    const zone = fc.constantFrom(TORONTO, 'Europe/Paris', 'Australia/Sydney', 'Asia/Kolkata');
    const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 });
    const time = fc.constantFrom('00:30', '05:30', '14:00', '23:30');
    const range = { afterMs: NOW_MS, beforeMs: NOW_MS + 700 * DAY_MS };
    const property = fc.property(
      zone,
      zone,
      days,
      time,
      (timeZone, seniorZone, weekdays, startTime) => {
        const starts = listStarts(matchWeekdays(...weekdays), { time: startTime, timeZone });
        const [{ fields }] = buildEntries(
          buildInstances('Call', starts, { frequency: 'weekly' }),
          seniorZone,
        );
        const expectedStartsMs = starts
          .map((start) => convertToWallClock(start, seniorZone))
          .filter((ms) => ms + 3_600_000 > NOW_MS && ms < range.beforeMs);

        expect(listOccurrences([fields], range).map(({ startMs }) => startMs)).toEqual(
          expectedStartsMs,
        );
      },
    );
    fc.assert(property, { numRuns: 25 });
  });
});

describe('an earlier copy', () => {
  const buildSeriesEntry = () => buildEntry(listStarts(matchWeekdays(5)), { frequency: 'weekly' });
  const SERIES = buildEventRow({
    title: 'Nurse',
    start: '2026-06-05T10:00:00',
    end: '2026-06-05T11:00:00',
    recurrence: 'weekly',
    exceptions: [{ date: '2026-12-25', override: null }],
  });

  test('is found by its title and time when this phone did not make it', () => {
    expect(createCopyFinder([SERIES], {})(buildSeriesEntry())).toBe(SERIES);
  });

  test('is not a series that has the date of a single event', () => {
    expect(createCopyFinder([SERIES], {})(buildEntry(['2027-01-15T15:00Z']))).toBeUndefined();
  });

  test('is up to date although it began earlier', () => {
    expect(getCopyStatus(buildSeriesEntry(), SERIES, NOW_MS)).toBe('copied');
  });

  test('keeps its note, reminder and past dates when it is updated', () => {
    const copy = { ...SERIES, title: 'Visit', note: 'Side door', reminderMin: 60 };

    expect(buildCopy(buildSeriesEntry().fields, copy)).toEqual({ ...copy, title: 'Nurse' });
  });
});
