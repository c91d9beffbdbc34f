import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildAlbumMediaQuery } from '../../api/albums';
import { MEDIA_ITEMS } from '../../api/media';
import { useDataRuntime } from '../../context/SessionContext';
import { selectUncreatedRowIds } from '../../store/outboxSlice';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { deleteRow } from '../../sync/outbox/outboxWrites';
import { applyPendingMutations } from '../../sync/outbox/pendingMutations';
import { discardUploads } from '../../sync/stories/storyWrites';
import { getLoadState } from '../sync/useAccountQuery';
import { useOutboxEntries } from '../sync/useCollection';
import { useAlbumUploads } from './useAlbumUploads';

/** Inserts each upload that pages lack before the next listed upload, or else at the end. */
function mergeItems(pages, uploads) {
  const serverItems = pages.flatMap((page) => page.items);
  const serverIds = new Set(serverItems.map(({ id }) => id));
  const precedingUploadsById = new Map();
  const unlistedUploads = [];
  for (const upload of uploads) {
    if (serverIds.has(upload.id)) precedingUploadsById.set(upload.id, unlistedUploads.splice(0));
    else unlistedUploads.push(upload);
  }
  return [
    ...serverItems.flatMap((item) => [...(precedingUploadsById.get(item.id) ?? []), item]),
    ...unlistedUploads,
  ];
}

/**
 * Returns the loaded pages of an album's items, with this device's uploads to it.
 * removeMediaItem(id) hides the item at once. If the server refuses, the item returns with
 * `syncError` (for `media_in_use`, with details.storyTitle) and useFailedWrites('mediaItems') lists it.
 */
export function useAlbumMedia(albumId) {
  const runtime = useDataRuntime();
  const canFetch = useSelector(
    (state) =>
      Boolean(albumId) &&
      selectIsSignedIn(state) &&
      !selectUncreatedRowIds(state).includes(albumId),
  );
  const query = useInfiniteQuery({
    ...buildAlbumMediaQuery(runtime.client, albumId),
    enabled: canFetch,
  });
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const { uploads } = useAlbumUploads(albumId);
  const removals = useOutboxEntries(MEDIA_ITEMS);
  const items = useMemo(
    () => applyPendingMutations(mergeItems(data?.pages ?? [], uploads), removals),
    [data, uploads, removals],
  );

  const removeMediaItem = useCallback(
    async (mediaItemId) => {
      // A queued item is deleted too, because its upload can have arrived with the response lost.
      await deleteRow(runtime, MEDIA_ITEMS, mediaItemId, { id: mediaItemId, albumId });
      await discardUploads(runtime, [mediaItemId]);
    },
    [runtime, albumId],
  );

  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) fetchNextPage();
  }, [hasNextPage, isFetchingNextPage, fetchNextPage]);

  return {
    items,
    hasNextPage,
    isLoadingNextPage: isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    loadNextPage,
    removeMediaItem,
    ...getLoadState(query, items.length > 0 || !canFetch ? items : data),
  };
}
