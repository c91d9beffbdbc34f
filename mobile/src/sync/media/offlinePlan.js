import { buildGroupQuery } from '../../api/account/group';
import { NOTES } from '../../api/exchange/notes';
import { MESSAGES_RESOURCE_NAME } from '../../api/messages';
import { STORIES } from '../../api/stories';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { isLongList } from '../cache/queries';
import { getCachedStoryDetail } from '../stories/storyDetails';
import { selectOfflineSummaries } from '../stories/storyPrefetcher';
import { planDownloads } from './downloadPlan';

const MEBIBYTE = 1024 ** 2;
const BUDGET_BYTE_COUNTS = { senior: 4096 * MEBIBYTE, family: 512 * MEBIBYTE };
// Downloads leave this much free, so that the outbox and the cache can still be written.
export const RESERVED_BYTE_COUNT = 200 * MEBIBYTE;

function computeMaxByteCount({ localMedia, user }, spareByteCount) {
  const usedByteCount = localMedia
    .listFiles()
    .filter(({ variant }) => variant !== 'original')
    .reduce((total, { byteSize }) => total + byteSize, 0);
  // Stories that are already downloaded stay when other apps fill the storage.
  return Math.min(BUDGET_BYTE_COUNTS[user.role], usedByteCount + Math.max(spareByteCount, 0));
}

export function listOfflineNotes({ queryClient, user }) {
  if (user.role !== 'senior') return [];
  return queryClient.getQueryData([NOTES.name]) ?? [];
}

/** The senior's device keeps the photos of the newest page of messages. */
function listOfflineMessages({ queryClient, user }) {
  if (user.role !== 'senior') return [];
  return queryClient.getQueryData([MESSAGES_RESOURCE_NAME])?.pages[0].items ?? [];
}

/**
 * Plans this device's downloads from its cache. `isComplete` is false while the cache lacks data,
 * as it does during restoration and after a damaged cache file. `spareByteCount` is the free storage
 * above RESERVED_BYTE_COUNT.
 */
export async function buildOfflinePlan(context) {
  const { queryClient, client, localMedia, services, user } = context;
  const spareByteCount = (await services.files.getAvailableByteCount()) - RESERVED_BYTE_COUNT;
  const group = queryClient.getQueryData(buildGroupQuery(client).queryKey);
  const summaries = queryClient.getQueryData([STORIES.name]);
  const stories = selectOfflineSummaries(summaries ?? [], user).map(({ id }) =>
    getCachedStoryDetail(context, id),
  );
  const downloads = planDownloads({
    members: group?.members ?? [],
    notes: listOfflineNotes(context),
    messages: listOfflineMessages(context),
    summaries: sortNewestFirst(summaries ?? []),
    stories: stories.filter(Boolean),
    localMedia,
    maxByteCount: computeMaxByteCount(context, spareByteCount),
  });
  return { downloads, spareByteCount, isComplete: [group, summaries, ...stories].every(Boolean) };
}

/**
 * Call it before a download, so that the next launch's cleanup keeps the file if the process is
 * killed. Saving a long list would delay the download, so that is left to the save timer.
 */
export async function savePlannedRows({ queryClient, saveCache }) {
  if (!isLongList(queryClient, STORIES.name)) await saveCache();
}
