import { EMPTY_FRAME_HISTORY, selectNextPage } from '../../../src/utils/photoFrame/framePages';

const NOW = new Date('2027-01-12T10:00:00Z');
const OLD_STORY = { publishedAt: '2026-06-01T10:00:00Z' };
const OTHER_OLD_STORY = { publishedAt: '2026-05-01T10:00:00Z' };
const RECENT_STORY = { publishedAt: '2027-01-11T10:00:00Z' };
const PORTRAIT_SIZE = { width: 300, height: 400 };

function buildPhoto(id, { story = OLD_STORY, ...itemFields } = {}) {
  return { story, mediaItem: { id, width: 400, height: 300, takenAt: null, ...itemFields } };
}

/** Returns the ids on each of pageCount pages, and the final history. */
function showPages(photos, pageCount, { history = EMPTY_FRAME_HISTORY, ...options } = {}) {
  const state = { pages: [], history };
  while (state.pages.length < pageCount) {
    const page = selectNextPage({
      photos,
      history: state.history,
      visibleIds: state.pages.at(-1) ?? [],
      isLandscape: true,
      now: NOW,
      random: () => 0,
      ...options,
    });
    state.pages.push(page.photos.map(({ mediaItem }) => mediaItem.id));
    state.history = page.history;
  }
  return state;
}

test('no photo repeats until all have shown, in every cycle', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const photos = ids.map((id) => buildPhoto(id));

  const shownIds = showPages(photos, 10, { random: () => 0.6 }).pages.flat();

  expect([shownIds.slice(0, 5).sort(), shownIds.slice(5).sort()]).toEqual([ids, ids]);
});

test('new photos come first, then those taken on this day in an earlier year', () => {
  const photos = [
    buildPhoto('other', { takenAt: '2020-01-13T09:00:00' }),
    buildPhoto('thisDay', { takenAt: '2020-01-12T09:00:00' }),
    buildPhoto('new', { story: RECENT_STORY }),
  ];
  expect(showPages(photos, 3).pages).toEqual([['new'], ['thisDay'], ['other']]);
});

test('a photo taken today does not count as one of an earlier year', () => {
  const photos = [buildPhoto('other'), buildPhoto('today', { takenAt: '2027-01-12T09:00:00' })];
  expect(showPages(photos, 1).pages).toEqual([['other']]);
});

test('a photo added to an old story comes before those that have shown', () => {
  const photos = [buildPhoto('a'), buildPhoto('b'), buildPhoto('c')];
  const { history } = showPages(photos, 4);
  expect(showPages([...photos, buildPhoto('added')], 1, { history }).pages).toEqual([['added']]);
});

test('a new cycle does not start with the photo on screen', () => {
  const photos = [buildPhoto('a'), buildPhoto('new', { story: RECENT_STORY })];
  expect(showPages(photos, 3).pages).toEqual([['new'], ['a'], ['new']]);
});

test('a single photo stays', () => {
  expect(showPages([buildPhoto('a')], 2).pages).toEqual([['a'], ['a']]);
});

test('a new cycle drops removed photos from the history', () => {
  const { history } = showPages([buildPhoto('removed'), buildPhoto('kept')], 2);
  const { lastCycles } = showPages([buildPhoto('kept')], 1, { history }).history;
  expect(Object.keys(lastCycles)).toEqual(['kept']);
});

describe('portraits', () => {
  const photos = [
    buildPhoto('first', PORTRAIT_SIZE),
    buildPhoto('landscape'),
    buildPhoto('otherStory', { ...PORTRAIT_SIZE, story: OTHER_OLD_STORY }),
    buildPhoto('sameStory', PORTRAIT_SIZE),
  ];

  test('share a landscape screen in pairs, from one story where possible', () => {
    expect(showPages(photos, 3).pages).toEqual([
      ['first', 'sameStory'],
      ['landscape'],
      ['otherStory'],
    ]);
  });

  test('show alone on a portrait screen', () => {
    expect(showPages(photos, 1, { isLandscape: false }).pages).toEqual([['first']]);
  });
});
