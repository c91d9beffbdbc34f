export default {
  featured: {
    byline: 'From {{name}}',
    watch: 'Watch',
    newStory: 'New story',
    newStoryFrom: 'New from {{name}}',
    showOthers: 'Show other stories',
    empty: 'Turn a few photos into a story. It will appear here, ready to watch.',
    addFirstStory: 'Add your first story',
    noneFeatured: 'None of your stories is shown on Home right now.',
    openStories: 'See your stories',
  },
  events: {
    openHint: 'Opens the calendar',
    add: 'Add an event',
    examples: 'Visits and birthdays',
  },
  week: {
    title: 'My week',
    shortTitle: 'My week',
    openHint: 'Opens My week',
    read: 'Read to me',
    stopReading: 'Stop reading',
    emptyToday: 'Nothing planned for the rest of today',
    empty: { title: 'A quiet week', message: 'Nothing is planned for the next seven days.' },
  },
  noticeboard: {
    openHint: 'Opens the noticeboard',
    add: 'Add to the noticeboard',
    examples: 'Numbers to remember',
  },
  actions: {
    stories: 'Stories',
    call: 'Call',
    missedCalls: { one: '1 missed call', other: '{{count}} missed calls' },
    messages: 'Messages',
    unreadMessages: { one: '1 new message', other: '{{count}} new messages' },
  },
};
