import { MEDIA_ITEMS, retryConversion } from '../../api/media';
import { useDataRuntime } from '../../context/SessionContext';
import { refreshResources } from '../../sync/cache/queries';

/** Returns retryConversion(mediaItemId). It is never queued, because the server does the work. */
export function useConversionRetry() {
  const { client, queryClient } = useDataRuntime();
  return async (mediaItemId) => {
    await retryConversion(client, mediaItemId);
    await refreshResources(queryClient, MEDIA_ITEMS.affectedNames);
  };
}
