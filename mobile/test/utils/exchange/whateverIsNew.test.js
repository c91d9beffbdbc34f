import { selectWhateverIsNew } from '../../../src/utils/exchange/whateverIsNew';

const STORIES = ['newest', 'middle', 'oldest'].map((id) => ({ id, slideCount: 1 }));

test.each([
  ['the newest unseen story', { newest: 5 }, 'middle'],
  ['the story seen longest ago when none is unseen', { newest: 5, middle: 9, oldest: 3 }, 'oldest'],
])('it selects %s', (_description, seenTimes, expectedId) => {
  expect(selectWhateverIsNew(STORIES, new Map(Object.entries(seenTimes))).id).toBe(expectedId);
});

test('it selects no story without slides', () => {
  expect(selectWhateverIsNew([{ id: 'empty', slideCount: 0 }], new Map())).toBeNull();
});
