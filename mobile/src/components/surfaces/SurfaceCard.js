import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius, sizes, spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';

/** A rounded card. With onPress and label, the whole card is one button. */
export default function SurfaceCard({ isPadded = true, style, ...containerProps }) {
  const palette = usePalette();
  const Container = containerProps.onPress ? BasePressable : View;
  const colors = {
    backgroundColor: palette.cardBackground,
    borderColor: palette.cardBorder,
    boxShadow: palette.cardShadow,
  };
  return (
    <Container
      style={[styles.card, colors, isPadded ? styles.padded : styles.clipped, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: sizes.cardBorder },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
});
