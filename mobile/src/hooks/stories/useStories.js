import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ALBUMS } from '../../api/albums';
import { STORIES } from '../../api/stories';
import { selectUploads } from '../../store/uploadsSlice';
import { addSyncFlags } from '../../sync/outbox/pendingMutations';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { useCollection, useOutboxEntries } from '../sync/useCollection';

function addUploadState(story, { storyEntries, albumEntries, uploads }) {
  const { dependencyIds } = storyEntries.find(
    ({ rowId, status }) => rowId === story.id && status === 'pending',
  );
  const listedIds = new Set(dependencyIds);
  const storyUploads = uploads.filter(({ id }) => listedIds.has(id));
  const failedUploads = storyUploads.filter(({ uploadState }) => uploadState === 'failed');
  const albumError = albumEntries.find(
    ({ rowId, isCreation }) => rowId === story.albumId && isCreation,
  )?.error;
  const uploadError =
    failedUploads.length > 0 ? { code: failedUploads[0].failureCode, details: {} } : null;
  return {
    ...addSyncFlags(story, albumError ?? uploadError),
    pendingUploadCount: storyUploads.length - failedUploads.length,
    failedUploads,
  };
}

/**
 * Returns the story summaries, newest first, with unsent edits applied. An unsent story has
 * `isPending`, or `isFailed` and `syncError` when it, its album or an upload was rejected. While it
 * waits for its files it also has `pendingUploadCount` and `failedUploads`.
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
        story.isPending ? addUploadState(story, { storyEntries, albumEntries, uploads }) : story,
      ),
    [rows, storyEntries, albumEntries, uploads],
  );

  return { stories, isLoading, error, refetch };
}
