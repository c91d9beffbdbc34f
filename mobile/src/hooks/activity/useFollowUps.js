import { useCallback } from 'react';
import { FOLLOW_UPS } from '../../api/exchange/activity';
import { isKnownItem } from '../../utils/activity/describeActivityItem';
import { useResourceWrites } from '../sync/useCollection';
import { usePersistedState } from '../sync/usePersistedState';

// The server keeps at most this many items open for a member.
const MAX_CLOSED_ID_COUNT = 100;

/** Persisted because an item's outbox entry can be removed before the refetch that closes it. */
function useClosedIds() {
  return usePersistedState('closedActivityIds', []);
}

/** Returns closeItem(item), which closes an open activity item for this member, offline too. */
export function useCloseItem() {
  const { deleteRow } = useResourceWrites(FOLLOW_UPS);
  const [, setClosedIds] = useClosedIds();
  return function closeItem({ id }) {
    setClosedIds((ids) => [...ids, id].slice(-MAX_CLOSED_ID_COUNT));
    return deleteRow(id);
  };
}

/** Returns prepareItems(items), which omits unknown kinds and applies this device's closures. */
export function usePrepareItems() {
  const [closedIds] = useClosedIds();
  return useCallback(
    (items) =>
      items
        .filter(isKnownItem)
        .map((item) => (closedIds.includes(item.id) ? { ...item, isOpen: false } : item)),
    [closedIds],
  );
}
