import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { radius, spacing } from '../../theme';
import Button from '../buttons/Button';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';

const TONE_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline notice. tone is accent, success, warning or danger; action holds Button props. */
export default function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  maxScale,
  children,
}) {
  const palette = usePalette();
  const { shouldStack } = useLayout();
  const color = `${tone}Text`;
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: palette[`${tone}Background`] }]}>
      <View style={styles.row}>
        {!shouldStack && <Icon name={icon} color={color} />}
        <ScaledText
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          color={color}
          maxScale={maxScale}
          style={styles.message}
        >
          {message}
        </ScaledText>
      </View>
      {children}
      {action && <Button variant="surface" shape="compact" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
