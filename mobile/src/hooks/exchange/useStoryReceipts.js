import { useMemo } from 'react';
import { STORY_RECEIPTS } from '../../api/exchange/replies';
import { useCollection } from '../sync/useCollection';

/**
 * Returns the receipts that the server confirmed, as a Map from story id to
 * `{deliveredAt, seenAt, lastSeenAt}`. A story without a receipt is not on the senior's device.
 */
export function useStoryReceipts() {
  const { rows, isLoading, error, refetch } = useCollection(STORY_RECEIPTS);
  const receiptsByStoryId = useMemo(
    () => new Map(rows.map((receipt) => [receipt.id, receipt])),
    [rows],
  );
  return { receiptsByStoryId, isLoading, error, refetch };
}
