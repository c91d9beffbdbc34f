import { StyleSheet, View } from 'react-native';
import { ScaledText, ScreenFrame } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { spacing } from '../../../theme';
import VideoTile from './VideoTile';

const SIDE_PANEL_WIDTHS = { phone: 300, tablet: 360 };
const SELF_VIEW_RATIO = 0.24;

/** The other member's video with the self view inset; actions go below it, or beside it. */
export default function VideoCallLayout({ media, peer, status, notice, actions }) {
  const { width, height, isLandscape, isTablet } = useLayout();
  const sidePanelWidth = SIDE_PANEL_WIDTHS[isTablet ? 'tablet' : 'phone'];
  const selfViewSize = Math.round(Math.min(width, height) * SELF_VIEW_RATIO);

  const header = (
    <View style={styles.header}>
      <ScaledText
        role="heading"
        variant="title"
        maxScale={1.2}
        availableWidth={sidePanelWidth}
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
        {media.isCameraOn && (
          <VideoTile media={media} isInset style={[styles.selfView, { height: selfViewSize }]} />
        )}
      </View>
      {notice}
    </View>
  );

  if (isLandscape) {
    return (
      <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={styles.row}>
        {videos}
        <View style={[styles.sidePanel, { width: sidePanelWidth }]}>
          {header}
          {actions}
        </View>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame body="fixed" maxWidth={Infinity}>
      {header}
      {videos}
      {actions}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  sidePanel: { justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
  selfView: { position: 'absolute', right: spacing.md, bottom: spacing.md, aspectRatio: 1 },
});
