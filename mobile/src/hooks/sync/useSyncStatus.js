import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { selectEntries } from '../../store/outboxSlice';
import { selectUploads } from '../../store/uploadsSlice';

const selectSyncStatus = createSelector(
  [selectIsOnline, selectEntries, selectUploads],
  (isOnline, entries, uploads) => {
    const unsentCount =
      entries.filter(({ status }) => status === 'pending').length +
      uploads.filter(({ uploadState }) => uploadState === 'queued').length;
    const failedCount = entries.length + uploads.length - unsentCount;
    return { isOnline, unsentCount, failedCount };
  },
);

/**
 * The counts cover outbox entries and uploads; failedCount includes conflicts.
 * @returns {{isOnline: boolean, unsentCount: number, failedCount: number}}
 */
export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
