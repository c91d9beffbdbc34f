export default {
  title: 'My stories',
  page: 'Page {{number}} of {{total}}',
  newer: { short: 'Newer', long: 'Newer stories' },
  older: { short: 'Older', long: 'Older stories' },
  empty: { title: 'No stories yet', message: 'The photos that your family sends will be here.' },
};
