import { estimateTextWidth, resolveTextStyle, spacing } from '../../../theme';

export const GRID_GAP = spacing.lg;
// Keeps a missed call's badge, on the card's top edge, off the avatar and the name.
export const BADGE_CLEARANCE = spacing.md;
export const PAGE_BUTTON_SIZES = { width: 112, height: 64 };

const MAX_TEXT_SCALE = 1.6;
// The avatar's share of the width of a card with its text beside it; null puts the text below it.
const AVATAR_FRACTIONS = [null, 0.46, 0.42, 0.38];
// A word that has to shrink below this size needs a wider card.
const MIN_WORD_SIZES = { phone: 18, tablet: 22 };
// Wide enough for the button's label, and for more than one word on a line of large text.
const MIN_TEXT_WIDTH = 140;
const MIN_TEXT_WIDTH_EM = 5.4;
const MIN_AVATAR_SIZES = { phone: 96, tablet: 136 };
// The largest first. Each needs an avatar of minAvatarSize, so that text never outgrows the avatar.
const CARD_SIZES = [
  {
    minAvatarSize: 380,
    padding: 32,
    gap: 24,
    buttonHeight: 128,
    variants: ['largeDisplay', 'subtitle', 'title'],
  },
  {
    minAvatarSize: 220,
    padding: 20,
    gap: 16,
    buttonHeight: 96,
    variants: ['prompt', 'subheading', 'heading'],
  },
  {
    minAvatarSize: 0,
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

function measureCard(
  { width, height, avatarFraction, cardSize },
  { names, relationships },
  layout,
) {
  const { padding, gap, buttonHeight } = cardSize;
  const isRow = avatarFraction !== null;
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding - BADGE_CLEARANCE;
  const rowAvatarSize = Math.min(innerHeight, innerWidth * avatarFraction);
  const textWidth = isRow ? innerWidth - rowAvatarSize - padding : innerWidth;
  const [nameVariant, relationshipVariant] = cardSize.variants;
  const textHeight =
    estimateHeight(names, nameVariant, textWidth, layout) +
    estimateHeight(relationships, relationshipVariant, textWidth, layout);
  const freeHeight = innerHeight - textHeight - gap - buttonHeight;
  const avatarSize = Math.floor(isRow ? rowAvatarSize : Math.min(innerWidth, freeHeight - gap));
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
    avatarSize,
    textWidth,
    textHeight,
    spareHeight: isRow
      ? Math.min(freeHeight, innerHeight - avatarSize)
      : freeHeight - gap - avatarSize,
    isValid: isWideEnough && freeHeight >= 0 && avatarSize >= cardSize.minAvatarSize,
  };
}

/** Returns the card with the largest avatar that lets pageSize cards fill area. */
function selectCard(pageSize, area, texts, layout) {
  const cards = listCounts(pageSize).flatMap((columnCount) => {
    const rowCount = Math.ceil(pageSize / columnCount);
    const width = Math.floor((area.width - (columnCount - 1) * GRID_GAP) / columnCount);
    const height = Math.floor((area.height - (rowCount - 1) * GRID_GAP) / rowCount);
    return AVATAR_FRACTIONS.map((avatarFraction) => {
      const sizedCards = CARD_SIZES.map((cardSize) =>
        measureCard({ width, height, avatarFraction, cardSize }, texts, layout),
      );
      return sizedCards.find(({ isValid }) => isValid) ?? sizedCards.at(-1);
    });
  });
  return cards.sort(
    (first, second) => second.isValid - first.isValid || second.avatarSize - first.avatarSize,
  )[0];
}

/**
 * Fills area with one whole card for each of texts.names, on as few pages as keep the avatars large.
 * With several pages it leaves space for the page button: beside the cards in a short window, and
 * otherwise below them.
 * @param {{names: string[], relationships: string[]}} texts
 * @returns {{pageSize: number, card: object, lastPageCard: object}}
 */
export function computeAvatarGrid(area, texts, layout) {
  const minAvatarSize = MIN_AVATAR_SIZES[layout.isTablet ? 'tablet' : 'phone'];
  const axis = layout.isShort ? 'width' : 'height';
  const pagedArea = { ...area, [axis]: area[axis] - PAGE_BUTTON_SIZES[axis] - GRID_GAP };

  for (let pageCount = 1; ; pageCount += 1) {
    const pageSize = Math.ceil(texts.names.length / pageCount);
    const cardArea = pageCount > 1 ? pagedArea : area;
    const card = selectCard(pageSize, cardArea, texts, layout);
    if (pageSize === 1 || (card.isValid && card.avatarSize >= minAvatarSize)) {
      const lastPageSize = texts.names.length % pageSize || pageSize;
      return { pageSize, card, lastPageCard: selectCard(lastPageSize, cardArea, texts, layout) };
    }
  }
}
