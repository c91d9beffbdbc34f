import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { selectEntries } from '../../store/outboxSlice';
import { selectUploads } from '../../store/uploadsSlice';
import { selectHasAnyWriteFailed } from '../../store/writeFailuresSlice';

const selectSyncStatus = createSelector(
  [selectIsOnline, selectEntries, selectUploads, selectHasAnyWriteFailed],
  (isOnline, entries, uploads, isStorageFull) => {
    const unsentCount =
      entries.filter(({ status }) => status === 'pending').length +
      uploads.filter(({ uploadState }) => uploadState === 'queued').length;
    const failedCount = entries.length + uploads.length - unsentCount;
    return { isOnline, unsentCount, failedCount, isStorageFull };
  },
);

/**
 * The counts cover outbox entries and uploads; failedCount includes conflicts. isStorageFull is
 * true while the latest write of a persisted slice has failed.
 * @returns {{isOnline: boolean, unsentCount: number, failedCount: number, isStorageFull: boolean}}
 */
export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
