import { computeNoteExpiry } from '../../../src/utils/send/sendDraft';

test.each([
  ["the senior's date, not UTC's", '2027-03-02T02:00Z', 1, '2027-03-02T05:00Z'],
  ['a later date', '2027-03-01T17:00Z', 2, '2027-03-03T05:00Z'],
  ['a date after a clock change', '2027-03-10T17:00Z', 7, '2027-03-17T04:00Z'],
])('a note expires at the end of %s', (_description, now, dayCount, expectedExpiry) => {
  expect(computeNoteExpiry(new Date(now), dayCount, 'America/Toronto')).toEqual(
    new Date(expectedExpiry),
  );
});
