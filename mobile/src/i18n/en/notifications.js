export default {
  title: 'Notices',
  channelName: 'Stories, reminders and calls',
  new: 'New',
  newCount: { one: '1 new', other: '{{count}} new' },
  minNewCount: '{{count}}+ new',
  storyDeleted: 'Story deleted',
  offline: 'You’re offline. New notices will arrive when you’re back online.',
  pageFailed: 'Older notices didn’t load.',
  summary: { title: 'News from your family', body: 'Several notices arrived while you were away.' },
  empty: {
    title: 'No notices yet',
    message: 'New stories, hearts and device alerts will appear here.',
  },
  permission: {
    title: 'Turn on notifications?',
    purpose:
      'Know when a story is added, when someone loves yours, or when a device needs charging.',
    accept: 'Turn on',
    dismiss: 'Not now',
    denied: 'Notifications are off on this phone, so notices appear only here.',
  },
};
