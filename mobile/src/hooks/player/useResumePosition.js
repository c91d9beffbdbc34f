import { useState } from 'react';
import { findResumeIndex, updateResumePositions } from '../../utils/player/resumePositions';
import { usePersistedState } from '../sync/usePersistedState';

/**
 * Returns resumeIndex, the slide on which the story was left before the caller mounted, or null,
 * and saveResumeIndex(slideIndex), to call when the story is left.
 */
export function useResumePosition(storyId, slides) {
  const [positions, setPositions] = usePersistedState('resumePositions', []);
  const [initialPositions] = useState(positions);
  const [mountedAtMs] = useState(Date.now);

  return {
    resumeIndex: findResumeIndex(initialPositions, { storyId, slides, nowMs: mountedAtMs }),
    saveResumeIndex: (slideIndex) =>
      setPositions((currentPositions) =>
        updateResumePositions(currentPositions, { storyId, slides, slideIndex, nowMs: Date.now() }),
      ),
  };
}
