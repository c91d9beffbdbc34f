export default {
  open: 'Add from this phone’s calendar',
  title: 'Phone’s calendar',
  permissionTitle: 'Copy from your calendar',
  permissionMessage:
    'Veranda lists your coming events and birthdays. Only the title, time and repeats of those that you tick leave this phone.',
  deniedTitle: 'Calendar access is off',
  deniedMessage: 'Allow Veranda to read your calendar in this phone’s settings.',
  categories: { events: 'Events', birthdays: 'Birthdays' },
  empty: {
    events: 'This phone’s calendar has no event in the coming year.',
    birthdays: 'This phone’s calendar has no birthday.',
  },
  statuses: {
    copied: 'Already in Veranda.',
    changed: 'Differs from the one in Veranda. Tick to update it.',
  },
  truncated: 'Veranda can follow its dates until {{date}}.',
  unsupported: 'Can’t be copied. Veranda doesn’t have its rule: {{rule}}.',
  rules: {
    daily: { one: 'certain days', other: 'every {{count}} days' },
    weekly: { one: 'certain dates of each week', other: 'every {{count}} weeks' },
    monthly: { one: 'certain dates of each month', other: 'every {{count}} months' },
    yearly: { one: 'certain dates of each year', other: 'every {{count}} years' },
    other: 'several times a day',
  },
  copy: { zero: 'Tick what to copy', one: 'Copy 1 event', other: 'Copy {{count}} events' },
  copied: { one: '1 event copied', other: '{{count}} events copied' },
  errors: {
    phone_calendar_unavailable: 'We couldn’t read this phone’s calendar. Please try again.',
  },
};
