import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createLocale } from '../../../src/i18n';
import {
  containsRefusal,
  listExpectedPhrases,
  parseVoiceAnswer,
} from '../../../src/utils/prompts/voiceAnswers';

const VOCABULARY_NAMES = ['yesNo', 'acknowledge', 'call', 'doneLater'];

// A label with "?" is a meaning that is too indirect to require, but must never be reversed.
const ALLOWED_ANSWERS = {
  accept: ['accept'],
  decline: ['decline'],
  'accept?': ['accept', null],
  'decline?': ['decline', null],
  none: [null],
};

// The phrases are model-written and model-labelled, and are not recordings.
const LABELLED_PHRASES = readFileSync(path.join(__dirname, 'spokenPhrases.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'));

test.each(LABELLED_PHRASES)('%s, %s, %s: "%s"', (vocabulary, _locale, label, phrase) => {
  expect(ALLOWED_ANSWERS[label]).toContain(parseVoiceAnswer(phrase, vocabulary));
});

test.each(VOCABULARY_NAMES)('an empty transcript is no answer in %s', (vocabulary) => {
  expect(parseVoiceAnswer('', vocabulary)).toBeNull();
});

test.each([
  ['yesNo', 'not'],
  ['yesNo', 'pas'],
  ['call', 'don’t'],
  ['doneLater', 'not'],
  ['doneLater', 'pas'],
])('in %s, "%s" before an accepting phrase never accepts', (vocabulary, negation) => {
  const acceptedPhrases = LABELLED_PHRASES.filter(
    ([name, , label]) => name === vocabulary && label === 'accept',
  )
    .map(([, , , phrase]) => `${negation} ${phrase}`)
    .filter((phrase) => parseVoiceAnswer(phrase, vocabulary) === 'accept');

  expect(acceptedPhrases).toEqual([]);
});

test.each(['no', 'oh no who is that now', 'not now I am in the bath', 'ah non, qui est-ce'])(
  '"%s" contains a refusal of a call',
  (transcript) => {
    expect(containsRefusal(transcript, 'call')).toBe(true);
  },
);

test.each(['nobody knows', 'il ne fait pas chaud', 'hello Claire'])(
  '"%s" contains no refusal of a call',
  (transcript) => {
    expect(containsRefusal(transcript, 'call')).toBe(false);
  },
);

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each(VOCABULARY_NAMES)('the %s instruction is no answer', (vocabulary) => {
    const instruction = createLocale(language).translate(`prompts.voiceHints.${vocabulary}`);
    expect(parseVoiceAnswer(instruction, vocabulary)).toBeNull();
  });

  test.each(VOCABULARY_NAMES)('each phrase that biases %s is an answer', (vocabulary) => {
    const answers = listExpectedPhrases(vocabulary, language).map((phrase) =>
      parseVoiceAnswer(phrase, vocabulary),
    );
    expect(answers).toContain('accept');
    expect(answers).not.toContain(null);
  });
});
