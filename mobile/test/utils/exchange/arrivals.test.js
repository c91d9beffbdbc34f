import { addHours } from 'date-fns';
import { createLocale } from '../../../src/i18n';
import {
  computeBacklogEndMs,
  describeArrivals,
  listDueArrivals,
  recordOffers,
} from '../../../src/utils/exchange/arrivals';

const NOON = new Date(2027, 0, 12, 12);
const ARRIVALS = [{ id: 'story' }];

function offerAt(now, offers = {}) {
  return recordOffers({ offers, arrivals: ARRIVALS, offeredStories: ARRIVALS, now });
}

test.each([
  [2, []],
  [3, ARRIVALS],
  [10, []],
  [21, ARRIVALS],
])('%d hours after an offer at noon, the due arrivals are %j', (hourCount, expectedArrivals) => {
  expect(listDueArrivals(ARRIVALS, offerAt(NOON), addHours(NOON, hourCount))).toEqual(
    expectedArrivals,
  );
});

test('a story is not offered a third time', () => {
  const offers = offerAt(addHours(NOON, 3), offerAt(NOON));

  expect(listDueArrivals(ARRIVALS, offers, addHours(NOON, 24))).toEqual([]);
});

test('the offers of a story that was seen are dropped', () => {
  const offers = offerAt(NOON);

  expect(recordOffers({ offers, arrivals: [], offeredStories: [], now: NOON })).toEqual({});
});

test('a list cached by release 1.1.0 does not define the backlog', () => {
  expect(computeBacklogEndMs([{ id: 'story' }])).toBeNull();
});

test.each([
  [[['Claire', 'photo']], 'Claire sent you a photo. See it now?'],
  [[['Claire', 'video']], 'Claire sent you a video. See it now?'],
  [[['Claire', 'photo', 'video']], 'Claire sent you something new. See it now?'],
  [
    [
      ['Claire', 'photo', 'photo'],
      ['Marc', 'photo'],
    ],
    'Claire and Marc sent you 3\u00A0photos. See them now?',
  ],
  [
    ['Claire', 'Marc', 'Julie'].map((name) => [name, 'photo']),
    'Your family sent you 3\u00A0photos. See them now?',
  ],
])('the question for %j is "%s"', (contents, expectedQuestion) => {
  const stories = contents.map(([authorName, ...kinds]) => ({
    authorName,
    slides: kinds.map((kind) => ({ mediaItem: { kind } })),
  }));

  expect(describeArrivals(stories, createLocale('en').translate)).toBe(expectedQuestion);
});
