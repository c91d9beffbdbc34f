import { StyleSheet, View } from 'react-native';
import { FittedImage, Icon, ScaledText } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import CoverPhoto from './CoverPhoto';

function VideoBadge({ durationMs }) {
  const { formatTimer } = useLocale();
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: palette.cardBackground }]}>
      <Icon name="videocam" size={18} />
      {durationMs > 0 && (
        <ScaledText variant="label" weight="medium" maxScale={1}>
          {formatTimer(durationMs)}
        </ScaledText>
      )}
    </View>
  );
}

/**
 * The square thumbnail of a mediaItem or a PhotoSource's sourceItem. picture is drawn above it and
 * below a video's badge, and children above both.
 */
export default function MediaTile({ mediaItem, sourceItem, size, picture, children }) {
  const { kind, durationMs } = mediaItem ?? sourceItem;
  const imageProps = { contentFit: 'cover', style: StyleSheet.absoluteFill };
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {mediaItem ? (
        <CoverPhoto mediaItem={mediaItem} {...imageProps} />
      ) : (
        <FittedImage uri={sourceItem.previewUri} imageSize={sourceItem} {...imageProps} />
      )}
      {picture}
      {kind === 'video' && <VideoBadge durationMs={durationMs} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
