import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius } from '../../theme';
import GradientSurface from '../surfaces/GradientSurface';

/** fraction is between 0 and 1. */
export default function ProgressBar({ label, fraction, height = 10, style }) {
  const palette = usePalette();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { height, backgroundColor: palette.progressTrack }, style]}
    >
      <GradientSurface
        gradient="progressGradient"
        style={[styles.fill, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
