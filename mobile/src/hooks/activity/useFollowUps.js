import { useCallback } from 'react';
import { FOLLOW_UPS } from '../../api/exchange/activity';
import { isKnownItem } from '../../utils/activity/describeActivityItem';
import { useOutboxEntries, useResourceWrites } from '../sync/useCollection';

/** Returns closeItem(item), which closes an open activity item for this member, offline too. */
export function useCloseItem() {
  const { deleteRow } = useResourceWrites(FOLLOW_UPS);
  return useCallback(({ id }) => deleteRow(id), [deleteRow]);
}

/** Returns prepareItems(items), which omits unknown kinds and applies the unsent closures. */
export function usePrepareItems() {
  const entries = useOutboxEntries(FOLLOW_UPS);
  return useCallback(
    (items) => {
      const closedIds = new Set(entries.map(({ rowId }) => rowId));
      return items
        .filter(isKnownItem)
        .map((item) => (closedIds.has(item.id) ? { ...item, isOpen: false } : item));
    },
    [entries],
  );
}
