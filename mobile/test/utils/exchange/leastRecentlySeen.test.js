import { selectLeastRecentlySeen } from '../../../src/utils/exchange/leastRecentlySeen';

const STORIES = ['newest', 'middle', 'oldest'].map((id) => ({ id, slideCount: 1 }));

test.each([
  ['the newest unseen story', { newest: 5 }, 'middle'],
  ['the story seen longest ago when none is unseen', { newest: 5, middle: 9, oldest: 3 }, 'oldest'],
])('it selects %s', (_description, seenTimes, expectedId) => {
  expect(selectLeastRecentlySeen(STORIES, new Map(Object.entries(seenTimes))).id).toBe(expectedId);
});

test('it selects no story without slides', () => {
  expect(selectLeastRecentlySeen([{ id: 'empty', slideCount: 0 }], new Map())).toBeNull();
});
