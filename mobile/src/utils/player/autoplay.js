import { estimateNarrationMs } from '../narration/speechDuration';

const MIN_SLIDE_DURATION_MS = 8000;
const SLIDE_GAP_MS = 1000;
// Autoplay cannot be stepped back once it has left the last slide.
const LAST_SLIDE_GAP_MS = 5000;
const ZOOMED_SLIDE_GAP_MS = 30_000;

function estimateAlbumNarrationMs({ mode, narration, recording }) {
  return mode === 'album' ? estimateNarrationMs({ text: narration, recording }) : 0;
}

/** Returns the least time before a slide's gap. Album narration is spread over all the slides. */
export function computeMinDisplayMs(story, slideCount) {
  const narrationShareMs = estimateAlbumNarrationMs(story) / slideCount;
  return Math.max(MIN_SLIDE_DURATION_MS, narrationShareMs) - SLIDE_GAP_MS;
}

/** Returns the delay between the end of a slide's content and the next slide. */
export function computeSlideGapMs({ isLastSlide, isZoomed }) {
  if (isZoomed) return ZOOMED_SLIDE_GAP_MS;
  return isLastSlide ? LAST_SLIDE_GAP_MS : SLIDE_GAP_MS;
}
