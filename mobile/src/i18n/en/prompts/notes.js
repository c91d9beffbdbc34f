export default {
  label: 'A note from {{name}}',
  introduction: 'A note from {{name}}, {{time}}',
  closing: 'That was from {{name}}.',
  recording: 'A voice message',
  replay: 'Listen again',
  times: {
    today: 'today at {{time}}',
    yesterday: 'yesterday at {{time}}',
    earlier: '{{date}} at {{time}}',
  },
};
