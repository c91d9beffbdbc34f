export default {
  voiceHints: {
    yesNo: 'Say “yes” or “no”',
    acknowledge: 'Say “okay”',
    call: 'Say “answer” or “decline”',
  },
  story: {
    question: 'Watch a story now?',
    author: 'From {{name}}',
    summary: '{{title}}, from {{name}}.',
  },
};
