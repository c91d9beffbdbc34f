import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '../../../hooks/media/useMediaSource';
import MediaTile from '../../shared/MediaTile';

function FirstFrame({ uri }) {
  return (
    <VideoView
      aria-hidden
      player={useVideoPlayer(uri)}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView ignores the tile's rounded corners.
      surfaceType="textureView"
      style={styles.frame}
    />
  );
}

function VideoTile({ upload, size }) {
  const { uri } = useMediaSource(upload, 'display');
  const frameUri = upload.previewUri ?? uri;
  return (
    <MediaTile mediaItem={upload} size={size} picture={frameUri && <FirstFrame uri={frameUri} />} />
  );
}

/**
 * The picture of an upload, or of a picked file that could not be copied and has a previewUri.
 * Only the server makes posters, so a failed video shows its first frame in a paused player.
 */
export default function UploadTile({ upload, hasFailed, size }) {
  if (upload.kind === 'video' && hasFailed) return <VideoTile upload={upload} size={size} />;
  if (upload.previewUri) return <MediaTile sourceItem={upload} size={size} />;
  return <MediaTile mediaItem={upload} size={size} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', height: '100%' },
});
