import { randomUUID } from 'node:crypto';

// The API's cursor is a number and an id. Here the number is an index.
const CURSOR_SUFFIX = `-${'0'.repeat(32)}`;

const DEFAULT_ITEM = {
  isOpen: false,
  memberId: null,
  storyId: null,
  noteId: null,
  noteText: null,
  recording: null,
  count: 1,
  isCompleted: false,
  hasReaction: false,
  call: null,
  notification: null,
  routine: null,
  details: {},
};

/** Serves the activity and the stats. Every member gets the same items, and all count as today's. */
export function addActivityRoutes(server, buildPage) {
  const items = [];
  const summary = { lastTouchAt: null, deviceHealth: null };
  const notifyGroup = (groupId) => server.notifyChange(groupId, 'activity', 'activityToday');

  /** Adds the newest item. fields must have a kind. */
  server.addActivityItem = (groupId, fields) => {
    const occurredAt = server.getTimestamp();
    items.unshift({ ...DEFAULT_ITEM, id: randomUUID(), occurredAt, ...fields });
    notifyGroup(groupId);
    return items[0];
  };

  /** Sets lastTouchAt or deviceHealth. */
  server.updateToday = (groupId, fields) => {
    Object.assign(summary, fields);
    notifyGroup(groupId);
  };

  server.addRoute('GET /activity', ({ query: { cursor = '0', limit } }) => {
    const page = buildPage(items, { cursor: parseInt(cursor, 10), limit });
    return { ...page, nextCursor: page.nextCursor && page.nextCursor + CURSOR_SUFFIX };
  });
  server.addRoute('GET /activity/today', () => {
    const openItems = items.filter(({ isOpen }) => isOpen);
    const isDeviceUnhealthy = ![null, 'normal'].includes(summary.deviceHealth);
    return {
      ...summary,
      openItems,
      items: items.filter(({ notification }) => !notification),
      attentionCount: openItems.length + isDeviceUnhealthy,
    };
  });
  server.addRoute('DELETE /follow-ups/:id', ({ params }) => {
    items.find(({ id }) => id === params.id).isOpen = false;
  });
  server.addRoute('GET /stats', () => ({
    dailyPlayCounts: [
      { date: server.getTimestamp().slice(0, 10), playCount: 0, seniorPlayCount: 0 },
    ],
    topStories: [],
  }));
}
