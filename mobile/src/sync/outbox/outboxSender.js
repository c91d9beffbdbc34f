import { createSelector } from '@reduxjs/toolkit';
import { isTransientError } from '../../api/ApiError';
import { sendMutation } from '../../api/resource';
import {
  entryRemoved,
  entryUpdated,
  selectEntries,
  selectUncommittedEntryIds,
  selectUncreatedRowIds,
} from '../../store/outboxSlice';
import { selectIsAuthRejected } from '../../store/sessionSlice';
import { selectUploads } from '../../store/uploadsSlice';
import { logWarning } from '../../utils/logWarning';
import { createRetryTimer, runOnAbort } from '../../utils/taskScheduling';
import { refreshResources } from '../cache/queries';
import { cacheConfirmedWrite } from './confirmedWrites';
import { reconcileEntry } from './reconciliation';

const ROW_ABSENT_CODES = ['not_found', 'resource_deleted'];

/** Selects the oldest pending entry that references nothing that the server still lacks. */
const selectNextEntry = createSelector(
  [selectEntries, selectUncommittedEntryIds, selectUncreatedRowIds, selectUploads],
  (entries, uncommittedEntryIds, uncreatedRowIds, uploads) => {
    const unsentIds = new Set([...uncreatedRowIds, ...uploads.map(({ id }) => id)]);
    return entries.find(
      ({ id, status, dependencyIds }) =>
        status === 'pending' &&
        !uncommittedEntryIds.includes(id) &&
        !dependencyIds.some((dependencyId) => unsentIds.has(dependencyId)),
    );
  },
);

/** Sends outbox entries one at a time until signal aborts. docs/sync.md has the response table. */
export function startOutboxSender(context) {
  const { store, queryClient, client, signal } = context;
  const retryTimer = createRetryTimer(sendNextEntry, signal);
  let isSending = false;

  async function handleSuccess(entry, serverRow) {
    retryTimer.reset();
    await cacheConfirmedWrite(context, entry, serverRow);
    if (!signal.aborted) store.dispatch(entryRemoved(entry.id));
  }

  async function handleFailure(entry, error) {
    if (isTransientError(error) || error.status === 401) {
      retryTimer.scheduleRetry();
    } else if (entry.method === 'DELETE' && ROW_ABSENT_CODES.includes(error.code)) {
      await handleSuccess(entry);
    } else if (entry.resource.isDisposable) {
      store.dispatch(entryRemoved(entry.id));
    } else if (error.code === 'edit_conflict') {
      await reconcileEntry(context, entry, error.details.appliedKeys).catch((failure) => {
        logWarning(`Reconciling entry ${entry.id} failed`, failure);
        retryTimer.scheduleRetry();
      });
    } else {
      const isConflict = error.code === 'resource_deleted';
      if (isConflict) await refreshResources(queryClient, [entry.resource.name]);
      store.dispatch(
        entryUpdated({
          entryId: entry.id,
          status: isConflict ? 'conflict' : 'failed',
          error: { code: error.code, details: error.details },
        }),
      );
    }
  }

  async function sendNextEntry() {
    const state = store.getState();
    if (isSending || signal.aborted || retryTimer.isWaiting() || selectIsAuthRejected(state))
      return;
    const entry = selectNextEntry(state);
    if (!entry) return;

    isSending = true;
    const [result] = await Promise.allSettled([sendMutation(client, entry)]);
    if (signal.aborted) return;
    if (result.status === 'fulfilled') await handleSuccess(entry, result.value);
    else await handleFailure(entry, result.reason);
    isSending = false;
    sendNextEntry();
  }

  runOnAbort(signal, store.subscribe(sendNextEntry));
  sendNextEntry();
  return { retryNow: retryTimer.retryNow };
}
