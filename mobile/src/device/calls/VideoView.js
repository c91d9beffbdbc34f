import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

/**
 * Fills its parent with the video of stream. contentFit is cover or contain. On Android, only a
 * view with isInset is drawn above another video. onSizeChange gets the frames' `{width, height}`.
 */
export default function VideoView({ stream, contentFit, isMirrored, isInset, onSizeChange }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={contentFit}
      mirror={isMirrored}
      zOrder={isInset ? 1 : 0}
      onDimensionsChange={({ nativeEvent: { width, height } }) => onSizeChange({ width, height })}
      style={StyleSheet.absoluteFill}
    />
  );
}
