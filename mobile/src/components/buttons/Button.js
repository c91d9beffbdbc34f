import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, sizes, spacing } from '../../theme';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import ButtonSurface, { BUTTON_VARIANTS } from './ButtonSurface';

const SHAPES = {
  regular: { minHeight: sizes.button, borderRadius: radius.button, padding: spacing.md },
  large: {
    minHeight: 104,
    borderRadius: radius.button,
    padding: spacing.md,
    textVariant: 'heading',
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.button, padding: spacing.md },
  pill: { minHeight: sizes.touchTarget, borderRadius: radius.sheet, padding: 20 },
};

// The horizontal padding of the screen, a card and the button; and an icon with its gap.
const PADDING_WIDTH = 92;
const ICON_WIDTH = 42;
// A stacked button shares its row with another control.
const STACKED_LABEL_FRACTION = 0.4;
// With large text a longer label wraps, and needs the icon's width.
const MAX_ONE_LINE_LABEL_LENGTH = 13;

/**
 * A labelled button with an optional icon. variant is a key of BUTTON_VARIANTS; shape is regular,
 * large, compact, or pill for a header action. `aria-label` overrides label for the screen reader.
 * isStacked puts the icon above the label. availableWidth and fittedText are the label's.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'regular',
  isStacked = false,
  availableWidth,
  fittedText,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { width, shouldStack } = useLayout();
  const { minHeight, borderRadius, padding, textVariant } = SHAPES[shape];
  const color = BUTTON_VARIANTS[variant].content;
  const hasIcon = Boolean(icon) && !(shouldStack && label.length > MAX_ONE_LINE_LABEL_LENGTH);
  const labelWidth = isStacked
    ? width * STACKED_LABEL_FRACTION
    : width - PADDING_WIDTH - (hasIcon ? ICON_WIDTH : 0);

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
        isStacked && styles.stacked,
        isLoading && styles.loading,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {hasIcon && !isLoading && <Icon name={icon} color={color} />}
      <ScaledText
        variant={textVariant}
        weight="semibold"
        color={color}
        align="center"
        fittedText={fittedText}
        availableWidth={availableWidth ?? labelWidth}
        style={styles.label}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  stacked: { flexDirection: 'column', gap: 0 },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
