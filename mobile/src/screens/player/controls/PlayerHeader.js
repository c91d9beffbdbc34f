import { StyleSheet, View } from 'react-native';
import { ScaledText, SegmentedProgress } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { radius, spacing } from '../../../theme';

/** The exit button, the position and children. In landscape they float in the photo's corners. */
export default function PlayerHeader({ slideNumber, slideCount, exitButton, children }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { isLandscape } = useLayout();
  const { isNarrow } = usePlayerMetrics();
  const { top, horizontal } = useScreenInsets();
  const padding = { paddingTop: top, paddingHorizontal: horizontal };
  const position = (
    <ScaledText color="secondaryText" align="center" maxScale={1.2} style={styles.position}>
      {translate('player.position', { number: slideNumber, total: slideCount })}
    </ScaledText>
  );

  if (isLandscape) {
    return (
      <View style={[styles.floatingRow, padding]}>
        <View style={styles.corner}>
          {exitButton}
          <View style={[styles.pill, { backgroundColor: palette.screenBackground }]}>
            {position}
          </View>
        </View>
        {children}
      </View>
    );
  }

  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader, padding]}>
      <View style={styles.row}>
        <View style={styles.progress}>
          <SegmentedProgress
            label={translate('player.progress')}
            segmentCount={slideCount}
            completedCount={slideNumber}
          />
        </View>
        {isNarrow && position}
      </View>
      <View style={styles.row}>
        {exitButton}
        {!isNarrow && position}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  narrowHeader: { gap: spacing.xs, paddingBottom: spacing.sm },
  progress: { flex: 1 },
  position: { flexShrink: 1 },
  floatingRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
  },
  corner: { alignItems: 'flex-start', gap: spacing.sm },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.input },
});
