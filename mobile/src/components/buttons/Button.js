import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, sizes, spacing } from '../../theme';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import ButtonSurface, { BUTTON_VARIANTS } from './ButtonSurface';

const SHAPES = {
  regular: { minHeight: sizes.button, borderRadius: radius.button, padding: spacing.md },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.button, padding: spacing.md },
  pill: { minHeight: sizes.touchTarget, borderRadius: radius.sheet, padding: 20, maxScale: 1.3 },
};

// 32 pt, at which a label of three words still fits one line of a phone.
const MAX_LABEL_SCALE = 1.6;
// The horizontal padding of the screen, a card and the button; and an icon with its gap.
const PADDING_WIDTH = 92;
const ICON_WIDTH = 42;

/**
 * A labelled button with an optional icon. variant is a key of BUTTON_VARIANTS; shape is regular,
 * compact, or pill for a header action. `aria-label` overrides label for the screen reader.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'regular',
  maxScale = SHAPES[shape].maxScale ?? MAX_LABEL_SCALE,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { width } = useLayout();
  const { minHeight, borderRadius, padding } = SHAPES[shape];
  const color = BUTTON_VARIANTS[variant].content;

  return (
    <ButtonSurface
      label={label}
      variant={variant}
      borderRadius={borderRadius}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        { minHeight, paddingHorizontal: padding },
        isLoading && styles.loading,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <ScaledText
        weight="semibold"
        color={color}
        align="center"
        maxScale={maxScale}
        availableWidth={width - PADDING_WIDTH - (icon ? ICON_WIDTH : 0)}
        style={styles.label}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
