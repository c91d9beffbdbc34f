import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ALBUMS } from '../../api/albums';
import { STORIES } from '../../api/stories';
import { selectUploads } from '../../store/uploadsSlice';
import { addSyncFlags } from '../../sync/outbox/pendingMutations';
import { getUploadError } from '../../utils/albums/itemStatus';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { useCollection, useOutboxEntries } from '../sync/useCollection';

function describeWaitingStory(story, { storyEntries, albumEntries, uploads }) {
  const { dependencyIds } = storyEntries.find(
    ({ rowId, status }) => rowId === story.id && status === 'pending',
  );
  const listedIds = new Set(dependencyIds);
  const storyUploads = uploads.filter(({ id }) => listedIds.has(id));
  const failedUploads = storyUploads.filter(({ uploadState }) => uploadState === 'failed');
  const albumIds = new Set([story, ...storyUploads].map(({ albumId }) => albumId));
  const albumError = albumEntries.find(
    ({ rowId, isCreation, error }) => albumIds.has(rowId) && isCreation && error,
  )?.error;
  const uploadError = failedUploads.length > 0 ? getUploadError(failedUploads[0]) : null;
  return {
    ...addSyncFlags(story, albumError ?? uploadError),
    pendingUploadCount: storyUploads.length - failedUploads.length,
    rejectedMediaIds: failedUploads.map(({ id }) => id),
  };
}

function addUploadState(story, queues) {
  if (story.isPending) return describeWaitingStory(story, queues);
  if (!story.isFailed) return story;
  // `media_missing` lists the items that another member removed in the meantime.
  const rejectedMediaIds = story.syncError.details.mediaIds ?? [];
  const coverSlide = story.slides?.find(
    ({ mediaItemId }) => !rejectedMediaIds.includes(mediaItemId),
  );
  const cover = rejectedMediaIds.includes(story.cover?.id) ? coverSlide?.mediaItem : story.cover;
  return { ...story, cover: cover ?? null, pendingUploadCount: 0, rejectedMediaIds };
}

/**
 * Returns the story summaries, newest first, with unsent edits applied. An unsent story has
 * `isPending`, or `isFailed` and `syncError` when it, its album or an upload was rejected. It also
 * has `pendingUploadCount`, and `rejectedMediaIds`, which omitRejectedMedia sends it without.
 */
export function useStories() {
  const { rows, isLoading, error, refetch } = useCollection(STORIES);
  const storyEntries = useOutboxEntries(STORIES);
  const albumEntries = useOutboxEntries(ALBUMS);
  const uploads = useSelector(
    (state) => (storyEntries.length > 0 ? selectUploads(state) : []),
    shallowEqual,
  );

  const stories = useMemo(
    () =>
      sortNewestFirst(rows).map((story) =>
        addUploadState(story, { storyEntries, albumEntries, uploads }),
      ),
    [rows, storyEntries, albumEntries, uploads],
  );

  return { stories, isLoading, error, refetch };
}
