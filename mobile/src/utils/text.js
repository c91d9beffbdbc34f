export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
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

/** Returns the first character of each of the first two words of displayName. */
export function getInitials(displayName) {
  const words = displayName.normalize().trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
