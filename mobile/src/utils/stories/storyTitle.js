import { shortenText } from '../text';

// A longer title needs more than two lines on the senior's Home.
const MAX_SUGGESTED_LENGTH = 40;
// A full stop after a shorter word is more often that of "Dr." or "St." than a sentence's end.
const SENTENCE_END_PATTERN = /([\p{L}\p{N}]{4}\.|[!?…]+)\s|\n/u;
const LETTER_PATTERN = /\p{L}/u;
const URL_PATTERN = /https?:\/\/\S+/g;

function extractFirstSentence(text) {
  const match = SENTENCE_END_PATTERN.exec(text);
  const sentence = match ? text.slice(0, match.index + match[0].length) : text;
  return sentence.trim().replace(/(\p{L}{2}|\p{N})\.$/u, '$1');
}

/** Returns the first sentence of text, shortened, or fallbackTitle when it has no words. */
export function suggestTitle(text, fallbackTitle) {
  const sentence = extractFirstSentence(text.replace(URL_PATTERN, '').trim());
  return LETTER_PATTERN.test(sentence)
    ? shortenText(sentence, MAX_SUGGESTED_LENGTH)
    : fallbackTitle;
}
