import { format } from 'date-fns';
import { millisecondsInWeek } from 'date-fns/constants';
import { getSentDate } from '../stories/getSentDate';

/**
 * @typedef {object} FramePhoto
 * @property {object} mediaItem
 * @property {string} caption
 * @property {object} story Its summary.
 *
 * @typedef {object} FrameHistory A cycle shows every photo once.
 * @property {number} cycle
 * @property {Record<string, number>} lastCycles The last cycle that showed each media item id.
 */

export const EMPTY_FRAME_HISTORY = { cycle: 1, lastCycles: {} };

const MAX_NEW_STORY_AGE_MS = millisecondsInWeek;

function isPortrait({ mediaItem }) {
  return mediaItem.height > mediaItem.width;
}

/** takenAt is a wall-clock time in ISO format, and today is `yyyy-MM-dd`. */
function wasTakenOnThisDay({ takenAt }, today) {
  return takenAt?.slice(5, 10) === today.slice(5) && takenAt < today;
}

/**
 * Returns the photos that this cycle has not shown, in groups of descending priority: those of
 * recent stories that no cycle has shown, those of this day in an earlier year, the others that no
 * cycle has shown, and the rest.
 */
function groupRemainingPhotos(photos, { cycle, lastCycles }, now) {
  const today = format(now, 'yyyy-MM-dd');
  const groups = { recent: [], thisDay: [], neverShown: [], other: [] };

  function getGroupName({ mediaItem, story }) {
    const isNeverShown = !lastCycles[mediaItem.id];
    if (isNeverShown && now - getSentDate(story) < MAX_NEW_STORY_AGE_MS) return 'recent';
    if (wasTakenOnThisDay(mediaItem, today)) return 'thisDay';
    return isNeverShown ? 'neverShown' : 'other';
  }

  for (const photo of photos) {
    if (lastCycles[photo.mediaItem.id] !== cycle) groups[getGroupName(photo)].push(photo);
  }
  return groups;
}

/** Also drops the ids that are not in photos, so that the history does not grow. */
function startNextCycle({ cycle }, photos) {
  const entries = photos.map(({ mediaItem }) => [mediaItem.id, cycle]);
  return { cycle: cycle + 1, lastCycles: Object.fromEntries(entries) };
}

/** Prefers a portrait of the same story. */
function findSecondPortrait(firstPhoto, candidates) {
  const portraits = candidates.filter((photo) => photo !== firstPhoto && isPortrait(photo));
  return portraits.find(({ story }) => story === firstPhoto.story) ?? portraits[0];
}

/**
 * Returns the one or two photos to show next, and the history that includes them.
 *
 * @param {object} options
 * @param {FramePhoto[]} options.photos Not empty, newest story first, each media item once.
 * @param {FrameHistory} options.history
 * @param {string[]} options.visibleIds A new cycle does not start with these, if it has others.
 * @param {boolean} options.isLandscape Lets two portraits share the page.
 * @param {Date} options.now
 * @param {() => number} options.random
 * @returns {{photos: FramePhoto[], history: FrameHistory}}
 */
export function selectNextPage({ photos, history, visibleIds, isLandscape, now, random }) {
  const isCycleComplete = photos.every(
    ({ mediaItem }) => history.lastCycles[mediaItem.id] === history.cycle,
  );
  const { cycle, lastCycles } = isCycleComplete ? startNextCycle(history, photos) : history;
  const hiddenPhotos = photos.filter(({ mediaItem }) => !visibleIds.includes(mediaItem.id));
  const eligiblePhotos = isCycleComplete && hiddenPhotos.length > 0 ? hiddenPhotos : photos;
  const groups = groupRemainingPhotos(eligiblePhotos, { cycle, lastCycles }, now);

  const firstGroup = Object.values(groups).find((group) => group.length > 0);
  const firstPhoto = groups.recent[0] ?? firstGroup[Math.floor(random() * firstGroup.length)];
  const secondPhoto =
    isLandscape &&
    isPortrait(firstPhoto) &&
    findSecondPortrait(firstPhoto, Object.values(groups).flat());
  const pagePhotos = secondPhoto ? [firstPhoto, secondPhoto] : [firstPhoto];
  const shownEntries = pagePhotos.map(({ mediaItem }) => [mediaItem.id, cycle]);

  return {
    photos: pagePhotos,
    history: { cycle, lastCycles: { ...lastCycles, ...Object.fromEntries(shownEntries) } },
  };
}
