export default {
  voiceHints: {
    yesNo: 'Dites «\u00A0oui\u00A0» ou «\u00A0non\u00A0»',
    acknowledge: 'Dites «\u00A0d’accord\u00A0»',
    call: 'Dites «\u00A0répondre\u00A0» ou «\u00A0refuser\u00A0»',
  },
  story: {
    question: 'Regarder une histoire\u00A0?',
    author: 'Par {{name}}',
    summary: '{{title}}, par {{name}}.',
  },
};
