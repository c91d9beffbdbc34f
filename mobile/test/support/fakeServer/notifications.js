import { randomUUID } from 'node:crypto';

/** Adds the notification list, and sendNotification(user, overrides), which acts as PushGateway. */
export function installNotifications(server) {
  const notificationsByUserId = new Map();
  const listNotifications = (user) => notificationsByUserId.get(user.id) ?? [];

  server.sendNotification = (user, overrides) => {
    const notification = {
      id: randomUUID(),
      kind: 'story',
      title: 'New story',
      body: 'Picnic by Marc',
      storyId: null,
      createdAt: server.getTimestamp(),
      ...overrides,
    };
    notificationsByUserId.set(user.id, [notification, ...listNotifications(user)]);
    server.emitToUser(user, 'notification:created', notification);
    server.emitToUser(user, 'resource:changed', { resource: 'notifications' });
    return notification;
  };

  server.addRoute('GET /notifications', ({ user, query }) => {
    const notifications = listNotifications(user);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      items: notifications.slice(startIndex, endIndex),
      nextCursor: endIndex < notifications.length ? String(endIndex) : null,
    };
  });
}
