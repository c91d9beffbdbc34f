import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useMediaSource } from '../../hooks/media/useMediaSource';

function PausedPlayer({ uri }) {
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

/** The first frame of a video that is only on this device. Only the server makes posters. */
export default function VideoFrame({ video }) {
  const { uri } = useMediaSource(video, 'display');
  const frameUri = video.previewUri ?? uri;
  return frameUri && <PausedPlayer uri={frameUri} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
