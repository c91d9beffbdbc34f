/**
 * Highest first. `story` is an open player or a playing video, `prompt` is every prompt without a
 * priority of its own, and `idle` is a screen that covers an unused Home.
 */
const PRIORITIES = ['call', 'routine', 'reminder', 'story', 'note', 'prompt', 'idle'];

/** @typedef {{priority: string, index: number}} Candidate */

export function isHigherPriority(priority, otherPriority) {
  return PRIORITIES.indexOf(priority) < PRIORITIES.indexOf(otherPriority);
}

/**
 * Returns the candidate of the highest priority, or null. Among equals, activePrompt stays, and
 * otherwise the lowest index wins. Playback is interrupted only by what interrupts a story.
 *
 * @param {{candidates: Candidate[], activePrompt: Candidate|null, hasPlayback: boolean}} state
 */
export function selectActivePrompt({ candidates, activePrompt, hasPlayback }) {
  const canBeActive = (candidate) =>
    !hasPlayback || candidate === activePrompt || !isHigherPriority('story', candidate.priority);
  const compareCandidates = (first, second) =>
    PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority) ||
    Number(second === activePrompt) - Number(first === activePrompt) ||
    first.index - second.index;

  return candidates.filter(canBeActive).sort(compareCandidates)[0] ?? null;
}
