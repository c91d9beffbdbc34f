import { weakMapMemoize } from '@reduxjs/toolkit';
import { buildMediaKey } from './localMedia';
import { getExtension } from './uploadWrites';

// The server reports only the size of the display rendition.
const ESTIMATED_BYTE_COUNTS = { thumbnail: 50_000, poster: 400_000, display: 600_000 };

/** Returns the signed URL of a variant, or null when the server has no such rendition. */
export function getVariantUrl(mediaItem, variant) {
  return mediaItem?.[`${variant}Url`] ?? null;
}

function describeDownloads(mediaItem, variants) {
  return variants
    .filter((variant) => getVariantUrl(mediaItem, variant))
    .map((variant) => {
      const isDisplay = variant === 'display';
      return {
        key: buildMediaKey(mediaItem.id, variant),
        mediaItemId: mediaItem.id,
        variant,
        url: getVariantUrl(mediaItem, variant),
        extension: getExtension({ kind: (isDisplay && mediaItem.kind) || 'photo' }),
        byteCount: (isDisplay && mediaItem.displayByteSize) || ESTIMATED_BYTE_COUNTS[variant],
      };
    });
}

const describeCoverDownloads = weakMapMemoize(({ cover }) =>
  describeDownloads(cover, ['thumbnail', cover?.kind === 'video' ? 'poster' : 'display']),
);

function describeMessageDownloads({ photos }) {
  return photos.flatMap((photo) => describeDownloads(photo, ['display']));
}

export function describeNoteDownloads({ recording }) {
  return describeDownloads(recording, ['display']);
}

/** An element is null for a story or slide without a recording. */
export function listStoryMediaItems({ recording, slides }) {
  return [recording, ...slides.flatMap((slide) => [slide.mediaItem, slide.recording])];
}

/** Memoized, because every synchronization plans all stories and few of them change. */
export const describeStoryDownloads = weakMapMemoize((story) =>
  listStoryMediaItems(story).flatMap((mediaItem) =>
    describeDownloads(mediaItem, ['poster', 'display']),
  ),
);

/**
 * Lists the files that the device should hold, in download order and within maxByteCount: members'
 * photos, notes' recordings, the cover of every summary, messages' photos, then the content of
 * `stories` in order.
 */
export function planDownloads({
  members,
  notes = [],
  messages,
  summaries,
  stories,
  localMedia,
  maxByteCount,
}) {
  // flatMap's other arguments must not become part of a memoized function's cache key.
  const candidates = [
    ...members.flatMap(({ photo }) => describeDownloads(photo, ['thumbnail', 'display'])),
    ...notes.flatMap(describeNoteDownloads),
    ...summaries.flatMap((summary) => describeCoverDownloads(summary)),
    ...messages.flatMap(describeMessageDownloads),
    ...stories.flatMap((story) => describeStoryDownloads(story)),
  ];
  const storedByteCounts = new Map(localMedia.listFiles().map((file) => [file.key, file.byteSize]));
  const downloadsByKey = new Map();
  let totalByteCount = 0;
  for (const download of candidates) {
    const byteCount = storedByteCounts.get(download.key) ?? download.byteCount;
    if (downloadsByKey.has(download.key) || totalByteCount + byteCount > maxByteCount) continue;
    downloadsByKey.set(download.key, download);
    totalByteCount += byteCount;
  }
  return [...downloadsByKey.values()];
}
