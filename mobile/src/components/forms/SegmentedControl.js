import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';
import SurfaceCard from '../surfaces/SurfaceCard';
import ScaledText from '../text/ScaledText';

/** Two or three exclusive options, each `{value, label}`. They stack when the text is large. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const palette = usePalette();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard
      role="radiogroup"
      aria-label={label}
      isPadded={false}
      style={[styles.track, !shouldStack && styles.row, style]}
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
              !shouldStack && styles.rowSegment,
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
  track: { padding: spacing.xs, borderRadius: radius.button },
  row: { flexDirection: 'row' },
  segment: { justifyContent: 'center', padding: spacing.xs, borderRadius: radius.input },
  rowSegment: { flex: 1 },
});
