import { STORIES } from '../../api/stories';
import { buildDetailQuery, getQuery } from '../cache/queries';

export function getCachedStoryDetail({ queryClient, client }, storyId) {
  return getQuery(queryClient, buildDetailQuery(client, STORIES, storyId).queryKey)?.state.data;
}

export function isStoryDetailCurrent(runtime, { id, contentVersion }) {
  return getCachedStoryDetail(runtime, id)?.contentVersion === contentVersion;
}

/** Fetches a story's detail unless the cached one has summary.contentVersion. Never rejects. */
export async function refreshStoryDetail(runtime, summary) {
  if (isStoryDetailCurrent(runtime, summary)) return;
  const query = buildDetailQuery(runtime.client, STORIES, summary.id);
  await runtime.queryClient.prefetchQuery({ ...query, staleTime: 0 });
}
