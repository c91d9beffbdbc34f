import { useRef } from 'react';
import { SENDERS } from '../../api/messages';
import { useDataRuntime } from '../../context/SessionContext';
import { deleteSender, saveSender } from '../../sync/senderWrites';
import { useCollection } from '../sync/useCollection';

/** Returns the group's senders and their writes, which senderWrites.js documents. */
export function useSenders() {
  const runtime = useDataRuntime();
  const { rows, isLoading, error, refetch } = useCollection(SENDERS);
  const attemptedSendersRef = useRef([]);

  return {
    senders: rows,
    isLoading,
    error,
    refetch,
    saveSender(sender, baseSender) {
      const attemptedSenders = attemptedSendersRef.current;
      attemptedSendersRef.current = [...attemptedSenders, sender];
      return saveSender(runtime, sender, baseSender, attemptedSenders);
    },
    deleteSender: (baseSender) => deleteSender(runtime, baseSender),
  };
}
