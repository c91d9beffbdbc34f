import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { advanceRotation, EMPTY_ROTATION, reconcileRotation } from '../../utils/home/rotation';
import { usePersistedState } from '../sync/usePersistedState';
import { useIsScreenReaderEnabled } from '../ui/useIsScreenReaderEnabled';

const ROTATION_INTERVAL_MS = 60_000;

/**
 * Returns the slotCount stories to show out of stories, which must not be empty.
 * setPressedStoryId(id) freezes the slots until it is called with null.
 */
export function useRotation(stories, slotCount) {
  const [storedRotation, storeRotation] = usePersistedState('featuredRotation', EMPTY_ROTATION);
  const [pressedStoryId, setPressedStoryId] = useState(null);
  const storiesById = useMemo(() => new Map(stories.map((story) => [story.id, story])), [stories]);
  // A tile that unmounts during a press never reports its release.
  const isPressed = storiesById.has(pressedStoryId);
  const isFocused = useIsFocused();
  // React Native does not report where the screen reader's focus is, so it can be on a tile
  // whenever Home is the focused screen.
  const canHaveScreenReaderFocus = useIsScreenReaderEnabled() && isFocused;
  const isPaused = isPressed || canHaveScreenReaderFocus;

  const storyIds = isPressed
    ? storedRotation.storyIds.filter((id) => storiesById.has(id))
    : [...storiesById.keys()];
  const rotation = reconcileRotation(storedRotation, storyIds, slotCount);

  useEffect(() => {
    if (JSON.stringify(rotation) !== JSON.stringify(storedRotation)) storeRotation(rotation);
  }, [rotation, storedRotation, storeRotation]);

  const showNextStories = useCallback(
    () => storeRotation(advanceRotation(storedRotation, Math.random)),
    [storedRotation, storeRotation],
  );

  // Every change to the rotation restarts the timeout, so a new story gets a full interval.
  useEffect(() => {
    if (isPaused) return undefined;
    const timeoutId = setTimeout(showNextStories, ROTATION_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isPaused, showNextStories]);

  return {
    visibleStories: rotation.visibleIds.map((id) => storiesById.get(id)),
    setPressedStoryId,
    showNextStories,
  };
}
