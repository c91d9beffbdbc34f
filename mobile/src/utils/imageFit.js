export const MAX_CROPPED_FRACTION = 0.4;

/** Returns 'contain' when covering frameSize would crop over 40% of imageSize, else 'cover'. */
export function selectContentFit(imageSize, frameSize) {
  const isMeasured = [imageSize, frameSize].every((size) => size?.width > 0 && size.height > 0);
  if (!isMeasured) return 'cover';
  const aspectRatios = [imageSize, frameSize].map(({ width, height }) => width / height);
  const croppedFraction = 1 - Math.min(...aspectRatios) / Math.max(...aspectRatios);
  return croppedFraction > MAX_CROPPED_FRACTION ? 'contain' : 'cover';
}
