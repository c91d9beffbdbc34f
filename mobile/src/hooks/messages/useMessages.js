import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { buildMessagesQuery, READ_RECEIPTS } from '../../api/messages';
import { useApiClient } from '../../context/SessionContext';
import { applyReadReceipts } from '../../utils/messages/readState';
import { usePlanGate } from '../plans/usePlanGate';
import { getLoadState } from '../sync/useAccountQuery';
import { useOutboxEntries } from '../sync/useCollection';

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
