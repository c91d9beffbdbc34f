import { StyleSheet } from 'react-native';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, sizes, spacing } from '../../theme';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import ButtonSurface, { BUTTON_VARIANTS } from './ButtonSurface';

const SHAPES = {
  small: {
    minHeight: sizes.touchTarget,
    borderRadius: radius.button,
    iconSize: 24,
    textVariant: 'label',
    padding: spacing.xs,
  },
  regular: {
    minHeight: 92,
    borderRadius: radius.button,
    iconSize: 32,
    textVariant: 'body',
    padding: 6,
  },
  tile: {
    minHeight: sizes.touchTarget,
    borderRadius: radius.input,
    iconSize: 32,
    textVariant: 'secondary',
    padding: spacing.xs,
  },
  answer: {
    minHeight: sizes.answerButton + spacing.md,
    borderRadius: radius.sheet,
    iconSize: 48,
    textVariant: 'title',
    padding: spacing.md,
  },
};

/** An icon above a word. Buttons in one row share its width equally. fittedText is the label's. */
export default function StackedButton({
  label,
  icon,
  variant = 'tinted',
  shape = 'regular',
  fittedText,
  style,
  ...pressableProps
}) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const { minHeight, borderRadius, iconSize, textVariant, padding } = SHAPES[shape];
  const color = BUTTON_VARIANTS[variant].content;

  return (
    <ButtonSurface
      label={label}
      variant={variant}
      borderRadius={borderRadius}
      onLayout={handleLayout}
      style={[styles.button, { minHeight, paddingVertical: padding }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
      <ScaledText
        variant={textVariant}
        weight="semibold"
        color={color}
        align="center"
        fittedText={fittedText}
        availableWidth={width - 2 * padding}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
