import { ECHO_WORDS, NEGATION_WORDS, VOCABULARIES } from './vocabularies';

// A longer transcript is conversation or television.
const MAX_ANSWER_WORD_COUNT = 10;
const NEGATION_LOOKBEHIND_COUNT = 2;

/** Splits text into lower-case words without accents, apostrophes or punctuation. */
function splitWords(text) {
  const plainText = text.normalize('NFD').replace(/[\u0300-\u036f'’.]/g, '');
  return plainText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

const negationWords = NEGATION_WORDS.flatMap(splitWords);

/** Lists the phrases of every language, longest first: bilingual users answer in either. */
function listPhrases(vocabulary) {
  return Object.values(VOCABULARIES[vocabulary])
    .flatMap(Object.entries)
    .flatMap(([intent, texts]) => texts.map((text) => ({ intent, words: splitWords(text) })))
    .sort((first, second) => second.words.length - first.words.length);
}

/** Maps words to tokens: one intent for each phrase, and `negation` or `neutral` for other words. */
function tokenizeWords(words, phrases) {
  if (words.length === 0) return [];
  const phrase = phrases.find((candidate) =>
    candidate.words.every((word, index) => word === words[index]),
  );
  const token = phrase?.intent ?? (negationWords.includes(words[0]) ? 'negation' : 'neutral');
  return [token, ...tokenizeWords(words.slice(phrase?.words.length ?? 1), phrases)];
}

/** A negation precedes its phrase ("not okay") or directly follows it ("ne réponds pas"). */
function applyNegation(token, index, tokens) {
  const nearbyTokens = tokens.slice(Math.max(0, index - NEGATION_LOOKBEHIND_COUNT), index + 2);
  const isNegated = nearbyTokens.includes('negation') || nearbyTokens.includes('denial');
  return token === 'denial' || (token === 'accept' && isNegated) ? 'decline' : token;
}

/**
 * @param {'yesNo'|'call'} vocabulary
 * @returns {'accept'|'decline'|null} null when transcript holds neither answer, or both.
 */
export function parseVoiceAnswer(transcript, vocabulary) {
  const words = splitWords(transcript);
  if (words.length > MAX_ANSWER_WORD_COUNT) return null;
  if (words.some((word) => ECHO_WORDS.includes(word))) return null;

  const tokens = tokenizeWords(words, listPhrases(vocabulary)).map(applyNegation);
  const answers = ['accept', 'decline'].filter((answer) => tokens.includes(answer));
  return answers.length === 1 ? answers[0] : null;
}

/** Returns the phrases that bias the recognizer. */
export function listExpectedPhrases(vocabulary, language) {
  const { accept, decline } = VOCABULARIES[vocabulary][language];
  return [...accept, ...decline];
}
