import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';
import VideoTile from '../active/VideoTile';

// Fractions of the window's height. In portrait, the host also needs room for Back and Next.
const HEIGHT_RATIOS = { regular: 0.23, portraitHost: 0.17, largeText: 0.12 };
// Above this scale, the host's caption needs the width of a landscape tablet's insets.
const MAX_TABLET_TEXT_SCALE = 1.3;
const SELF_VIEW_RATIO = 0.6;

/** Returns the side of the peer's square video. */
export function useInsetSize(isHost) {
  const { width, height, isLandscape, isTablet, shouldStack, textScale } = useLayout();
  const hasLargeText = shouldStack || (isHost && isTablet && textScale > MAX_TABLET_TEXT_SCALE);
  const roleRatio = HEIGHT_RATIOS[isHost && !isLandscape ? 'portraitHost' : 'regular'];
  const heightRatio = hasLargeText ? HEIGHT_RATIOS.largeText : roleRatio;
  return Math.round(Math.min(height * heightRatio, width / 2));
}

/** Both members' video during a guided session. */
export default function VideoInsets({ media, peer, isHost, isInCorner }) {
  const { isLandscape } = useLayout();
  const { bottom, horizontal } = useScreenInsets();
  const size = useInsetSize(isHost);
  const selfViewSize = Math.round(size * SELF_VIEW_RATIO);

  return (
    <View
      style={[
        styles.row,
        isLandscape && styles.trailing,
        isInCorner && [styles.corner, { bottom, right: horizontal }],
      ]}
    >
      <VideoTile media={media} peer={peer} isInset style={{ width: size, height: size }} />
      {media.isCameraOn && (
        <VideoTile media={media} isInset style={{ width: selfViewSize, height: selfViewSize }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', zIndex: 2, flexDirection: 'column-reverse' },
  trailing: { flexDirection: 'row-reverse', justifyContent: 'flex-start' },
});
