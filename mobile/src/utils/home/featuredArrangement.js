import { isLongTitle } from './isLongTitle';

// Widths are in em of the body text, so that they hold at every text size.
const TITLE_CHARACTER_WIDTH = 0.5;
// A word can shrink to the size of secondary text.
const WORD_SCALE = 0.9;
const CAPTION_PADDING = 1.4;
const GAP_WIDTH = 0.6;
const MIN_TILE_WIDTH = 6;
const MIN_TWO_COLUMN_WIDTH = 14;

const MIN_SECONDARY_FRACTION = 0.39;
const MAX_SECONDARY_FRACTION = 0.5;
const MAX_COMPACT_WORD_LENGTH = 12;

/** Returns whether title leaves the tiles side by side on a phone, with the events in view. */
export function isCompactTitle(title) {
  const words = title.split(/[ -]/);
  return !isLongTitle(title) && words.every((word) => word.length <= MAX_COMPACT_WORD_LENGTH);
}

/** Estimates the tile width in which each of titles fits lineCount lines with no word broken. */
function estimateTileWidth(titles, lineCount, measureWord) {
  const textWidths = titles.flatMap((title) => [
    (title.length * TITLE_CHARACTER_WIDTH) / lineCount,
    ...title.split(/[ -]/).map((word) => measureWord(word) * WORD_SCALE),
  ]);
  return Math.max(MIN_TILE_WIDTH, CAPTION_PADDING + Math.max(...textWidths));
}

/**
 * Chooses where the secondary tiles go: `beside` the primary tile, in secondaryFraction of the
 * width; side by side `below` it; in `rows` with the photo on the left; or in a full-width `stack`.
 * measureWord(word) returns a word's width in em.
 */
export function selectFeaturedArrangement({ widthEm, isTall, titles, measureWord }) {
  const [primaryTitle, ...secondaryTitles] = titles;
  const minSecondaryWidth = estimateTileWidth(secondaryTitles, 3, measureWord);
  if (minSecondaryWidth > widthEm * MAX_SECONDARY_FRACTION) {
    return { kind: widthEm >= MIN_TWO_COLUMN_WIDTH ? 'rows' : 'stack' };
  }
  if (isTall && secondaryTitles.length === 1 && widthEm >= MIN_TWO_COLUMN_WIDTH) {
    return { kind: 'rows' };
  }
  const preferredFraction = estimateTileWidth(secondaryTitles, 2, measureWord) / widthEm;
  const secondaryFraction = Math.min(
    MAX_SECONDARY_FRACTION,
    Math.max(MIN_SECONDARY_FRACTION, preferredFraction),
  );
  const primaryWidth = widthEm * (1 - secondaryFraction) - GAP_WIDTH;
  const fitsBeside =
    widthEm >= MIN_TWO_COLUMN_WIDTH &&
    !isLongTitle(primaryTitle) &&
    estimateTileWidth([primaryTitle], 3, measureWord) <= primaryWidth;
  return fitsBeside && !isTall ? { kind: 'beside', secondaryFraction } : { kind: 'below' };
}
