import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { fetchMediaItem } from '../../api/media';
import { useDataRuntime } from '../../context/SessionContext';
import { getVariantUrl } from '../../sync/media/downloadPlan';
import { buildMediaKey } from '../../sync/media/localMedia';
import { getExtension } from '../../sync/media/uploadWrites';
import { useKeyedState } from '../ui/useKeyedState';

const NO_FAILURES = { localUris: [], remoteAttemptKey: null };

/** Lists the local variants that can stand for variant, best first. */
function listLocalVariants(kind, variant) {
  // The original comes first, so that a finished upload or download does not change the URI.
  if (variant === 'display') return ['original', 'display'];
  if (kind === 'video') return [variant, 'poster'];
  return ['original', 'thumbnail', 'display'];
}

function useLocalUri(mediaItemId, variants, failedUris) {
  const { localMedia } = useDataRuntime();
  return useSyncExternalStore(localMedia.subscribe, () =>
    variants
      .map((variant) => localMedia.findFile(mediaItemId, variant)?.uri)
      .find((uri) => uri && !failedUris.includes(uri)),
  );
}

/** Returns false while it is unknown whether the item has files, just after a launch. */
function useIsIndexed(mediaItemId, kind) {
  const { localMedia } = useDataRuntime();
  useEffect(() => {
    if (mediaItemId) localMedia.indexItem(mediaItemId, getExtension({ kind }));
  }, [localMedia, mediaItemId, kind]);
  return useSyncExternalStore(localMedia.subscribe, () => localMedia.isItemIndexed(mediaItemId));
}

/** Returns the best source that has not failed. With isFallback, it is a thumbnail or null. */
function useBestSource(mediaItem, requestedVariant) {
  const { client } = useDataRuntime();
  const { id, kind = 'photo' } = mediaItem ?? {};
  const variant = kind === 'photo' && requestedVariant === 'poster' ? 'display' : requestedVariant;
  const mediaKey = buildMediaKey(id, variant);

  // A recycled list row receives another item, so failures are stored with their mediaKey.
  const [storedFailures, setFailures] = useState(NO_FAILURES);
  const failures = storedFailures.mediaKey === mediaKey ? storedFailures : NO_FAILURES;

  const isStillImage = kind === 'photo' || variant !== 'display';
  const isIndexed = useIsIndexed(id, kind);
  const localUri = useLocalUri(id, listLocalVariants(kind, variant), failures.localUris);
  const fallbackUri = useLocalUri(id, isStillImage ? ['thumbnail'] : [], failures.localUris);

  const renewal = useQuery({
    queryKey: ['mediaUrls', id],
    queryFn: () => fetchMediaItem(client, id),
    enabled: !localUri && failures.remoteAttemptKey !== null,
    staleTime: 0,
    gcTime: 0,
    meta: { isEphemeral: true },
  });
  const signedUrl = getVariantUrl(renewal.data ?? mediaItem, variant);
  // After an outage a renewal can return the same URL, which then gets another attempt.
  const remoteAttemptKey = `${renewal.dataUpdatedAt} ${signedUrl}`;
  const isRemote =
    isIndexed && !localUri && signedUrl !== null && remoteAttemptKey !== failures.remoteAttemptKey;
  const uri = isRemote ? signedUrl : (localUri ?? fallbackUri ?? null);

  function markFailed() {
    const changes = isRemote ? { remoteAttemptKey } : { localUris: [...failures.localUris, uri] };
    if (uri) setFailures({ ...failures, ...changes, mediaKey });
  }

  const source = { uri, cacheKey: isRemote ? mediaKey : undefined };
  return { source, mediaKey, isFallback: !isRemote && !localUri, markFailed };
}

/**
 * Resolves a media item, an upload or a member's photo to a local file, else to its signed URL.
 * Pass onError to the image or player: it moves on to the next source and renews an expired URL.
 * A source is kept until then, so that a finished download or a new signature neither reloads a
 * picture nor restarts playback. `uri` is null while no source works. `isRendition` is false for a
 * camera's original, which must not be decoded at its full size.
 * @param {'thumbnail' | 'display' | 'poster'} variant The poster of a photo is its display.
 * @returns {{uri: string | null, cacheKey: string | undefined, isRendition: boolean, onError: () => void}}
 */
export function useMediaSource(mediaItem, variant) {
  const { localMedia } = useDataRuntime();
  const { source, mediaKey, isFallback, markFailed } = useBestSource(mediaItem, variant);
  const [activeSource, setActiveSource] = useKeyedState(mediaKey, isFallback ? null : source);
  if (!activeSource && !isFallback) setActiveSource(source);
  const { uri, cacheKey } = activeSource ?? source;

  function handleError() {
    if (uri === source.uri) markFailed();
    setActiveSource(null);
  }

  const isRendition = uri !== localMedia.findFile(mediaItem?.id, 'original')?.uri;
  return { uri, cacheKey, isRendition, onError: handleError };
}
