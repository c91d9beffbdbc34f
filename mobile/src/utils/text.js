export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns text on one line, ending with an ellipsis after the last word within maxLength. */
export function shortenText(text, maxLength) {
  const characters = [...text.trim().replace(/\s*\n\s*/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  const wholeWords = characters
    .slice(0, maxLength)
    .join('')
    .replace(/[ ,;:.]+[^ ]*$/, '');
  return `${wholeWords}…`;
}

/** Ends each sentence with punctuation, at which the speech engine pauses. */
export function joinSentences(sentences) {
  return sentences
    .filter(Boolean)
    .map((sentence) => (/[.!?…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

/** Counts the code points of the trimmed text, as the server does for its length limits. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Returns `required`, `maxLength` or null for text and its entry in fieldLimits. */
export function findTextViolation(text, { minLength = 0, maxLength }) {
  const characterCount = countCharacters(text);
  if (characterCount < minLength) return 'required';
  return characterCount > maxLength ? 'maxLength' : null;
}

// Punctuation and emoji can precede the letter. A word that starts with a digit has no initial.
const INITIAL_PATTERN = /^[^\p{L}\p{N}]*(\p{L}\p{M}*)/u;

/** Returns the first letter of each of the first two words of displayName that have one. */
export function getInitials(displayName) {
  return displayName
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(INITIAL_PATTERN)?.[1] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
