import { StyleSheet, View } from 'react-native';
import { ScaledText, SegmentedProgress } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePlayerMetrics } from '../../../hooks/player/usePlayerMetrics';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import { spacing } from '../../../theme';

export function SlideProgress({ slideNumber, slideCount }) {
  const { translate } = useLocale();
  return (
    <SegmentedProgress
      label={translate('player.progress')}
      segmentCount={slideCount}
      completedCount={slideNumber}
    />
  );
}

/**
 * The exit button and children, with the position if there are several slides. In landscape the
 * buttons float in the photo's corners, and PlayerLayout shows the progress below the photo.
 */
export default function PlayerHeader({ slideNumber, slideCount, exitButton, children }) {
  const { translate } = useLocale();
  const { isLandscape, isSmall } = useLayout();
  const { isNarrow } = usePlayerMetrics();
  const { top, horizontal } = useScreenInsets();
  const padding = { paddingTop: top, paddingHorizontal: horizontal };

  if (isLandscape) {
    return (
      <View style={[styles.floatingRow, padding]}>
        {exitButton}
        {children}
      </View>
    );
  }

  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader, padding]}>
      {slideCount > 1 && (
        <View style={styles.row}>
          <View style={styles.progress}>
            <SlideProgress slideNumber={slideNumber} slideCount={slideCount} />
          </View>
          <ScaledText color="secondaryText" maxScale={isSmall ? 1.2 : 1.4}>
            {translate('player.position', { number: slideNumber, total: slideCount })}
          </ScaledText>
        </View>
      )}
      <View style={styles.row}>
        {exitButton}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  narrowHeader: { paddingBottom: spacing.sm },
  progress: { flex: 1 },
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
});
