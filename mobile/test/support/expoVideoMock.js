import { useMemo } from 'react';
import { View } from 'react-native';

// expo-video needs its native module at import. A test reaches the player through the view's props.
class VideoPlayer extends globalThis.expo.EventEmitter {
  playing = false;

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }
}

export function useVideoPlayer(source, configurePlayer) {
  return useMemo(() => {
    const player = Object.assign(new VideoPlayer(), { source });
    configurePlayer?.(player);
    return player;
  }, [source, configurePlayer]);
}

export function VideoView(viewProps) {
  return <View testID="video-view" {...viewProps} />;
}
