import { useEffect } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INITIAL_VIEWPORT, isSameViewport } from '../../utils/player/viewport';

// Slightly longer than the interval between a guided session's states, so that motion is continuous.
const FOLLOW_TIMING = { duration: 120, easing: Easing.linear };

/**
 * Returns one slide's Viewport as a shared value. While isCurrent, it moves to followedViewport if
 * there is one, and reports its first value and each change to onViewportChange. It resets when
 * the slide is left, and reports that are already queued still arrive after that.
 */
export function useViewport({ isCurrent, followedViewport, onViewportChange }) {
  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const { zoom, panX, panY } = (isCurrent && followedViewport) || INITIAL_VIEWPORT;

  useEffect(() => {
    viewport.set(withTiming({ zoom, panX, panY }, FOLLOW_TIMING));
  }, [viewport, isCurrent, zoom, panX, panY]);

  useAnimatedReaction(
    () => (isCurrent ? viewport.get() : null),
    (current, previous) => {
      if (!current || (previous && isSameViewport(current, previous))) return;
      scheduleOnRN(onViewportChange, current);
    },
  );

  return viewport;
}
