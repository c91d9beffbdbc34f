import { spacing } from '../../theme';

export const GRID_GAP = spacing.lg;

const MIN_CARD_SIZES = { phone: { width: 240, height: 250 }, tablet: { width: 290, height: 270 } };
const MAX_CARD_COUNT_PER_AXIS = 3;
// Only a card's text grows with textScale, so the card grows by this share of it.
const TEXT_GROWTH_SHARE = 0.45;
// A narrower card would crop a landscape cover too much.
const MIN_CARD_ASPECT_RATIO = 0.75;

function countFittingCards(length, minCardLength) {
  const cardCount = Math.floor((length + GRID_GAP) / (minCardLength + GRID_GAP));
  return Math.min(MAX_CARD_COUNT_PER_AXIS, Math.max(1, cardCount));
}

function computeCardLength(length, cardCount) {
  return Math.floor((length - (cardCount - 1) * GRID_GAP) / cardCount);
}

/** Returns the pageSize of whole cards that fill area, and the cardSize of each. */
export function computeCoverGrid(area, { isTablet, textScale }) {
  const minSize = MIN_CARD_SIZES[isTablet ? 'tablet' : 'phone'];
  const growth = 1 + (textScale - 1) * TEXT_GROWTH_SHARE;
  const rowCount = countFittingCards(area.height, minSize.height * growth);
  const height = computeCardLength(area.height, rowCount);
  const minWidth = Math.max(minSize.width * growth, height * MIN_CARD_ASPECT_RATIO);
  const columnCount = countFittingCards(area.width, minWidth);
  return {
    pageSize: rowCount * columnCount,
    cardSize: { width: computeCardLength(area.width, columnCount), height },
  };
}
