import { IconTile } from '../../../components';
import MediaTile from '../../shared/MediaTile';
import VideoFrame from '../../shared/VideoFrame';

/**
 * The picture of an upload, or of a picked file that could not be copied and has a previewUri.
 * A failed video gets no poster from the server, so it shows its first frame.
 */
export default function UploadTile({ upload, hasFailed, size }) {
  // Decoding a photo that the server refused for its size can exhaust this device's memory too.
  if (upload.failureCode === 'too_many_pixels') return <IconTile icon="image" size={size} />;
  if (upload.kind === 'video' && hasFailed) {
    return <MediaTile mediaItem={upload} size={size} picture={<VideoFrame video={upload} />} />;
  }
  if (upload.previewUri) return <MediaTile sourceItem={upload} size={size} />;
  return <MediaTile mediaItem={upload} size={size} />;
}
