/** @typedef {import('./schema').components['schemas']['NotificationRead']} Notification */

export const NOTIFICATION_PAGE_SIZE = 30;

/** @returns {Promise<{items: Notification[], nextCursor: string | null}>} */
async function fetchNotificationPage(client, cursor) {
  const params = { cursor, limit: NOTIFICATION_PAGE_SIZE };
  return (await client.get('/notifications', { params })).data;
}

export function buildNotificationsQuery(client) {
  return {
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => fetchNotificationPage(client, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
