// voiceAnswers.js describes the keys and the pattern syntax. This includes Québec French.
const FILLERS = [
  '(oh|ah|euh|heu|hum|bon|alors|donc|là)',
  "(s'il (vous|te) plaît|merci [beaucoup|bien])",
  '(mon (chéri|grand|beau)|ma (chérie|grande|belle|fille))',
];
const WELL = '(ben|bah|eh bien)';
const YES = '[mais] (oui|ouais|ouaip)';
const OKAY = "(ok|okay|d'accord|d'ac|entendu)";
const NO = '[mais] (non|nan|[pas] pantoute)';
const NO_PROBLEM =
  "([il n'y a|il y a|y a] (pas de|aucun)|sans) (problème|problèmes|souci|soucis|trouble)";
const NOT_NOW =
  "pas (maintenant|tout de suite|encore|là|astheure|aujourd'hui|(ce|à) (matin|soir)|cet après-midi|cette fois [ci]|pour (le moment|l'instant|tout de suite))";
const LATER =
  "[peut-être|on verra [ça]] ([un peu] plus tard|tantôt|demain|tout à l'heure|une (autre|prochaine) fois|un autre (jour|moment)) [peut-être]";
const BUSY =
  "((je suis|j'suis|chu) [trop|un peu] (occupé|occupée|fatigué|fatiguée|couché|couchée|à table)|je (mange|me repose)|(je regarde|j'écoute) (la (télé|télévision|TV)|mon (programme|émission|film|feuilleton)|les (nouvelles|informations))|(je n'ai|j'ai) pas le temps|j'ai (de la visite|du monde))";
const PILLS =
  '(mes (pilules|médicaments|cachets|comprimés|gouttes)|ma pilule|mon (médicament|cachet|comprimé))';
const TAKEN = '(fait|faite|faits|faites|pris|prise|prises)';

const yesNo = {
  expected: ['oui', 'ouais', "d'accord", 'bien sûr', 'non', 'non merci', 'pas maintenant'],
  accept: [
    YES,
    `[c'est|je suis] ${OKAY}`,
    "([mais] (bien|ben) sûr [que oui]|tout à fait|très bien|bien entendu|certainement|certain|absolument|évidemment|c'est sûr)",
    '(volontiers|avec [grand] (plaisir|joie)|ça marche|bonne idée)',
    '(allez-y|vas-y|allons-y|on y va|go|envoye|enwoye|awèye|mets-en)',
    'pourquoi pas [?]',
    NO_PROBLEM,
    "(je veux bien|j'aimerais (bien|ça|beaucoup)) [[la|le|les] (voir|regarder|entendre|écouter) [ça]]",
    'ça me (tente|dit|va|ferait plaisir|plairait)',
    '((montre|montrez|lis|lisez) [la|le|les] moi [ça]|(fais|faites) voir)',
  ],
  withAccept: [
    "je [ne] l'ai (pas|jamais) [encore] (vu|vue)",
    '(je (veux|vais)|on va) [[la|le|les] (voir|regarder|écouter)] [ça]',
    "((je|on) regarde [ça]|j'écoute|j'ai (hâte|le temps|envie)|tout de suite|allez|si (tu veux|vous voulez))",
    "([c'est|ça serait|ce serait] (parfait|super|le fun)|(ça|ce) serait bien|(pas pire|quelle bonne) idée)",
  ],
  decline: [
    NO,
    NOT_NOW,
    LATER,
    "[je [ne] suis] pas [du tout|vraiment] d'accord",
    '((absolument|certainement|sûrement|surtout) pas|pas (du tout|vraiment|question)|(bien|ben) sûr que non)',
    "[j'ai|je n'ai|j'en ai|je n'en ai] pas [trop|vraiment|très] (envie|le goût)",
    '[je] [ne] (veux|préfère|pense|crois) pas',
    "(j'aime|j'aimerais) mieux pas",
    "ça [ne] (me tente|me dit|m'intéresse) (pas|rien)",
    '(laisse|laissez) (faire|tomber|moi tranquille)',
    BUSY,
  ],
  withDecline: [
    "(ça (va [aller]|ira)|je l'ai déjà (vu|vue)|il est trop tard|désolé|désolée|pas besoin|ouin|quand même)",
  ],
  // Alone, these can be a polite refusal, as "merci" can.
  fillers: [...FILLERS, WELL, "c'est (bon|beau|correct|gentil)"],
};

const acknowledge = {
  expected: ["d'accord", 'ok', 'oui', 'compris', 'merci'],
  accept: [
    YES,
    `[c'est] ${OKAY}`,
    "([j'ai|c'est] [bien] (compris|noté)|[c'est] (très bien|parfait)|c'est (bon|beau|correct)|ça marche|bien)",
    'merci [beaucoup|bien] [de me le rappeler|du rappel|pour le rappel]',
  ],
  withAccept: [
    NO_PROBLEM,
    "(je [le] sais|je m'en souviens|j'y serai|(je n'oublierai|j'oublierai) pas)",
  ],
  fillers: [...FILLERS, WELL],
};

const call = {
  expected: ['répondre', 'réponds', 'refuser', 'non', 'pas maintenant'],
  accept: ["[je [veux|vais]] (répondre|réponds|répond|répondez) [au téléphone|à l'appel|lui]"],
  withAccept: [YES, '(allô|bien sûr|vas-y|allez-y|envoye)'],
  decline: [
    NO,
    NOT_NOW,
    LATER,
    "[je] (refuser|refuse|refusez|refusé) [l'appel]",
    '(raccroche|raccrocher|raccrochez|arrête|arrêtez|annuler|surtout pas|(laisse|laissez) faire)',
    '([je] [ne] (réponds|répond|répondez) pas|[ne] pas répondre)',
    'je [ne] (veux|peux) pas [répondre|parler]',
    'je [ne] suis pas (habillé|habillée|prêt|prête|présentable)',
    BUSY,
  ],
  withDecline: ['(désolé|désolée|attends|attendez|je (rappellerai|vais rappeler))'],
  fillers: [...FILLERS, OKAY, WELL],
};

// "Oui" and "d'accord" only acknowledge the routine, and "ben fait" is praise.
const doneLater = {
  expected: ["c'est fait", 'fait', 'terminé', 'plus tard', 'pas encore'],
  accept: [
    "([[ben] c'est|tout est] [déjà] (fait|faite)|c'est [déjà] pris)",
    "[c'est|j'ai] [déjà] (terminé|fini)",
    `(je l'ai|je les ai) [déjà|tous|toutes] ${TAKEN} [tantôt]`,
    `j'ai [déjà] (pris ${PILLS}|tout (fait|pris))`,
    `je viens de ((le|la|les) (faire|prendre)|prendre ${PILLS})`,
  ],
  withAccept: ['(voilà|ça y est)'],
  decline: [
    NO,
    NOT_NOW,
    LATER,
    '(bientôt|dans (un|une|deux|cinq|dix|quinze|quelques|1|2|5|10|15) [petit|petite] (instant|moment|minute|minutes))',
    '((attends|attendez) [un peu]|[une] minute|un instant)',
    'après [le|mon] [petit] (déjeuner|dîner|souper|repas|café)',
    // The recognizer can end a result at a pause, and the "fait" after it must not stand alone.
    "[c'est|ce n'est|j'ai|je n'ai] (pas [encore]|presque) [fait|faite|fini|terminé]",
    `je [ne] (l'ai|les ai) pas [encore] [${TAKEN}]`,
    `(je vais|j'vais|je vas|m'as) ((le|la|les) (faire|prendre)|prendre ${PILLS})`,
    "(je (le|la|les) (ferai|prendrai|fais|prends)|j'y vais|j'ai oublié)",
    BUSY,
  ],
  withDecline: [WELL, '(tout de suite|désolé|désolée)'],
  fillers: [...FILLERS, `[${WELL}] ${YES}`, OKAY, "c'est (bon|beau|correct)"],
};

export default { yesNo, acknowledge, call, doneLater };
