import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../context/LayoutContext';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';
import VideoTile from '../active/VideoTile';

// Fractions of the window's height. In portrait, the host also needs room for Back and Next.
const HEIGHT_RATIOS = {
  phone: { regular: 0.23, portraitHost: 0.17 },
  tablet: { regular: 0.3, portraitHost: 0.22 },
  largeText: 0.12,
};
const SELF_VIEW_RATIO = 0.6;

/** Both members' video, in a guided session without a VideoPanel. In landscape it floats in a corner. */
export default function VideoInsets({ media, peer, isHost }) {
  const { width, height, isLandscape, isTablet, shouldStack } = useLayout();
  const { horizontal } = useScreenInsets();
  const ratios = HEIGHT_RATIOS[isTablet ? 'tablet' : 'phone'];
  const roleRatio = isHost && !isLandscape ? ratios.portraitHost : ratios.regular;
  const heightRatio = shouldStack ? HEIGHT_RATIOS.largeText : roleRatio;
  const size = Math.round(Math.min(height * heightRatio, width / 2));
  const selfViewSize = Math.round(size * SELF_VIEW_RATIO);

  return (
    <View style={[styles.row, isLandscape && [styles.floating, { right: horizontal }]]}>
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
  floating: { position: 'absolute', bottom: spacing.sm, zIndex: 1, flexDirection: 'row-reverse' },
});
