/** @typedef {import('./schema').components['schemas']['NotificationRead']} Notification */

export const NOTIFICATION_PAGE_SIZE = 30;

/** @returns {Promise<{items: Notification[], nextCursor: string | null}>} */
async function fetchNotificationPage(client, cursor, signal) {
  const params = { cursor, limit: NOTIFICATION_PAGE_SIZE };
  return (await client.get('/notifications', { params, signal })).data;
}

export function buildNotificationsQuery(client) {
  return {
    queryKey: ['notifications'],
    queryFn: ({ pageParam, signal }) => fetchNotificationPage(client, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
