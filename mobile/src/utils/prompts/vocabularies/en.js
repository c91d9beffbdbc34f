// voiceAnswers.js describes the keys and the pattern syntax.
const FILLERS = [
  '(oh|ah|um|uh|er|hmm|uh-huh|now|then|actually)',
  '(please|thanks|thank you) [very much|so much|a lot]',
  '[my] (dear|darling|love|honey|sweetheart)',
  'Veranda',
];
const YES = '(yes|yeah|yep|yup|aye|yea)';
const OKAY = '(ok|okay|okey dokey|all right|all righty|alright|alrighty|righto)';
const NO = '(no|nope|nah)';
const NOT_NOW =
  'not [right|just] (now|yet|today|tonight|this (time|minute|morning|afternoon|evening)|at (the|this) (moment|minute)|for (now|the moment))';
const LATER =
  '[maybe|perhaps] ([a bit|a little] later [on]|(another|some other|next) (time|day)|tomorrow) [maybe|perhaps]';
const BUSY =
  "(I have (visitors|company)|(I'm|I am) [too|a bit|a little|very] (busy|tired|sleepy|eating|resting|in bed|going (out|to bed)|having [my] (breakfast|lunch|dinner|supper|tea|a (nap|rest))|watching (something|[the|my] (TV|television|telly|news|show|programme|program)))) [right now|just now|at the moment]";
const STORY =
  '(it|that|this|them|one|that one|this one|a story|the (story|photo|photos|picture|pictures|message))';
const WATCH = `((see|watch|hear|listen to|look at) [${STORY}]|(have|take) a look|listen|look)`;
const PILLS =
  '[all] [my|the] [morning|evening] (pill|pills|tablet|tablets|medicine|medication|meds)';
const TASK = `(it|that|them [all]|${PILLS})`;

const yesNo = {
  expected: ['yes', 'yes please', 'okay', 'sure', 'no', 'no thanks', 'not now', 'later'],
  accept: [
    YES,
    OKAY,
    '(sure [thing]|for sure|of course|certainly|absolutely|definitely|gladly|by all means|very well|fine)',
    '(go (ahead|on|for it)|please do|with pleasure)',
    "[I don't see] why not [?]",
    'no problem [at all]',
    "I (don't|wouldn't) mind [if I do]",
    `(I'd|I would) [really] (love|like) (to [${WATCH}]|${STORY})`,
    `(love to|I want to ${WATCH})`,
    'I (think|guess|suppose) so',
    '[that] sounds (good|great|lovely|nice|fine|wonderful)',
    "(that would|that'd) be [very|really] (nice|lovely|great|good|wonderful|fine|fun)",
    `(let's|let me) ((see|watch|hear|do) ${STORY}|(have|take) a look)`,
    `(show [it to] me [${STORY}]|(play|read) ${STORY} [to me|for me]|put it on)`,
  ],
  withAccept: [
    `[I|I've|I have] (never|haven't|not) (seen|heard) ${STORY} [yet|before]`,
    `(I'll|I will|I can|let's|I want to|I'd be (happy|glad) to) [${WATCH}]`,
    "((I'm|I am) (ready|free|here|listening|not busy)|(I have|I've got) (time|nothing (else|better) to do))",
    "[I] can't wait",
    "(I (would|do)|indeed|let's go|if you (like|want)|no (worries|trouble|bother)|right (away|now))",
    "[what a|that's a] (good|great|lovely) idea",
    "[how|that's] (lovely|nice|great|good|wonderful|perfect|exciting)",
  ],
  decline: [
    `[I said] ${NO} [way]`,
    NOT_NOW,
    LATER,
    `[it's|that's] not [really] ${OKAY}`,
    '(of course|certainly|absolutely|definitely|probably|better|I think) not',
    "[I'm] not (really|at all|interested|in the mood|for me)",
    "[I'd|I would] (rather|prefer) not [to]",
    `[I] (don't|do not) [really] (want|feel like) [to] [${WATCH}|${STORY}]`,
    "I (don't|do not) think so",
    '(go away|leave me alone|leave it)',
    BUSY,
  ],
  withDecline: [
    `(I'm|I am|it's|that's|you're) (${OKAY}|good)`,
    "((I'm|I am) fine|it's too (late|early)|I (don't have|haven't got) [the] time)",
    `not (again|${STORY})`,
    `(I've|I have|I) [already|just] (seen|saw|heard|watched) ${STORY} [already|before]`,
    "([I'm] sorry|I (can't|don't|won't)|I'll pass|anyway|no need)",
  ],
  fillers: [...FILLERS, "(well|(that's|it's) fine)"],
};

const acknowledge = {
  expected: ['okay', 'yes', 'all right', 'got it', 'thank you'],
  accept: [
    YES,
    OKAY,
    "([I|I've] got it|understood|I understand|noted|will do|sure|fine|right|good|great|very (good|well))",
    '(thanks|thank you) [for (reminding me|the reminder|telling me)]',
    "I (won't|will not) forget",
  ],
  withAccept: [
    "(I (know|remember|heard [you]|will)|I'll (be (there|ready)|remember)|I haven't forgotten)",
    "(no (problem|worries)|[that's] (good|great|fine|perfect))",
  ],
  fillers: [...FILLERS, 'well'],
};

const call = {
  expected: ['answer', 'decline', 'no', 'not now'],
  accept: [
    "[I'll|I will|I (want|would like) to|I'd like to] answer [it|her|him|[the] (call|phone)]",
  ],
  withAccept: [YES, '(hello|of course|sure|go ahead [and]|pick [it] up)'],
  decline: [
    NO,
    NOT_NOW,
    LATER,
    '((decline|reject|refuse) [it|[the] call]|hang up|stop [it]|cancel)',
    "[I] (don't|do not|can't|cannot|won't) [want to] (answer|talk|speak|pick up) [it|[the] (call|phone)|to (her|him|anyone)] [right now]",
    "[I'm|I am] not (dressed|decent|ready) [yet]",
    BUSY,
  ],
  withDecline: ["([I'm] sorry|wait|not (her|him)|I'll call [her|him|you] back)"],
  fillers: [...FILLERS, OKAY, 'well'],
};

// "Yes" and "okay" only acknowledge the routine, and "well done" is praise.
// A phrase that can go on to mean the opposite, such as "I have", does not accept.
const doneLater = {
  expected: ['done', "it's done", 'I did it', 'later', 'not yet'],
  accept: [
    "[it's|it is|that's|that is|they're|I'm|I am] [all|already] (done|finished) [already]",
    "((it's|it has) [already] been done|done and dusted)",
    `[I've|I have|I] [already|just] (done|taken) ${TASK} [already]`,
    `(I [already|just] did|[I] [already|just] took) ${TASK} [already]`,
    `(I've|I have|I) [already|just] (had (them|${PILLS})|finished) [already]`,
    'I (already|just) did',
  ],
  withAccept: ['I (have|did)'],
  decline: [
    NO,
    NOT_NOW,
    `[remind me|ask me [again]] ${LATER}`,
    '(soon|shortly|in (a|one|two|five|ten|fifteen|a few|2|5|10|15) [little] (bit|while|moment|second|minute|minutes))',
    '((just|give me|wait) a (minute|moment|second)|hold on|hang on)',
    'after [my] (breakfast|lunch|dinner|supper|tea)',
    // The recognizer can end a result at a pause, and the "done" after it must not stand alone.
    "[it's|it is|I'm|I am] (not [quite]|almost|nearly) [done|finished|ready]",
    `I (haven't|have not|didn't|did not) [(done|do|taken|take|had) ${TASK}] [yet]`,
    `(I'll|I will|(I'm|I am) [just] (going to|about to)) [(do|take) ${TASK}]`,
    'I forgot',
    BUSY,
  ],
  withDecline: ["(well|but|yet|[I'm] sorry)"],
  fillers: [...FILLERS, YES, OKAY],
};

export default { yesNo, acknowledge, call, doneLater };
