import { isLongTitle } from './isLongTitle';

// Widths are in em of the body text, so that they hold at every text size.
const TITLE_CHARACTER_WIDTH = 0.5;
const WORD_CHARACTER_WIDTH = 0.56;
const CAPTION_PADDING = 1.3;
const MIN_TILE_WIDTH = 6;
const MIN_TWO_COLUMN_WIDTH = 14;

const MIN_SECONDARY_FRACTION = 0.39;
const MAX_SECONDARY_FRACTION = 0.48;

/** Estimates the tile width in which each of titles fits lineCount lines with no word broken. */
function estimateTileWidth(titles, lineCount) {
  const textWidths = titles.flatMap((title) => [
    (title.length * TITLE_CHARACTER_WIDTH) / lineCount,
    ...title.split(/[ -]/).map((word) => word.length * WORD_CHARACTER_WIDTH),
  ]);
  return Math.max(MIN_TILE_WIDTH, CAPTION_PADDING + Math.max(...textWidths));
}

/**
 * Chooses where the secondary tiles go: `beside` the primary tile, in secondaryFraction of the
 * width; side by side `below` it; in `rows` with the photo on the left; or in a full-width `stack`.
 */
export function selectFeaturedArrangement({ widthEm, isTall, titles }) {
  const [primaryTitle, ...secondaryTitles] = titles;
  if (estimateTileWidth(secondaryTitles, 3) > widthEm * MAX_SECONDARY_FRACTION) {
    return { kind: widthEm >= MIN_TWO_COLUMN_WIDTH ? 'rows' : 'stack' };
  }
  if (isTall && secondaryTitles.length === 1 && widthEm >= MIN_TWO_COLUMN_WIDTH) {
    return { kind: 'rows' };
  }
  if (isTall || widthEm < MIN_TWO_COLUMN_WIDTH || isLongTitle(primaryTitle))
    return { kind: 'below' };
  const fraction = Math.max(
    MIN_SECONDARY_FRACTION,
    estimateTileWidth(secondaryTitles, 2) / widthEm,
  );
  return { kind: 'beside', secondaryFraction: Math.min(MAX_SECONDARY_FRACTION, fraction) };
}
