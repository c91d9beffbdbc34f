import { estimateTextWidth, resolveTextStyle, spacing } from '../../../theme';

export const GRID_GAP = spacing.lg;
// Keeps a missed call's badge, on the card's top edge, off the face and the name.
export const BADGE_CLEARANCE = spacing.md;
export const PAGE_BUTTON_SIZES = { width: 112, height: 64 };

const MAX_TEXT_SCALE = 1.6;
// The face's share of the width of a card with its text beside it; null puts the text below it.
const FACE_FRACTIONS = [null, 0.46, 0.42, 0.38];
// A word that has to shrink below this size needs a wider card.
const MIN_WORD_SIZES = { phone: 18, tablet: 22 };
// Wide enough for the button's label, and for more than one word on a line of large text.
const MIN_TEXT_WIDTH = 140;
const MIN_TEXT_WIDTH_EM = 5.4;
const MIN_FACE_SIZES = { phone: 96, tablet: 136 };
// The largest first. Each needs a face of minFaceSize, so that text never outgrows the face.
const CARD_SIZES = [
  {
    minFaceSize: 380,
    padding: 32,
    gap: 24,
    buttonHeight: 128,
    variants: ['largeDisplay', 'subtitle', 'title'],
  },
  {
    minFaceSize: 220,
    padding: 20,
    gap: 16,
    buttonHeight: 96,
    variants: ['prompt', 'subheading', 'heading'],
  },
  {
    minFaceSize: 0,
    padding: 12,
    gap: 8,
    buttonHeight: 56,
    variants: ['subtitle', 'secondary', 'body'],
  },
];

const listCounts = (maxCount) => Array.from({ length: maxCount }, (_, index) => index + 1);
const listWords = (text) => text.split(/[ -]/);

function countLines(text, fontSize, width) {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of listWords(text)) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (wordWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = width;
    }
    remainingWidth -= estimateTextWidth(`${word}-`, fontSize);
  }
  return lineCount;
}

/** Returns the height of the tallest of texts, as ScaledText sets them in width. */
function estimateHeight(texts, variant, width, layout) {
  const heights = texts.map((text) => {
    const { fontSize, lineHeight } = resolveCardText(variant, layout, text, width);
    return countLines(text, fontSize, width) * lineHeight;
  });
  return Math.max(0, ...heights);
}

export function resolveCardText(variant, { textScale, isTablet }, text, availableWidth) {
  const cardScale = Math.min(textScale, MAX_TEXT_SCALE);
  return resolveTextStyle({ variant, textScale: cardScale, isTablet, text, availableWidth });
}

function measureCard({ width, height, faceFraction, cardSize }, { names, relationships }, layout) {
  const { padding, gap, buttonHeight } = cardSize;
  const isRow = faceFraction !== null;
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding - BADGE_CLEARANCE;
  const rowFaceSize = Math.min(innerHeight, innerWidth * faceFraction);
  const textWidth = isRow ? innerWidth - rowFaceSize - padding : innerWidth;
  const [nameVariant, relationshipVariant] = cardSize.variants;
  const textHeight =
    estimateHeight(names, nameVariant, textWidth, layout) +
    estimateHeight(relationships, relationshipVariant, textWidth, layout);
  const freeHeight = innerHeight - textHeight - gap - buttonHeight;
  const faceSize = Math.floor(isRow ? rowFaceSize : Math.min(innerWidth, freeHeight - gap));
  const minWordSize = MIN_WORD_SIZES[layout.isTablet ? 'tablet' : 'phone'];
  const minTextWidth = Math.max(
    MIN_TEXT_WIDTH,
    MIN_TEXT_WIDTH_EM * resolveCardText('body', layout).fontSize,
  );
  const isWideEnough =
    textWidth >= minTextWidth &&
    [...names, ...relationships]
      .flatMap(listWords)
      .every((word) => estimateTextWidth(word, minWordSize) <= textWidth);

  return {
    ...cardSize,
    width,
    height,
    isRow,
    faceSize,
    textWidth,
    textHeight,
    spareHeight: isRow ? Math.min(freeHeight, innerHeight - faceSize) : freeHeight - gap - faceSize,
    isValid: isWideEnough && freeHeight >= 0 && faceSize >= cardSize.minFaceSize,
  };
}

/** Returns the card with the largest face that lets pageSize cards fill area. */
function selectCard(pageSize, area, texts, layout) {
  const cards = listCounts(pageSize).flatMap((columnCount) => {
    const rowCount = Math.ceil(pageSize / columnCount);
    const width = Math.floor((area.width - (columnCount - 1) * GRID_GAP) / columnCount);
    const height = Math.floor((area.height - (rowCount - 1) * GRID_GAP) / rowCount);
    return FACE_FRACTIONS.map((faceFraction) => {
      const sizedCards = CARD_SIZES.map((cardSize) =>
        measureCard({ width, height, faceFraction, cardSize }, texts, layout),
      );
      return sizedCards.find(({ isValid }) => isValid) ?? sizedCards.at(-1);
    });
  });
  return cards.sort(
    (first, second) => second.isValid - first.isValid || second.faceSize - first.faceSize,
  )[0];
}

/**
 * Fills area with one whole card for each of texts.names, on as few pages as keep the faces large.
 * With several pages it leaves space for the page button: beside the cards in a short window, and
 * otherwise below them.
 * @param {{names: string[], relationships: string[]}} texts
 * @returns {{pageSize: number, card: object, lastPageCard: object}}
 */
export function computeFaceGrid(area, texts, layout) {
  const minFaceSize = MIN_FACE_SIZES[layout.isTablet ? 'tablet' : 'phone'];
  const axis = layout.isShort ? 'width' : 'height';
  const pagedArea = { ...area, [axis]: area[axis] - PAGE_BUTTON_SIZES[axis] - GRID_GAP };

  for (let pageCount = 1; ; pageCount += 1) {
    const pageSize = Math.ceil(texts.names.length / pageCount);
    const cardArea = pageCount > 1 ? pagedArea : area;
    const card = selectCard(pageSize, cardArea, texts, layout);
    if (pageSize === 1 || (card.isValid && card.faceSize >= minFaceSize)) {
      const lastPageSize = texts.names.length % pageSize || pageSize;
      return { pageSize, card, lastPageCard: selectCard(lastPageSize, cardArea, texts, layout) };
    }
  }
}
