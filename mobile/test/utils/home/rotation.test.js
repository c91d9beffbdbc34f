import { array, assert, double, integer, property } from 'fast-check';
import {
  advanceRotation,
  EMPTY_ROTATION,
  reconcileRotation,
  selectFeaturedStories,
} from '../../../src/utils/home/rotation';

const STEP_COUNT = 30;

function createIds(count) {
  return Array.from({ length: count }, (_, index) => `story-${index}`);
}

function createRotation(storyCount, slotCount = 3) {
  return reconcileRotation(EMPTY_ROTATION, createIds(storyCount), slotCount);
}

/** Returns visibleIds at each step, with a restart and a refetch between every two steps. */
function simulateRotation(storyIds, slotCount, randomNumbers) {
  let drawCount = 0;
  const getRandomNumber = () => randomNumbers[drawCount++ % randomNumbers.length];
  let storedRotation = JSON.stringify(EMPTY_ROTATION);
  return Array.from({ length: STEP_COUNT }, () => {
    const rotation = reconcileRotation(JSON.parse(storedRotation), [...storyIds], slotCount);
    storedRotation = JSON.stringify(advanceRotation(rotation, getRandomNumber));
    return rotation.visibleIds;
  });
}

function assertForAllRotations(checkSteps) {
  assert(
    property(
      integer({ min: 1, max: 14 }).map(createIds),
      integer({ min: 1, max: 3 }),
      array(double({ min: 0, max: 1, noNaN: true }), { minLength: 20 }),
      (storyIds, slotCount, randomNumbers) => {
        checkSteps(simulateRotation(storyIds, slotCount, randomNumbers), { storyIds, slotCount });
      },
    ),
    { seed: 9, examples: [1, 2, 7].map((count) => [createIds(count), 3, [0.7, 0.2, 0.5]]) },
  );
}

test('every slot is filled and no story is on screen twice', () => {
  assertForAllRotations((steps, { storyIds, slotCount }) => {
    const expectedCount = Math.min(slotCount, storyIds.length);
    for (const visibleIds of steps) {
      expect([visibleIds.length, new Set(visibleIds).size]).toEqual([expectedCount, expectedCount]);
    }
  });
});

test('all stories show before any repeats, across refetches and restarts', () => {
  assertForAllRotations((steps, { storyIds }) => {
    const shownIds = steps.flat();
    for (let index = 0; index < shownIds.length; index += storyIds.length) {
      const cycleIds = shownIds.slice(index, index + storyIds.length);
      expect(new Set(cycleIds).size).toBe(cycleIds.length);
    }
  });
});

test('the largest slot changes at every step when there are several stories', () => {
  assertForAllRotations((steps, { storyIds }) => {
    const changeCount = steps.slice(1).filter(([id], index) => id !== steps[index][0]).length;
    expect(changeCount).toBe(storyIds.length > 1 ? STEP_COUNT - 1 : 0);
  });
});

test('the random numbers decide which pending stories come next', () => {
  const randomNumbers = [0.9, 0.3, 0.2, 0.1];

  const { visibleIds } = advanceRotation(createRotation(7), () => randomNumbers.shift());

  expect(visibleIds).toEqual(['story-6', 'story-5', 'story-4']);
});

test('a new story takes the first slot', () => {
  const { visibleIds } = reconcileRotation(createRotation(7), ['new', ...createIds(7)], 3);

  expect(visibleIds).toEqual(['new', 'story-0', 'story-1']);
});

test('an edit that reorders the list leaves the slots unchanged', () => {
  const rotation = createRotation(7);

  const { visibleIds } = reconcileRotation(rotation, createIds(7).reverse(), 3);

  expect(visibleIds).toEqual(rotation.visibleIds);
});

test('a deleted story is replaced by a pending one', () => {
  const rotation = reconcileRotation(createRotation(5), createIds(5).slice(1), 3);

  expect(rotation).toMatchObject({
    visibleIds: ['story-1', 'story-2', 'story-3'],
    pendingIds: ['story-4'],
  });
});

test('stories that are not featured or have no slides are left out', () => {
  const stories = [
    { id: 'featured', featured: true, slideCount: 1 },
    { id: 'hidden', featured: false, slideCount: 4 },
    { id: 'empty', featured: true, slideCount: 0 },
  ];

  expect(selectFeaturedStories(stories)).toEqual([stories[0]]);
});
