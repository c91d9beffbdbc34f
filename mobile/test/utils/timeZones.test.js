import { getTimeZoneCity, hasSameOffsets, resolveTimeZone } from '../../src/utils/timeZones';

const { DateTimeFormat } = Intl;

function rejectTimeZone(rejectedName) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === rejectedName) throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test('keeps a name that Intl accepts', () => {
  expect(resolveTimeZone('America/Montreal')).toBe('America/Montreal');
});

test('replaces a rejected name with its alias', () => {
  rejectTimeZone('Asia/Kolkata');

  expect(resolveTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

test('replaces an unknown name with the zone of the device', () => {
  expect(resolveTimeZone('Europe/Unknown')).toBe(new DateTimeFormat().resolvedOptions().timeZone);
});

test.each([
  ['America/New_York', 'New York'],
  ['Etc/GMT+5', 'GMT−5'],
  ['Etc/GMT-10', 'GMT+10'],
  ['Etc/GMT+0', 'GMT+0'],
])('names %s as %s', (timeZone, expectedName) => {
  expect(getTimeZoneCity(timeZone)).toBe(expectedName);
});

test.each([
  ['America/Montreal', 'America/Toronto', true],
  ['Europe/Brussels', 'Europe/Paris', true],
  ['America/Phoenix', 'America/Denver', false],
  ['Europe/London', 'America/Toronto', false],
])('hasSameOffsets(%s, %s) is %s', (firstTimeZone, secondTimeZone, expected) => {
  expect(hasSameOffsets(firstTimeZone, secondTimeZone)).toBe(expected);
});
