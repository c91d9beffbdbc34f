import { useMemo } from 'react';
import { STORIES } from '../../api/stories';
import { useDataRuntime } from '../../context/SessionContext';
import { entryRemoved } from '../../store/outboxSlice';
import {
  applyVersion,
  chooseVersion,
  repeatDeletion,
  restoreDeletedRow,
} from '../../sync/outbox/conflictWrites';
import { buildUnsentRow } from '../../sync/outbox/pendingMutations';
import { haveSameContent } from '../../utils/merge/writeFields';
import { useStory } from '../stories/useStory';
import { useCollection } from './useCollection';

/** currentRow is the row as it is now, or undefined when it is deleted or has not loaded. */
function useCurrentRow({ resource, rowId }) {
  const { rows, isLoading, error } = useCollection(resource);
  const row = rows.find(({ id }) => id === rowId);
  const hasDetail = resource.name === STORIES.name;
  const { story } = useStory(hasDetail && row ? rowId : null);
  return {
    currentRow: hasDetail ? (story ?? undefined) : row,
    isDeleted: !row && !isLoading && !error,
  };
}

function findSideInUse(conflict, currentRow) {
  return ['local', 'remote'].find((side) =>
    haveSameContent(applyVersion(conflict, side, currentRow), currentRow, conflict.resource),
  );
}

function selectKind({ method, error }, isDeleted) {
  if (method === 'DELETE') return 'refusedDeletion';
  return isDeleted || error.code === 'resource_deleted' ? 'deletedRow' : 'twoEdits';
}

/**
 * Describes an outbox entry whose status is 'conflict', and returns the actions that resolve it.
 *
 * | kind            | localRow            | remoteRow           | Action              |
 * | --------------- | ------------------- | ------------------- | ------------------- |
 * | twoEdits        | This device's edit  | The other device's  | chooseVersion(side) |
 * | deletedRow      | This device's edit  | undefined           | restoreRow()        |
 * | refusedDeletion | The row as deleted  | The row as it is    | repeatDeletion()    |
 *
 * For twoEdits, sideInUse is 'local', 'remote', or undefined when the row has neither's values.
 */
export function useConflict(entry) {
  const runtime = useDataRuntime();
  const { currentRow, isDeleted } = useCurrentRow(entry);
  const kind = selectKind(entry, isDeleted);

  return useMemo(() => {
    const remoteRow = entry.remoteRow ?? currentRow;
    const conflict = { ...entry, remoteRow: remoteRow ?? entry.row };
    const latestRow = currentRow ?? conflict.remoteRow;
    return {
      kind,
      localRow: kind === 'deletedRow' ? buildUnsentRow(entry) : entry.row,
      remoteRow: { twoEdits: remoteRow, refusedDeletion: latestRow }[kind],
      sideInUse:
        kind === 'twoEdits' && currentRow ? findSideInUse(conflict, currentRow) : undefined,
      chooseVersion: (side) => chooseVersion(runtime, conflict, side, latestRow),
      restoreRow: () => restoreDeletedRow(runtime, entry),
      repeatDeletion: () => repeatDeletion(runtime, entry, latestRow),
      dismissConflict: () => runtime.store.dispatch(entryRemoved(entry.id)),
    };
  }, [runtime, entry, kind, currentRow]);
}
