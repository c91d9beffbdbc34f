export default {
  channelName: 'Stories, reminders and calls',
  summary: { title: 'News from your family', body: 'Several notices arrived while you were away.' },
  permission: {
    title: 'Turn on notifications?',
    purpose: 'Know when you get an answer, when a story is added, or when a device needs charging.',
    accept: 'Turn on',
    dismiss: 'Not now',
    denied: 'Notifications are off on this phone, so news appears only in Veranda.',
  },
};
