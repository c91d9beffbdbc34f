export default {
  oneSender: '{{name}} vous a envoyé {{content}}.',
  twoSenders: '{{name}} et {{otherName}} vous ont envoyé {{content}}.',
  manySenders: 'Votre famille vous a envoyé {{content}}.',
  contents: {
    photo: { one: 'une photo', other: '{{count}}\u00A0photos' },
    video: { one: 'une vidéo', other: '{{count}}\u00A0vidéos' },
    mixed: 'des images',
  },
  questions: {
    photo: { one: 'La\u00A0regarder\u00A0?', other: 'Les\u00A0regarder\u00A0?' },
    video: { one: 'La\u00A0regarder\u00A0?', other: 'Les\u00A0regarder\u00A0?' },
    mixed: 'Les\u00A0regarder\u00A0?',
  },
  setting: {
    title: 'Annoncer les nouvelles histoires',
    subtitle: 'Les propose à voix haute à leur arrivée',
  },
};
