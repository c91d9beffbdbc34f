import { millisecondsInDay } from 'date-fns/constants';
import { convertToInstant, convertToWallClock, getDayStart } from '../calendar/wallClock';
import { suggestTitle } from '../stories/storyTitle';

/**
 * The state of the Send screen, which is plain JSON. With slides it becomes a story, else a note.
 * @typedef {object} SendDraft
 * @property {string} text
 * @property {object | null} recording
 * @property {object[]} slides The selected photos and videos, in order.
 * @property {object[]} importedSlides Those from the camera, the system picker or another app. They
 *   stay listed when they are deselected, because the gallery may not have them.
 * @property {number} dayCount The senior's dates on which a note is shown, from today.
 */

/** @type {SendDraft} */
export const EMPTY_SEND_DRAFT = {
  text: '',
  recording: null,
  slides: [],
  importedSlides: [],
  dayCount: 1,
};

export const NOTE_DAY_COUNTS = [1, 2, 3, 7];

export function hasMessage({ text, recording }) {
  return Boolean(text.trim() || recording);
}

/** Whether discarding draft would lose more than a selection from the gallery. */
export function hasUnsavedContent(draft) {
  return hasMessage(draft) || draft.importedSlides.length > 0;
}

/** Returns the midnight in timeZone that ends the last of dayCount dates, from that of now. */
export function computeNoteExpiry(now, dayCount, timeZone) {
  const dayStartMs = getDayStart(convertToWallClock(now, timeZone));
  return convertToInstant(dayStartMs + dayCount * millisecondsInDay, timeZone);
}

/** Returns the StoryDraft of saveStory. The message of several photos narrates all of them. */
export function buildSentStory({ slides, recording, ...draft }, fallbackTitle) {
  const text = draft.text.trim();
  const title = suggestTitle(text, fallbackTitle);
  return slides.length === 1
    ? { title, mode: 'photo', slides: [{ ...slides[0], caption: text, recording }] }
    : { title, mode: 'album', narration: text, recording, slides };
}
