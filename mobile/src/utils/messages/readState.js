/** Flattens pages, and counts a message as read while its receipt is still in the outbox. */
export function applyReadReceipts(pages, receiptEntries) {
  const receiptIds = new Set(receiptEntries.map(({ rowId }) => rowId));
  const messages = pages
    .flatMap(({ items }) => items)
    .map((message) => ({
      ...message,
      isRead: message.readAt !== null || receiptIds.has(message.id),
    }));
  const unsentCount = messages.filter(({ isRead, readAt }) => isRead && readAt === null).length;
  return { messages, unreadCount: (pages[0]?.unreadCount ?? 0) - unsentCount };
}
