import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { entryRemoved, entryRetried, selectEntries } from '../../store/outboxSlice';

/**
 * Lists the outbox entries that the server rejected, for resourceName or for all resources.
 * `entry.status` is 'failed', or 'conflict' for an entry to pass to useConflict; `entry.row` is the
 * user's content and `entry.error.code` the reason, such as `plan_required`. retryWrite(entry)
 * sends a failed entry again.
 */
export function useFailedWrites(resourceName) {
  const runtime = useDataRuntime();
  const failedWrites = useSelector(
    (state) =>
      selectEntries(state).filter(
        ({ status, resource }) =>
          status !== 'pending' && (!resourceName || resource.name === resourceName),
      ),
    shallowEqual,
  );

  const actions = useMemo(
    () => ({
      retryWrite(entry) {
        runtime.store.dispatch(entryRetried(entry.id));
      },
      discardWrite(entry) {
        runtime.store.dispatch(entryRemoved(entry.id));
      },
    }),
    [runtime],
  );

  return { failedWrites, ...actions };
}

export function useConflictCount() {
  return useSelector(
    (state) => selectEntries(state).filter(({ status }) => status === 'conflict').length,
  );
}
