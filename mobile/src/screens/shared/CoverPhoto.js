import { FittedImage } from '../../components';
import { useMediaSource } from '../../hooks/media/useMediaSource';

/** A FittedImage of a media item's rendition. A null mediaItem shows the placeholder. */
export default function CoverPhoto({ mediaItem, rendition = 'thumbnail', ...imageProps }) {
  const source = useMediaSource(mediaItem, rendition);
  return (
    <FittedImage
      {...source}
      imageSize={mediaItem}
      placeholderColor={mediaItem?.placeholderColor}
      recyclingKey={mediaItem?.id}
      {...imageProps}
    />
  );
}
