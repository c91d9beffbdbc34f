import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useInteractions } from '../../context/settings/InteractionContext';
import { radius, resolveTextStyle, sizes, spacing } from '../../theme';
import { countCharacters } from '../../utils/text';
import ScaledText from '../text/ScaledText';
import FieldFrame from './FieldFrame';

const COUNTER_THRESHOLD = 0.8;

function CharacterCounter({ value, maxLength }) {
  const { translate } = useLocale();
  const length = countCharacters(value);
  if (length < maxLength * COUNTER_THRESHOLD) return null;
  return (
    <ScaledText
      variant="label"
      align="right"
      color={length > maxLength ? 'dangerText' : 'secondaryText'}
    >
      {translate('common.characterCount', { length, maxLength })}
    </ScaledText>
  );
}

/**
 * A labelled TextInput. maxLength shows a counter near the limit and never truncates, so pasted
 * text is not lost. With isLabelHidden, only the screen reader gets the label.
 */
export default function TextField({
  label,
  isLabelHidden = false,
  value,
  hint,
  error,
  maxLength,
  multiline = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const palette = usePalette();
  const { reportInteraction } = useInteractions();
  const { textScale, isTablet } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = resolveTextStyle({ variant: 'body', textScale, isTablet });
  const highlightColor = error ? palette.dangerText : palette.accentText;
  const themedStyle = {
    fontFamily,
    fontSize,
    color: palette.primaryText,
    backgroundColor: palette.cardBackground,
    borderColor: isFocused || error ? highlightColor : palette.inputBorder,
    outlineColor: highlightColor,
    outlineWidth: isFocused ? 1.5 : 0,
    minHeight: multiline ? 2 * sizes.touchTarget * textScale : sizes.touchTarget,
  };

  function handleChangeText(text) {
    reportInteraction();
    onChangeText(text);
  }

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        allowFontScaling={false}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.secondaryText}
        textAlignVertical={multiline ? 'top' : 'center'}
        multiline={multiline}
        value={value}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, themedStyle, inputStyle]}
        {...inputProps}
      />
      {maxLength ? <CharacterCounter value={value} maxLength={maxLength} /> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    borderWidth: 1,
    borderRadius: radius.input,
    outlineStyle: 'solid',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
