import { useQueryClient } from '@tanstack/react-query';
import { SYNC_INTERVAL_MS } from '../../sync/syncEngine';

/**
 * Returns refetchUnobserved(). Synchronization refetches only what a mounted component observes,
 * so damaged data that stops its component from mounting would otherwise never be replaced.
 */
export function useUnobservedRefetch() {
  const queryClient = useQueryClient();
  // A restored query has no queryFn until a render has asked for it.
  const predicate = (query) =>
    query.isStaleByTime(SYNC_INTERVAL_MS) && Boolean(query.options.queryFn);
  return () =>
    queryClient.refetchQueries({ type: 'inactive', predicate }, { cancelRefetch: false });
}
