import { createLocale } from '../../../src/i18n';
import {
  convertToDisplayTime,
  convertToInstant,
  convertToWallClock,
  formatWallClock,
  parseWallClock,
} from '../../../src/utils/calendar/wallClock';

test.each([
  ['America/Toronto', '2027-01-12T22:00:00'],
  ['Europe/London', '2027-01-13T03:00:00'],
  ['Asia/Kathmandu', '2027-01-13T08:45:00'],
])('03:00 UTC in %s reads %s', (timeZone, expectedTime) => {
  const wallClockMs = convertToWallClock(new Date('2027-01-13T03:00:00Z'), timeZone);

  expect(formatWallClock(wallClockMs)).toBe(expectedTime);
});

test.each([
  ['a skipped time is later by the gap', '2027-03-14T02:30', '2027-03-14T03:30:00-04:00'],
  ['a repeated time is its first instant', '2027-11-07T01:30', '2027-11-07T01:30:00-04:00'],
  ['a later time has the new offset', '2027-11-07T02:30', '2027-11-07T02:30:00-05:00'],
])('on the day of a clock change, %s', (_description, time, expectedInstant) => {
  expect(convertToInstant(parseWallClock(time), 'America/Toronto')).toEqual(
    new Date(expectedInstant),
  );
});

test('a time that a clock change skips is displayed unchanged', () => {
  const date = convertToDisplayTime(parseWallClock('2027-03-14T02:30'));

  expect(createLocale('en').formatTime(date)).toBe('2:30\u00A0a.m.');
});
