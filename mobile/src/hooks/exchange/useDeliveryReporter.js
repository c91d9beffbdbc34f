import { useMemo, useState } from 'react';
import { DELIVERIES } from '../../api/exchange/replies';
import { STORIES } from '../../api/stories';
import { useCollection, useResourceWrites } from '../sync/useCollection';
import { useTimeout } from '../ui/useTimeout';
import { useDownloadedNotes, useDownloadedStories } from './useDownloads';
import { useNotes } from './useNotes';
import { getNoteKey } from './useSeniorNotes';
import { useStoryReceipts } from './useStoryReceipts';

// Downloads that finish within this time share one report.
export const DELIVERY_BATCH_MS = 300;

/** Reports each downloaded story and note that the server does not know to be on this device. */
export function useDeliveryReporter() {
  const { saveRow } = useResourceWrites(DELIVERIES);
  const { rows: summaries } = useCollection(STORIES);
  const { receiptsByStoryId, isLoading, error } = useStoryReceipts();
  const { notes } = useNotes();
  // Covers the time until the receipts show a report. A restart can repeat one, which is harmless.
  const [reportedKeys, setReportedKeys] = useState(() => new Set());
  const hasReceipts = !isLoading && !error;

  const unreportedSummaries = useMemo(
    () =>
      summaries.filter(
        ({ id }) => hasReceipts && !receiptsByStoryId.has(id) && !reportedKeys.has(id),
      ),
    [summaries, hasReceipts, receiptsByStoryId, reportedKeys],
  );
  const storyIds = useDownloadedStories(unreportedSummaries).map(({ id }) => id);
  const unreportedNotes = useDownloadedNotes(notes).filter(
    (note) => !note.deliveredAt && !reportedKeys.has(getNoteKey(note)),
  );

  function reportDeliveries() {
    saveRow({ storyIds, noteIds: unreportedNotes.map(({ id }) => id) });
    setReportedKeys(new Set([...reportedKeys, ...storyIds, ...unreportedNotes.map(getNoteKey)]));
  }

  const hasDeliveries = storyIds.length + unreportedNotes.length > 0;
  useTimeout(reportDeliveries, hasDeliveries ? DELIVERY_BATCH_MS : null, reportedKeys);
}
