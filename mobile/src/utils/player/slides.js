import { canHoldSpeech } from '../narration/speechDuration';

/**
 * @typedef {object} Slide
 * @property {string} key Unique in its story, and unchanged when the story is reordered.
 * @property {object|null} mediaItem Null for an editor's unsaved item, which has previewUri.
 * @property {string|null} previewUri
 * @property {{width?: number, height?: number}} mediaSize
 * @property {boolean} isVideo
 * @property {string} caption
 * @property {object|null} recording
 */

/**
 * Returns the slides of a story or a draft, without videos that are converting or have failed.
 * Those have a null displayUrl; an unsent item has none, and plays from its local file.
 * @returns {Slide[]}
 */
export function listPlayableSlides(story) {
  const occurrenceCounts = new Map();
  return story.slides
    .filter(({ mediaItem }) => mediaItem?.displayUrl !== null)
    .map(({ mediaItem = null, sourceItem, caption = '', recording = null }) => {
      const { width, height } = mediaItem ?? sourceItem;
      const mediaKey = mediaItem?.id ?? sourceItem.externalRef;
      const occurrenceCount = (occurrenceCounts.get(mediaKey) ?? 0) + 1;
      occurrenceCounts.set(mediaKey, occurrenceCount);
      return {
        key: `${mediaKey}:${occurrenceCount}`,
        mediaItem,
        previewUri: sourceItem?.previewUri ?? null,
        mediaSize: { width, height },
        isVideo: mediaItem?.kind === 'video',
        caption,
        recording,
      };
    });
}

/** Returns `{text, recording}` for slide: the story's in album mode, and otherwise its own. */
export function selectNarration(story, slide) {
  const { text, recording } =
    story.mode === 'album'
      ? { text: story.narration, recording: story.recording }
      : { text: slide.caption, recording: slide.recording };
  return { text, recording: recording && canHoldSpeech(recording) ? recording : null };
}

/** Finds the slide at position after an edit. If it was removed, its successor takes its index. */
export function findSlideIndex(slides, { key, index }) {
  if (slides[index]?.key === key) return index;
  const movedIndex = slides.findIndex((slide) => slide.key === key);
  return movedIndex >= 0 ? movedIndex : Math.min(index, slides.length - 1);
}
