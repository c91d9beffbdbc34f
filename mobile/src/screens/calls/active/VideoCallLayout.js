import { StyleSheet, View } from 'react-native';
import { ScaledText, ScreenFrame } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { usePalette } from '../../../context/PaletteContext';
import { radius, spacing } from '../../../theme';
import VideoTile from './VideoTile';

const SIDE_PANEL_WIDTH = 300;
const SELF_VIEW_RATIO = 0.22;

/** The other member's video, as large as the window allows; actions go below it, or beside it. */
export default function VideoCallLayout({ media, peer, status, notice, actions }) {
  const palette = usePalette();
  const { width, height, isLandscape, isTablet } = useLayout();
  const hasSidePanel = isLandscape && !isTablet;
  const selfViewSize = Math.round(Math.min(width, height) * SELF_VIEW_RATIO);

  const header = (
    <View
      style={[
        styles.header,
        isTablet && [styles.nameOverlay, { backgroundColor: palette.screenBackground }],
      ]}
    >
      <ScaledText
        role="heading"
        variant="title"
        maxScale={1.2}
        availableWidth={isTablet ? width / 2 : SIDE_PANEL_WIDTH}
        style={styles.name}
      >
        {peer.displayName}
      </ScaledText>
      <ScaledText variant="heading" weight="regular" color="secondaryText" maxScale={1.2}>
        {status}
      </ScaledText>
    </View>
  );
  const videos = (
    <View style={styles.column}>
      <View style={styles.fill}>
        <VideoTile media={media} peer={peer} style={styles.fill} />
        {isTablet && header}
        {media.isCameraOn && (
          <VideoTile media={media} isInset style={[styles.selfView, { height: selfViewSize }]} />
        )}
      </View>
      {notice}
    </View>
  );

  if (hasSidePanel) {
    return (
      <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={styles.row}>
        {videos}
        <View style={styles.sidePanel}>
          {header}
          {actions}
        </View>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={isTablet && styles.spaced}>
      {!isTablet && header}
      {videos}
      {actions}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  spaced: { gap: spacing.lg },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  nameOverlay: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    maxWidth: '66%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  name: { flexShrink: 1 },
  selfView: { position: 'absolute', right: spacing.md, bottom: spacing.md, aspectRatio: 1 },
});
