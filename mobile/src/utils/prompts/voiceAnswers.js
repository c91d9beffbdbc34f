// A transcript is an answer only when all of it consists of known phrases that agree. One unknown
// word can reverse or question the rest ("I'm okay", "are you sure"), so it makes the whole no answer.
import en from './vocabularies/en';
import fr from './vocabularies/fr';

/**
 * @typedef {object} Vocabulary The phrases of one kind of prompt in one language. All but
 *   `expected` are patterns, in which `(a|b)` is a choice and `[a|b]` an optional choice.
 * @property {string[]} expected Plain answers that bias the recognizer.
 * @property {string[]} accept
 * @property {string[]} [decline]
 * @property {string[]} [withAccept] No answer alone, but can accompany an accepting phrase.
 * @property {string[]} [withDecline]
 * @property {string[]} fillers Can accompany either answer.
 *
 * @typedef {'yesNo'|'acknowledge'|'call'|'doneLater'} VocabularyName
 */
const VOCABULARIES = { en, fr };

// Bounds the backtracking of the regular expressions.
const MAX_ANSWER_WORD_COUNT = 14;
const PATTERN_SYNTAX = { '(': '(?:', ')': ')', '[': '(?:', ']': ')?', '|': '|', '?': '\\? ' };
const NO_MATCH_SOURCE = '(?!)';

// Compiled at first use, which keeps it out of the app's launch.
const grammars = {};

/** Removes case, accents, apostrophes and periods, as in "O.K.". */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** Drops repeats. A question mark counts as a word, so that "Done?" is not "Done". */
function splitWords(transcript) {
  const words = normalizeText(transcript).match(/[\p{L}\p{N}]+|\?/gu) ?? [];
  return words.filter((word, index) => word !== words[index - 1]);
}

/** Returns the source of a regular expression that matches one phrase under any of keys. */
function compilePhrases(vocabularyName, ...keys) {
  // Bilingual users answer in either language.
  const patterns = Object.values(VOCABULARIES).flatMap((vocabularies) =>
    keys.flatMap((key) => vocabularies[vocabularyName][key] ?? []),
  );
  if (patterns.length === 0) return NO_MATCH_SOURCE;
  const tokens = normalizeText(patterns.join('|')).match(/\w+|[()[\]|?]/g);
  return `(?:${tokens.map((token) => PATTERN_SYNTAX[token] ?? `${token} `).join('')})`;
}

/** Each expression is for words that are each followed by a space. */
function compileGrammar(vocabularyName) {
  function compileAnswer(answer, companionKey) {
    const phrase = compilePhrases(vocabularyName, answer);
    const companion = compilePhrases(vocabularyName, companionKey, 'fillers');
    return new RegExp(`^${companion}*${phrase}(?:${phrase}|${companion})*$`);
  }

  return {
    accept: compileAnswer('accept', 'withAccept'),
    decline: compileAnswer('decline', 'withDecline'),
    refusal: new RegExp(`(?:^| )${compilePhrases(vocabularyName, 'decline')}`),
  };
}

function matchesGrammar(words, vocabularyName, rule) {
  grammars[vocabularyName] ??= compileGrammar(vocabularyName);
  return grammars[vocabularyName][rule].test(`${words.join(' ')} `);
}

/**
 * @param {VocabularyName} vocabularyName
 * @returns {'accept'|'decline'|null} For doneLater, `accept` is Done and `decline` is Later.
 */
export function parseVoiceAnswer(transcript, vocabularyName) {
  const words = splitWords(transcript);
  if (words.length > MAX_ANSWER_WORD_COUNT) return null;
  const answers = ['accept', 'decline'].filter((rule) =>
    matchesGrammar(words, vocabularyName, rule),
  );
  return answers.length === 1 ? answers[0] : null;
}

/** Returns whether a declining phrase occurs anywhere in transcript, whatever surrounds it. */
export function containsRefusal(transcript, vocabularyName) {
  return matchesGrammar(splitWords(transcript), vocabularyName, 'refusal');
}

export function listExpectedPhrases(vocabularyName, language) {
  return VOCABULARIES[language][vocabularyName].expected;
}
