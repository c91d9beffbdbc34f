import { millisecondsInHour } from 'date-fns/constants';
import { isRepeatDue } from '../prompts/repeatTime';

/**
 * How often the prompt has asked about a story, by story id.
 * @typedef {Object<string, {count: number, repeatAtMs: number}>} Offers
 */

export const ARRIVAL_REPEAT_DELAY_MS = 3 * millisecondsInHour;
const MAX_OFFER_COUNT = 2;

function getPublishedMs({ publishedAt }) {
  return publishedAt ? Date.parse(publishedAt) : 0;
}

/**
 * Returns the time up to which stories are the device's backlog. It depends on no clock of the
 * device. It is null for a list that release 1.1.0 cached, which has no publishedAt.
 */
export function computeBacklogEndMs(stories) {
  if (stories.some(({ publishedAt }) => publishedAt === undefined)) return null;
  return Math.max(0, ...stories.map(getPublishedMs));
}

/** Lists the unseen stories that others published after the backlog, oldest first. */
export function listArrivals({ stories, unseenIds, backlogEndMs, userId }) {
  return stories
    .filter(({ id, authorId }) => unseenIds.has(id) && authorId !== userId)
    .filter((story) => getPublishedMs(story) > backlogEndMs)
    .sort((first, second) => getPublishedMs(first) - getPublishedMs(second));
}

/** Lists those of arrivals that were never offered, or once and long enough ago. */
export function listDueArrivals(arrivals, offers, now) {
  return arrivals.filter(({ id }) => {
    const offer = offers[id];
    return !offer || (offer.count < MAX_OFFER_COUNT && isRepeatDue(offer.repeatAtMs, now));
  });
}

/** Returns offers with one more for each of offeredStories, and none for a story outside arrivals. */
export function recordOffers({ offers, arrivals, offeredStories, now }) {
  const repeatAtMs = now.getTime() + ARRIVAL_REPEAT_DELAY_MS;
  return Object.fromEntries([
    ...arrivals.filter(({ id }) => offers[id]).map(({ id }) => [id, offers[id]]),
    ...offeredStories.map(({ id }) => [id, { count: (offers[id]?.count ?? 0) + 1, repeatAtMs }]),
  ]);
}

/** "Claire sent you a photo. See it now?" for stories, which are details with their slides. */
export function describeArrivals(stories, translate) {
  const names = [...new Set(stories.map(({ authorName }) => authorName))];
  const kinds = stories.flatMap(({ slides }) => slides.map(({ mediaItem }) => mediaItem.kind));
  const kind = new Set(kinds).size === 1 ? kinds[0] : 'mixed';
  const count = kinds.length;
  const senderKey = ['oneSender', 'twoSenders'][names.length - 1] ?? 'manySenders';
  const statement = translate(`prompts.arrivals.${senderKey}`, {
    name: names[0],
    otherName: names[1],
    content: translate(`prompts.arrivals.contents.${kind}`, { count }),
  });
  return `${statement} ${translate(`prompts.arrivals.questions.${kind}`, { count })}`;
}
