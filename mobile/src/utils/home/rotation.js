/**
 * @typedef {object} Rotation
 * @property {string[]} storyIds Every story in the rotation.
 * @property {string[]} visibleIds The stories on screen; the first has the largest slot.
 * @property {string[]} pendingIds The stories that the current cycle has yet to show.
 */

/** @type {Rotation} */
export const EMPTY_ROTATION = { storyIds: [], visibleIds: [], pendingIds: [] };

function excludeIds(ids, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter((id) => !excludedIdSet.has(id));
}

function shuffleIds(ids, getRandomNumber) {
  return ids
    .map((id) => ({ id, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
}

export function selectFeaturedStories(stories) {
  return stories.filter(({ featured, slideCount }) => featured && slideCount > 0);
}

/**
 * Updates rotation to the current storyIds, which are sorted newest first. New stories take the
 * first slots, and the slot of a removed story is refilled. It is deterministic and idempotent.
 */
export function reconcileRotation(rotation, storyIds, slotCount) {
  const addedIds = excludeIds(storyIds, rotation.storyIds);
  const removedIds = excludeIds(rotation.storyIds, storyIds);
  const rankedIds = [...addedIds, ...rotation.visibleIds, ...rotation.pendingIds, ...storyIds];
  const visibleIds = excludeIds([...new Set(rankedIds)], removedIds).slice(0, slotCount);
  const enteringIds = excludeIds(visibleIds, rotation.visibleIds);
  return {
    storyIds,
    visibleIds,
    pendingIds: excludeIds([...addedIds, ...rotation.pendingIds], [...removedIds, ...enteringIds]),
  };
}

/** Draws the next stories at random. A new cycle fills the slots that the current one cannot. */
export function advanceRotation(rotation, getRandomNumber) {
  const { storyIds, visibleIds, pendingIds } = rotation;
  const slotCount = visibleIds.length;
  // Stories that must stay on screen move up one slot, so that each gets the largest in turn.
  const shiftedIds = [...visibleIds.slice(1), ...visibleIds.slice(0, 1)];

  function drawIds(candidateIds, count) {
    return [
      ...shuffleIds(excludeIds(candidateIds, visibleIds), getRandomNumber),
      ...shiftedIds.filter((id) => candidateIds.includes(id)),
    ].slice(0, count);
  }

  const drawnIds = drawIds(pendingIds, slotCount);
  if (drawnIds.length === slotCount) {
    return { storyIds, visibleIds: drawnIds, pendingIds: excludeIds(pendingIds, drawnIds) };
  }
  const nextCycleIds = drawIds(excludeIds(storyIds, drawnIds), slotCount - drawnIds.length);
  return {
    storyIds,
    visibleIds: [...drawnIds, ...nextCycleIds],
    pendingIds: excludeIds(storyIds, nextCycleIds),
  };
}
