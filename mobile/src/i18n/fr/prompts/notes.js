export default {
  label: '{{name}} vous a laissé un mot',
  introduction: '{{name}} vous a laissé un mot {{time}}',
  closing: 'C’était {{name}}.',
  recording: 'Un message vocal',
  replay: 'Réécouter',
  times: {
    today: 'aujourd’hui à {{time}}',
    yesterday: 'hier à {{time}}',
    earlier: 'le {{date}} à {{time}}',
  },
};
