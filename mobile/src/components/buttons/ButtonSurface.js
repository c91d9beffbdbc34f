import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import GradientSurface from '../surfaces/GradientSurface';
import BasePressable from './BasePressable';

/** The palette tokens of each button variant. */
export const BUTTON_VARIANTS = {
  primary: { content: 'actionText', background: 'actionBackground', shadow: 'actionShadow' },
  tinted: { content: 'accentText', background: 'accentBackground' },
  outline: {
    content: 'primaryText',
    background: 'cardBackground',
    border: 'inputBorder',
    borderWidth: 2,
  },
  surface: {
    content: 'primaryText',
    background: 'cardBackground',
    border: 'cardBorder',
    borderWidth: 1,
    shadow: 'cardShadow',
  },
  success: { content: 'actionText', background: 'answerBackground' },
  danger: { content: 'actionText', background: 'declineBackground' },
  reaction: { content: 'actionText', background: 'reactionBackground' },
  dangerTinted: { content: 'dangerText', background: 'dangerBackground' },
  text: { content: 'accentText', background: 'transparent' },
};

export default function ButtonSurface({
  variant,
  borderRadius,
  style,
  children,
  ...pressableProps
}) {
  const palette = usePalette();
  const tokens = BUTTON_VARIANTS[variant];
  const variantStyle = {
    borderRadius,
    backgroundColor: palette[tokens.background],
    borderColor: palette[tokens.border],
    borderWidth: tokens.borderWidth,
    boxShadow: palette[tokens.shadow],
  };
  return (
    <BasePressable style={[styles.surface, variantStyle, style]} {...pressableProps}>
      {variant === 'primary' && (
        <GradientSurface style={[StyleSheet.absoluteFill, { borderRadius }]} />
      )}
      {children}
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', justifyContent: 'center' },
});
