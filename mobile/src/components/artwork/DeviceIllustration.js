import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import beachPrint from '../../../assets/prints/beach.svg';
import birthdayPrint from '../../../assets/prints/birthday.svg';
import hillsPrint from '../../../assets/prints/hills.svg';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import GradientSurface from '../surfaces/GradientSurface';
import IconTile from '../surfaces/IconTile';

/** A decorative tablet that shows the senior's Home, with a status icon. Hidden with large text. */
export default function DeviceIllustration({ icon, tone }) {
  const palette = usePalette();
  const { shouldStack } = useLayout();
  if (shouldStack) return null;

  const tabletColors = {
    backgroundColor: palette.screenGradientStart,
    borderColor: palette.secondaryText,
    boxShadow: palette.floatingShadow,
  };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.tablet, tabletColors]}>
        <Image source={hillsPrint} accessibilityLabel="" style={styles.tile} />
        <View style={styles.column}>
          <GradientSurface style={styles.eventTile}>
            <View style={[styles.textLine, { backgroundColor: palette.actionText }]} />
            <View
              style={[styles.textLine, styles.short, { backgroundColor: palette.actionText }]}
            />
          </GradientSurface>
          <View style={styles.row}>
            <Image source={beachPrint} accessibilityLabel="" style={styles.tile} />
            <Image source={birthdayPrint} accessibilityLabel="" style={styles.tile} />
          </View>
        </View>
      </View>
      <View style={[styles.status, { backgroundColor: palette[`${tone}Text`] }]}>
        <IconTile icon={icon} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: spacing.lg, paddingTop: spacing.sm },
  tablet: {
    flexDirection: 'row',
    gap: 6,
    width: 240,
    height: 160,
    padding: spacing.sm,
    borderWidth: 6,
    borderRadius: radius.card,
  },
  column: { flex: 1, gap: 6 },
  row: { flex: 1.5, flexDirection: 'row', gap: 6 },
  tile: { flex: 1, borderRadius: 10 },
  eventTile: { flex: 1, justifyContent: 'center', gap: 6, padding: 10, borderRadius: 10 },
  textLine: { height: 7, borderRadius: radius.round },
  short: { width: '55%', opacity: 0.6 },
  status: { position: 'absolute', right: 0, bottom: 0, padding: 2, borderRadius: 16 },
});
