import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import {
  buildMessagesQuery,
  deleteMessage,
  MESSAGES_RESOURCE_NAME,
  READ_RECEIPTS,
} from '../../api/messages';
import { useApiClient, useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';
import { usePlanGate } from '../plans/usePlanGate';
import { getLoadState } from '../sync/useAccountQuery';
import { useOutboxEntries, useResourceWrites } from '../sync/useCollection';

/** Flattens pages, and counts a message as read while its receipt is still in the outbox. */
function applyReadReceipts(pages, receiptEntries) {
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

/** Returns the loaded messages, newest first, each with `isRead`. Without the plan there are none. */
export function useMessages() {
  const { hasPlan } = usePlanGate('share_messaging');
  const query = useInfiniteQuery({ ...buildMessagesQuery(useApiClient()), enabled: hasPlan });
  const { data, hasNextPage, fetchNextPage } = query;
  const receipts = useOutboxEntries(READ_RECEIPTS);
  const readState = useMemo(
    () => applyReadReceipts(hasPlan && data ? data.pages : [], receipts),
    [hasPlan, data, receipts],
  );

  const loadNextPage = useCallback(() => {
    // Cancelling a running refetch would drop the new message that caused it.
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  return { ...readState, loadNextPage, ...getLoadState(query, hasPlan ? data : null) };
}

/** Queues a read receipt for the message that the caller shows, unless the server has one. */
export function useReadReceipt({ id, readAt }) {
  const { saveRow } = useResourceWrites(READ_RECEIPTS);

  useEffect(() => {
    if (readAt === null) saveRow({ id });
  }, [id, readAt, saveRow]);
}

/** Returns deleteMessage(messageId). It is never queued, so the list shows what the senior sees. */
export function useMessageDeletion() {
  const { client, queryClient } = useDataRuntime();
  return async (messageId) => {
    await deleteMessage(client, messageId);
    await refreshResources(queryClient, [MESSAGES_RESOURCE_NAME]);
  };
}
