// Splits scrolling content into pages that cut neither a line of text nor a row.

/**
 * @typedef {object} Span The vertical extent of a text or a row, from the top of the content.
 * @property {number} top
 * @property {number} bottom
 * @property {number} [lineHeight] A text has it, and can break between its lines.
 */

const OFFSET_TOLERANCE = 1;
// A row is split between its lines when keeping it whole would leave a page emptier than this.
const MIN_PAGE_FRACTION = 0.5;

function splitIntoLines({ top, bottom, lineHeight }) {
  return Array.from({ length: Math.round((bottom - top) / lineHeight) }, (_value, index) => ({
    top: top + index * lineHeight,
    bottom: top + (index + 1) * lineHeight,
  }));
}

/** Returns the offsets from minOffset to maxOffset that cut no span, or else no line. */
function listBreaks(spans, minOffset, maxOffset) {
  const lines = spans.filter(({ lineHeight }) => lineHeight).flatMap(splitIntoLines);
  const rows = spans.filter(({ lineHeight }) => !lineHeight);
  const offsets = [...lines, ...rows]
    .flatMap(({ top, bottom }) => [top, bottom])
    .concat(minOffset, maxOffset)
    .filter((offset) => offset >= minOffset && offset <= maxOffset);
  const isOutside = (boxes) => (offset) =>
    boxes.every(
      ({ top, bottom }) => offset <= top + OFFSET_TOLERANCE || offset >= bottom - OFFSET_TOLERANCE,
    );

  const lineBreaks = offsets.filter(isOutside(lines));
  const rowBreaks = lineBreaks.filter(isOutside(rows));
  return [rowBreaks, lineBreaks, offsets].find((breaks) => breaks.length > 0);
}

/** Returns the offset at which the page that starts at pageTop ends. */
export function findPageBottom({ spans, contentHeight, viewportHeight }, pageTop) {
  const maxBottom = pageTop + viewportHeight;
  if (maxBottom >= contentHeight) return contentHeight;
  return Math.max(...listBreaks(spans, pageTop + viewportHeight * MIN_PAGE_FRACTION, maxBottom));
}

/** Returns the top of the page after that at pageTop. The last page repeats rows to fill itself. */
export function findNextPageTop(layout, pageTop) {
  const pageBottom = findPageBottom(layout, pageTop);
  const minLastPageTop = layout.contentHeight - layout.viewportHeight;
  if (pageBottom <= minLastPageTop) return pageBottom;
  return Math.min(...listBreaks(layout.spans, minLastPageTop, pageBottom));
}
