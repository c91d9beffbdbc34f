export default {
  oneSender: '{{name}} sent you {{content}}.',
  twoSenders: '{{name}} and {{otherName}} sent you {{content}}.',
  manySenders: 'Your family sent you {{content}}.',
  contents: {
    photo: { one: 'a photo', other: '{{count}}\u00A0photos' },
    video: { one: 'a video', other: '{{count}}\u00A0videos' },
    mixed: 'something new',
  },
  questions: {
    photo: { one: 'See it now?', other: 'See them now?' },
    video: { one: 'See it now?', other: 'See them now?' },
    mixed: 'See it now?',
  },
  setting: { title: 'Announce new stories', subtitle: 'Asks aloud when a story arrives' },
};
