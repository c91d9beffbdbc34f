import { StyleSheet, View } from 'react-native';
import { ScaledText } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { usePalette } from '../../../context/PaletteContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';
import VideoTile from '../active/VideoTile';

const SELF_VIEW_RATIO = 0.42;

/** A column beside the story: peer's video, the self view and notice. */
export default function VideoPanel({ media, peer, width, notice }) {
  const palette = usePalette();
  const { isTablet } = useLayout();
  const { top, bottom, horizontal } = useScreenInsets();
  const videoWidth = width - horizontal - spacing.lg;
  const selfViewSize = Math.round(videoWidth * SELF_VIEW_RATIO);
  const padding = { paddingTop: top, paddingBottom: bottom, paddingRight: horizontal };

  return (
    <View style={[styles.panel, padding, { width, backgroundColor: palette.screenBackground }]}>
      {isTablet && (
        <ScaledText variant="title" maxScale={1.2} availableWidth={videoWidth} numberOfLines={2}>
          {peer.displayName}
        </ScaledText>
      )}
      <VideoTile media={media} peer={peer} isInset style={styles.peerVideo} />
      {media.isCameraOn && (
        <VideoTile media={media} isInset style={[styles.selfView, { height: selfViewSize }]} />
      )}
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingLeft: spacing.lg },
  peerVideo: { flex: 1 },
  selfView: { alignSelf: 'flex-end', aspectRatio: 4 / 3 },
});
