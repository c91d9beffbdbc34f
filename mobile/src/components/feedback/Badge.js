import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import IconText from '../text/IconText';

/** A short status on a tinted pill. tone is accent, success, warning or danger. */
export default function Badge({ label, icon, tone = 'accent', variant = 'label', style }) {
  const palette = usePalette();
  return (
    <IconText
      icon={icon}
      variant={variant}
      weight="medium"
      color={`${tone}Text`}
      style={[styles.badge, { backgroundColor: palette[`${tone}Background`] }, style]}
    >
      {label}
    </IconText>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
});
