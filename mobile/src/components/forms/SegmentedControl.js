import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';
import SurfaceCard from '../surfaces/SurfaceCard';
import ScaledText from '../text/ScaledText';

/** Two or three exclusive options, each `{value, label}`. With large text, they wrap. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const palette = usePalette();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard
      role="radiogroup"
      aria-label={label}
      isPadded={false}
      style={[styles.track, shouldStack && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <BasePressable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              shouldStack ? styles.wrappingSegment : styles.equalSegment,
              isChecked && { backgroundColor: palette.accentBackground },
            ]}
          >
            <ScaledText
              variant="secondary"
              align="center"
              weight={isChecked ? 'semibold' : 'regular'}
              color={isChecked ? 'accentText' : 'secondaryText'}
            >
              {option.label}
            </ScaledText>
          </BasePressable>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.button },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { justifyContent: 'center', padding: spacing.xs, borderRadius: radius.input },
  equalSegment: { flex: 1 },
  wrappingSegment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
