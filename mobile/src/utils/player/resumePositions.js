import { millisecondsInWeek } from 'date-fns/constants';

const MIN_RESUMABLE_SLIDE_COUNT = 8;
const MIN_RESUME_INDEX = 2;
const MAX_POSITION_AGE_MS = millisecondsInWeek;

/** @typedef {{storyId: string, slideKey: string, savedAtMs: number}} ResumePosition */

function isResumableIndex(slides, slideIndex) {
  return (
    slides.length >= MIN_RESUMABLE_SLIDE_COUNT &&
    slideIndex >= MIN_RESUME_INDEX &&
    slideIndex < slides.length - 1
  );
}

function listRecentPositions(positions, nowMs) {
  return positions.filter(({ savedAtMs }) => nowMs - savedAtMs < MAX_POSITION_AGE_MS);
}

/** Returns the index of the slide on which a long story was recently left, or null. */
export function findResumeIndex(positions, { storyId, slides, nowMs }) {
  const position = listRecentPositions(positions, nowMs).find((item) => item.storyId === storyId);
  const slideIndex = slides.findIndex(({ key }) => key === position?.slideKey);
  return isResumableIndex(slides, slideIndex) ? slideIndex : null;
}

/** Returns positions after the story was left on slideIndex, without those that have expired. */
export function updateResumePositions(positions, { storyId, slides, slideIndex, nowMs }) {
  const otherPositions = listRecentPositions(positions, nowMs).filter(
    (position) => position.storyId !== storyId,
  );
  if (!isResumableIndex(slides, slideIndex)) return otherPositions;
  return [...otherPositions, { storyId, slideKey: slides[slideIndex].key, savedAtMs: nowMs }];
}
