const MAX_SHORT_TITLE_LENGTH = 40;

/** A long title is set in body text and takes the full width of its card. */
export function isLongTitle(title) {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}
