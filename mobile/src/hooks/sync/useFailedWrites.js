import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useDataRuntime } from '../../context/SessionContext';
import { entryRemoved, entryRetried, selectEntries } from '../../store/outboxSlice';
import { restoreConflict } from '../../sync/outbox/outboxWrites';

/**
 * Lists the outbox entries that the server rejected, for resourceName or for all resources.
 * `entry.status` is 'failed', or 'conflict' when a newer edit or a deletion won; `entry.row` is the
 * user's content and `entry.error.code` the reason, such as `plan_required`. retryWrite(entry)
 * sends a failed entry again, and saves the content of a conflict as the newest edit.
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
      async retryWrite(entry) {
        if (entry.status === 'conflict') await restoreConflict(runtime, entry);
        else runtime.store.dispatch(entryRetried(entry.id));
      },
      discardWrite(entry) {
        runtime.store.dispatch(entryRemoved(entry.id));
      },
    }),
    [runtime],
  );

  return { failedWrites, ...actions };
}
