import { createLocale } from '../../../src/i18n';
import { VOCABULARIES } from '../../../src/utils/prompts/vocabularies';
import { parseVoiceAnswer } from '../../../src/utils/prompts/voiceAnswers';

test.each([
  'Yes',
  'yes please',
  'O.K.',
  'oh, all right then',
  'why not',
  'no problem',
  'I don’t mind',
  'Oui !',
  'ouais',
  'D’accord',
  "d'accord",
  'bien sur',
  'pourquoi pas',
  'oui, je ne l’ai pas vue',
])('"%s" accepts', (transcript) => {
  expect(parseVoiceAnswer(transcript, 'yesNo')).toBe('accept');
});

test.each([
  'No',
  'no thanks',
  'not now',
  'not okay',
  'it’s not really okay',
  'of course not',
  'maybe later',
  'Non merci',
  'pas d’accord',
  'je ne suis pas d’accord',
  'absolument pas',
  'pas du tout',
  'pas du tout d’accord',
  'bien sûr que non',
  'plus tard',
])('"%s" declines', (transcript) => {
  expect(parseVoiceAnswer(transcript, 'yesNo')).toBe('decline');
});

test.each([
  '',
  'yes no',
  'oui non',
  'okay but not now',
  'I’m not sure',
  'I don’t know',
  'je ne sais pas',
  'yesterday',
  'nobody',
  'Louis',
  'or no',
  'Yes, button',
  'Non, bouton',
  'and the minister told reporters this morning that yes the budget would pass',
])('"%s" is no answer', (transcript) => {
  expect(parseVoiceAnswer(transcript, 'yesNo')).toBeNull();
});

test.each([
  ['Answer', 'accept'],
  ['répondre', 'accept'],
  ['decline', 'decline'],
  ['Refuser', 'decline'],
  ['don’t answer', 'decline'],
  ['ne réponds pas', 'decline'],
  ['don’t decline', null],
  ['yes', null],
  ['oui', null],
])('for a call, "%s" gives %s', (transcript, expectedAnswer) => {
  expect(parseVoiceAnswer(transcript, 'call')).toBe(expectedAnswer);
});

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each(Object.keys(VOCABULARIES))('the %s instruction is no answer', (vocabulary) => {
    const instruction = createLocale(language).translate(`prompts.voiceHints.${vocabulary}`);
    expect(parseVoiceAnswer(instruction, vocabulary)).toBeNull();
  });
});
