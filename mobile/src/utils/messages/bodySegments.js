const LINK_PATTERN = /((?:https?:\/\/|www\.)\S+)/i;

/** Splits body into its links and the non-empty text around them, each `{text, isLink}`. */
export function splitBody(body) {
  return body
    .split(LINK_PATTERN)
    .map((text) => ({ text: text.trim(), isLink: LINK_PATTERN.test(text) }))
    .filter(({ text }) => text !== '');
}
