/**
 * Returns the story for a schedule without a storyId, or null: the newest that is not in the Map
 * seenTimes, and otherwise the one that was last seen longest ago. stories are newest first.
 */
export function selectLeastRecentlySeen(stories, seenTimes) {
  const getSeenMs = ({ id }) => seenTimes.get(id) ?? 0;
  return stories
    .filter(({ slideCount }) => slideCount > 0)
    .reduce((best, story) => (best && getSeenMs(best) <= getSeenMs(story) ? best : story), null);
}
