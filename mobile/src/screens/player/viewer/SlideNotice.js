import { StyleSheet, View } from 'react-native';
import { IconTile, ScaledText, SurfaceCard } from '../../../components';
import { spacing } from '../../../theme';

/** Says, in the centre of a slide, why its photo or video is not showing. */
export default function SlideNotice({ icon, message }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <SurfaceCard style={styles.card}>
        <IconTile icon={icon} />
        <ScaledText align="center" maxScale={1.3}>
          {message}
        </ScaledText>
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  card: { alignItems: 'center', maxWidth: 360 },
});
