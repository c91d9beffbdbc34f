import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnline, selectSocketLimitError } from '../../store/connectionSlice';
import { selectEntries } from '../../store/outboxSlice';
import { selectUploads } from '../../store/uploadsSlice';

const selectSyncStatus = createSelector(
  [selectIsOnline, selectSocketLimitError, selectEntries, selectUploads],
  (isOnline, limitError, entries, uploads) => {
    const unsentCount =
      entries.filter(({ status }) => status === 'pending').length +
      uploads.filter(({ uploadState }) => uploadState === 'queued').length;
    const failedCount = entries.length + uploads.length - unsentCount;
    return { isOnline, limitError, unsentCount, failedCount };
  },
);

/**
 * The counts cover outbox entries and uploads; failedCount includes conflicts. limitError is set
 * while the device is not online only because its user has too many sockets.
 * @returns {{isOnline: boolean, limitError: object | null, unsentCount: number, failedCount: number}}
 */
export function useSyncStatus() {
  return useSelector(selectSyncStatus, shallowEqual);
}
