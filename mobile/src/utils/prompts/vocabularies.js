/**
 * The spoken phrases of each kind of prompt, by language. The longest match wins, so a `neutral`
 * phrase hides the answer word inside it. A `denial` declines, and also acts as a negation.
 */
export const VOCABULARIES = {
  yesNo: {
    en: {
      accept: [
        'yes',
        'yeah',
        'yep',
        'yup',
        'ok',
        'okay',
        'sure',
        'all right',
        'alright',
        'of course',
        'certainly',
        'absolutely',
        'go ahead',
        'why not',
        'no problem',
        'love to',
        "don't mind",
      ],
      decline: [
        'no',
        'nope',
        'nah',
        'not now',
        'not right now',
        'not today',
        'not yet',
        'rather not',
        "don't want",
        'later',
        'another time',
      ],
      denial: ['not really', 'not at all'],
      neutral: ['not sure', 'not so sure', 'not really sure', 'no idea'],
    },
    fr: {
      accept: [
        'oui',
        'ouais',
        'ok',
        'okay',
        "d'accord",
        'bien sûr',
        'volontiers',
        'avec plaisir',
        'certainement',
        'absolument',
        'je veux bien',
        'allez-y',
        'vas-y',
        'allons-y',
        'pourquoi pas',
        'pas de problème',
      ],
      decline: [
        'non',
        'nan',
        'pas maintenant',
        "pas aujourd'hui",
        'pas tout de suite',
        'pas encore',
        'pas envie',
        'veux pas',
        'bien sûr que non',
        'plus tard',
        'une autre fois',
      ],
      denial: ['pas vraiment', 'pas du tout'],
      neutral: ['sais pas'],
    },
  },
  acknowledge: {
    en: {
      accept: ['ok', 'okay', 'yes', 'all right', 'alright', 'got it', 'thanks', 'thank you'],
      decline: [],
    },
    fr: { accept: ["d'accord", 'ok', 'oui', 'ouais', 'compris', 'entendu', 'merci'], decline: [] },
  },
  call: {
    en: {
      accept: ['answer'],
      decline: ['decline'],
      neutral: ["don't decline", 'not decline', 'no answer'],
    },
    fr: {
      accept: ['répondre', 'réponds', 'répond', 'répondez'],
      decline: ['refuser', 'refuse', 'refusez'],
      neutral: ['pas refuser', 'refuse pas', 'refusez pas'],
    },
  },
};

export const NEGATION_WORDS = ['not', "don't", "can't", 'never', 'pas', 'jamais'];

/** Words of the app's own instruction ("Say yes or no") and of a screen reader ("Yes, button"). */
export const ECHO_WORDS = ['say', 'or', 'button', 'dites', 'ou', 'bouton'];
