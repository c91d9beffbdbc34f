import { useSession } from '../../context/SessionContext';
import { useSyncStatus } from './useSyncStatus';

/**
 * Returns the SyncBadge status of row, or null. The senior never sees one. Online, a write is
 * pending only for a moment, and a badge would make the list jump.
 */
export function useRowSyncStatus({ isPending, isFailed }) {
  const { isSenior } = useSession();
  const { isOnline } = useSyncStatus();
  if (isSenior) return null;
  if (isFailed) return 'failed';
  return isPending && !isOnline ? 'pending' : null;
}
