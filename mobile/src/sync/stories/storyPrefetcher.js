import { STORIES } from '../../api/stories';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { coalesceCalls, createRetryTimer } from '../../utils/taskScheduling';
import { buildListQuery, isLongList, observeQuery, removeOtherDetails } from '../cache/queries';
import { isStoryDetailCurrent, refreshStoryDetail } from './storyDetails';

/** Selects the stories to keep playable offline, newest first: all for a senior, else the user's. */
export function selectOfflineSummaries(summaries, user) {
  return sortNewestFirst(summaries).filter(
    ({ authorId }) => user.role === 'senior' || authorId === user.id,
  );
}

/** Keeps the details of the offline stories current, and calls onUpdate after each pass. */
export function startStoryPrefetcher(context, onUpdate) {
  const { queryClient, client, user, signal } = context;
  const listQuery = buildListQuery(client, STORIES);
  const requestPass = coalesceCalls(prefetchDetails);
  const retryTimer = createRetryTimer(requestPass, signal);

  async function prefetchDetails() {
    await context.detailRestoration;
    const summaries = queryClient.getQueryData(listQuery.queryKey);
    if (!summaries || signal.aborted) return;
    removeOtherDetails(queryClient, STORIES, new Set(summaries.map(({ id }) => id)));

    const outdatedSummaries = selectOfflineSummaries(summaries, user).filter(
      (summary) => !isStoryDetailCurrent(context, summary),
    );
    for (const summary of outdatedSummaries) {
      await refreshStoryDetail(context, summary);
      if (signal.aborted) return;
    }
    if (outdatedSummaries.every((summary) => isStoryDetailCurrent(context, summary)))
      retryTimer.reset();
    else retryTimer.scheduleRetry();
    onUpdate();
  }

  observeQuery(context, listQuery, requestPass);
  // A launch does not refetch a long list that is unchanged.
  if (isLongList(queryClient, STORIES.name)) requestPass();
}
