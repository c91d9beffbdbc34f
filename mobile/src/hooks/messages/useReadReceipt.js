import { useEffect } from 'react';
import { READ_RECEIPTS } from '../../api/messages';
import { useResourceWrites } from '../sync/useCollection';

/** Queues a read receipt for the message that the caller shows, unless the server has one. */
export function useReadReceipt({ id, readAt }) {
  const { saveRow } = useResourceWrites(READ_RECEIPTS);

  useEffect(() => {
    if (readAt === null) saveRow({ id });
  }, [id, readAt, saveRow]);
}
