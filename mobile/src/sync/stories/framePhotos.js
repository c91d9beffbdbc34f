import { getCachedStoryDetail } from './storyDetails';

/**
 * Returns the photos of the featured summaries that are on this device, each media item once.
 * @returns {import('../../utils/photoFrame/framePages').FramePhoto[]}
 */
export function listFramePhotos(runtime, summaries) {
  const isStoredPhoto = (mediaItem) =>
    mediaItem?.kind === 'photo' && runtime.localMedia.findFile(mediaItem.id, 'display');
  const photosById = new Map();

  for (const story of summaries.filter(({ featured }) => featured)) {
    for (const { mediaItem, caption } of getCachedStoryDetail(runtime, story.id)?.slides ?? []) {
      if (isStoredPhoto(mediaItem) && !photosById.has(mediaItem.id)) {
        photosById.set(mediaItem.id, { mediaItem, caption, story });
      }
    }
  }
  return [...photosById.values()];
}
