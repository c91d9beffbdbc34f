import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../context/LocaleContext';
import { useMediaSource } from '../../../hooks/media/useMediaSource';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useTimeout } from '../../../hooks/ui/useTimeout';
import SlideNotice from './SlideNotice';

// Long enough to renew an expired URL, and to read the notice.
const SOURCE_TIMEOUT_MS = 3000;
const STALL_MARGIN_MS = 30_000;
const MAX_VIDEO_DURATION_MS = 600_000;

/** Sound would cover the call's voices and echo through its microphone. */
function configureCallPlayback(player) {
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.loop = true;
}

function VideoSurface({ uri, playback: { isPlaying, isInCall, onEnd }, onError }) {
  const player = useVideoPlayer(uri, isInCall ? configureCallPlayback : undefined);
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView ignores transforms, and its shutter would hide the poster.
      surfaceType="textureView"
      useExoShutter={false}
      style={styles.video}
    />
  );
}

/** Calls the optional playback.onFailure when no source plays, or when playback stalls. */
export default function SlideVideo({ mediaItem, playback }) {
  const { isPlaying, onFailure } = playback;
  const { translate } = useLocale();
  const { uri, onError } = useMediaSource(mediaItem, 'display');
  const stallTimeoutMs = (mediaItem.durationMs ?? MAX_VIDEO_DURATION_MS) + STALL_MARGIN_MS;
  const timeoutMs = uri ? stallTimeoutMs : SOURCE_TIMEOUT_MS;
  useTimeout(onFailure, isPlaying && onFailure ? timeoutMs : null);
  const failureMessage = uri ? null : translate('player.videoUnavailable');
  // The slide is one accessibility element, so a screen reader cannot reach the notice.
  useAnnouncement(failureMessage);

  if (!uri) return <SlideNotice icon="videocam-off" message={failureMessage} />;
  return <VideoSurface key={uri} uri={uri} playback={playback} onError={onError} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
