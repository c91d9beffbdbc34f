import { StyleSheet } from 'react-native';
import { ButtonSurface, Icon, ScaledText } from '../../components';
import { BUTTON_VARIANTS } from '../../components/buttons/ButtonSurface';
import { useLayout } from '../../context/LayoutContext';
import { radius, spacing } from '../../theme';

const MIN_HEIGHTS = { small: 72, phone: 92, tablet: 136 };

/** A full-width answer. Its variant is already large, and a low maxScale lets three buttons fit. */
export default function ReplyButton({ label, icon, variant = 'primary', onPress }) {
  const { isTablet, isSmall } = useLayout();
  const phoneSize = isSmall ? 'small' : 'phone';
  const size = isTablet ? 'tablet' : phoneSize;
  const color = BUTTON_VARIANTS[variant].content;
  return (
    <ButtonSurface
      label={label}
      variant={variant}
      borderRadius={radius.sheet}
      onPress={onPress}
      style={[styles.button, { minHeight: MIN_HEIGHTS[size] }]}
    >
      <Icon name={icon} size={isTablet ? 40 : 30} color={color} />
      <ScaledText
        variant={size === 'small' ? 'heading' : 'subtitle'}
        weight="semibold"
        color={color}
        align="center"
        maxScale={1.15}
        style={styles.label}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
