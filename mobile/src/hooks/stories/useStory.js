import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { STORIES } from '../../api/stories';
import { useDataRuntime } from '../../context/SessionContext';
import { selectRowEntry } from '../../store/outboxSlice';
import { buildDetailQuery, buildListQuery } from '../../sync/cache/queries';
import { buildUnsentRow } from '../../sync/outbox/pendingMutations';
import { refreshStoryDetail } from '../../sync/stories/storyDetails';
import { getLoadState, useAccountQuery } from '../sync/useAccountQuery';
import { useCollection } from '../sync/useCollection';
import { useKeyedState } from '../ui/useKeyedState';

function selectUnsentEdit(state, storyId) {
  const entry = selectRowEntry(state, storyId);
  return entry?.method === 'PUT' ? entry : undefined;
}

/**
 * Returns a story with its slides: its unsent edit applied to the cached detail, which is
 * refetched only when the summary's contentVersion changes. `isRefreshing` is true while a newer
 * version is on its way, which an editor should wait for. `story` is null for a null storyId.
 */
export function useStory(storyId) {
  const runtime = useDataRuntime();
  const unsentEntry = useSelector((state) => selectUnsentEdit(state, storyId));
  const { data: contentVersion } = useAccountQuery({
    ...buildListQuery(runtime.client, STORIES),
    select: (summaries) => summaries.find(({ id }) => id === storyId)?.contentVersion,
  });
  const query = useAccountQuery({
    ...buildDetailQuery(runtime.client, STORIES, storyId),
    enabled: Boolean(storyId) && !unsentEntry,
  });

  useEffect(() => {
    if (contentVersion) refreshStoryDetail(runtime, { id: storyId, contentVersion });
  }, [runtime, storyId, contentVersion]);

  const unsentStory = useMemo(
    () => unsentEntry && buildUnsentRow(unsentEntry, query.data),
    [unsentEntry, query.data],
  );
  const story = storyId ? (unsentStory ?? query.data) : null;
  const isOutdated =
    Boolean(contentVersion) && !unsentEntry && story?.contentVersion !== contentVersion;
  return {
    story: story ?? null,
    isRefreshing: isOutdated && !query.isFetchedAfterMount,
    ...getLoadState(query, story),
  };
}

/** Returns whether storyId was listed since the caller mounted, and no longer is. */
export function useIsStoryDeleted(storyId) {
  const isListed = useCollection(STORIES).rows.some(({ id }) => id === storyId);
  const [wasListed, setWasListed] = useKeyedState(storyId, false);
  if (isListed && !wasListed) setWasListed(true);
  return wasListed && !isListed;
}
