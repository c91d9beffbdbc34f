import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme';
import GradientSurface from '../surfaces/GradientSurface';
import ProgressBar from './ProgressBar';

const MAX_SEGMENT_COUNT = 24;
const SEGMENT_HEIGHT = 6;

/** One segment per slide or step. Above MAX_SEGMENT_COUNT it is drawn as a continuous bar. */
export default function SegmentedProgress({ label, segmentCount, completedCount, style }) {
  const palette = usePalette();
  if (segmentCount > MAX_SEGMENT_COUNT) {
    const fraction = completedCount / segmentCount;
    return <ProgressBar label={label} fraction={fraction} height={SEGMENT_HEIGHT} style={style} />;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={completedCount}
      style={[styles.row, style]}
    >
      {Array.from({ length: segmentCount }, (_, index) =>
        index < completedCount ? (
          <GradientSurface key={index} gradient="progressGradient" style={styles.segment} />
        ) : (
          <View key={index} style={[styles.segment, { backgroundColor: palette.progressTrack }]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: SEGMENT_HEIGHT / 2 },
});
