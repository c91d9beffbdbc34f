// Fits photos to a tile without cropping more than MAX_CROPPED_FRACTION or blurring a background.
import { MAX_CROPPED_FRACTION } from '../imageFit';

const MIN_VISIBLE_FRACTION = 1 - MAX_CROPPED_FRACTION;

/** Returns width ÷ height, or null when the size is unknown. */
export function getAspectRatio(size) {
  return size?.width > 0 && size.height > 0 ? size.width / size.height : null;
}

/** Returns the largest size within frameSize that photo covers within MAX_CROPPED_FRACTION. */
export function computeSlotSize(photo, frameSize) {
  const aspectRatio = getAspectRatio(photo);
  if (!aspectRatio || !getAspectRatio(frameSize)) return frameSize;
  return {
    width: Math.min(frameSize.width, (frameSize.height * aspectRatio) / MIN_VISIBLE_FRACTION),
    height: Math.min(frameSize.height, frameSize.width / aspectRatio / MIN_VISIBLE_FRACTION),
  };
}

/** Returns `row` for a photo that is too narrow for frameSize, `column` for one too wide, or null. */
function getPairDirection(photo, frameSize) {
  const { width, height } = computeSlotSize(photo, frameSize);
  if (width < frameSize.width) return 'row';
  return height < frameSize.height ? 'column' : null;
}

/**
 * Groups photos into pages of `{photos, direction}`. A photo that cannot fill frameSize shares its
 * page, in a `row` or a `column`, with the next one of its shape.
 */
export function groupPhotos(photos, frameSize) {
  const pages = [];
  const openPages = new Map();
  for (const photo of photos) {
    const direction = getPairDirection(photo, frameSize);
    if (openPages.has(direction)) {
      openPages.get(direction).photos.push(photo);
      openPages.delete(direction);
    } else {
      pages.push({ photos: [photo], direction: direction ?? 'row' });
      if (direction) openPages.set(direction, pages.at(-1));
    }
  }
  return pages;
}
