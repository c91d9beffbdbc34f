import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, sizes, spacing } from '../../theme';
import PulseView from '../surfaces/PulseView';
import SurfaceCard from '../surfaces/SurfaceCard';

const PULSE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.55 } };

/** count placeholder cards, each with a photo area when coverHeight is given. */
export default function Skeleton({ count = 3, coverHeight = 0, style }) {
  const { translate } = useLocale();
  const fill = { backgroundColor: usePalette().placeholderBackground };
  return (
    <PulseView
      keyframes={PULSE_KEYFRAMES}
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <SurfaceCard key={index} isPadded={false}>
          <View style={[fill, { height: coverHeight }]} />
          <View style={styles.row}>
            <View style={[fill, styles.tile]} />
            <View style={styles.lines}>
              <View style={[fill, styles.titleLine]} />
              <View style={[fill, styles.subtitleLine]} />
            </View>
          </View>
        </SurfaceCard>
      ))}
    </PulseView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.input },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '70%', height: 18, borderRadius: radius.round },
  subtitleLine: { width: '45%', height: 14, borderRadius: radius.round },
});
