import { StyleSheet } from 'react-native';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, sizes, spacing } from '../../theme';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import ButtonSurface, { BUTTON_VARIANTS } from './ButtonSurface';

const SHAPES = {
  regular: { minHeight: 92, borderRadius: radius.button, iconSize: 32, textVariant: 'body' },
  answer: {
    minHeight: sizes.answerButton + spacing.md,
    borderRadius: radius.sheet,
    iconSize: 48,
    textVariant: 'title',
  },
};
const MAX_LABEL_FRACTION = 0.85;

/** An icon above a word. Buttons in one row share its width equally. */
export default function StackedButton({
  label,
  icon,
  variant = 'tinted',
  shape = 'regular',
  maxScale,
  style,
  ...pressableProps
}) {
  const [{ width }, handleLayout] = useMeasuredSize();
  const { minHeight, borderRadius, iconSize, textVariant } = SHAPES[shape];
  const color = BUTTON_VARIANTS[variant].content;

  return (
    <ButtonSurface
      label={label}
      variant={variant}
      borderRadius={borderRadius}
      onLayout={handleLayout}
      style={[styles.button, { minHeight }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
      <ScaledText
        variant={textVariant}
        weight="semibold"
        color={color}
        align="center"
        maxScale={maxScale}
        availableWidth={Math.min(width - spacing.lg, width * MAX_LABEL_FRACTION)}
      >
        {label}
      </ScaledText>
    </ButtonSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: spacing.sm },
});
