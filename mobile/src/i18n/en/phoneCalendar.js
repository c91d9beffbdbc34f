export default {
  open: 'From my own calendar',
  title: 'Phone’s calendar',
  permissionTitle: 'Copy from your calendar',
  permissionMessage:
    'Tick the events and birthdays to share. Only their title and dates leave this phone.',
  deniedTitle: 'Calendar access is off',
  deniedMessage: 'Allow Veranda to read your calendar in this phone’s settings.',
  categories: { events: 'Events', birthdays: 'Birthdays' },
  empty: {
    events: 'This phone’s calendar has no events in the coming year.',
    birthdays: 'This phone’s calendar has no birthdays.',
  },
  statuses: {
    copied: 'Already in Veranda.',
    changed: 'Differs from the one in Veranda. Tick to update it.',
  },
  truncated: 'Veranda can follow its dates until {{date}}.',
  unsupported: 'Can’t be copied, because it repeats {{rule}}.',
  rules: {
    daily: { one: 'on certain days only', other: 'every {{count}} days' },
    weekly: {
      one: 'on days of the week that Veranda can’t follow',
      other: 'every {{count}} weeks',
    },
    monthly: {
      one: 'on days of the month that Veranda can’t follow',
      other: 'every {{count}} months',
    },
    yearly: {
      one: 'on dates of the year that Veranda can’t follow',
      other: 'every {{count}} years',
    },
    other: 'several times a day',
  },
  copy: { zero: 'Tick what to copy', one: 'Copy 1 event', other: 'Copy {{count}} events' },
  copied: { one: '1 event copied', other: '{{count}} events copied' },
  errors: {
    phone_calendar_unavailable: 'We couldn’t read this phone’s calendar. Please try again.',
  },
};
