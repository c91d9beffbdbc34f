import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useInteractions } from '../../context/settings/InteractionContext';
import { radius, sizes, spacing } from '../../theme';
import ScaledText from '../text/ScaledText';
import FieldFrame from './FieldFrame';

const MAX_UNGROUPED_LENGTH = 6;

const CHARACTER_SETS = {
  numeric: {
    ignoredPattern: /\D/g,
    inputProps: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  },
  alphanumeric: {
    ignoredPattern: /[^a-z\d]/gi,
    inputProps: { autoCapitalize: 'characters', autoComplete: 'off' },
  },
};

function CharacterBox({ character, isActive, isNarrow, hasError, style }) {
  const palette = usePalette();
  const isHighlighted = isActive || Boolean(character);
  const borderColor = isHighlighted ? palette.accentText : palette.inputBorder;
  const boxStyle = {
    borderWidth: isActive ? 2.5 : 1,
    borderRadius: isNarrow ? 10 : radius.input,
    borderColor: hasError ? palette.dangerText : borderColor,
    backgroundColor: isHighlighted ? palette.accentBackground : palette.cardBackground,
  };
  return (
    <View style={[styles.box, boxStyle, style]}>
      <ScaledText variant={isNarrow ? 'heading' : 'subtitle'} maxScale={isNarrow ? 1 : 1.3}>
        {character}
      </ScaledText>
    </View>
  );
}

/**
 * One box per character, under a single invisible TextInput so that paste and autofill work.
 * Spaces and dashes are dropped. characterSet is numeric or alphanumeric.
 */
export default function CodeField({
  label,
  length,
  characterSet = 'numeric',
  value,
  onChangeText,
  error,
  ...inputProps
}) {
  const palette = usePalette();
  const { reportInteraction } = useInteractions();
  const [isFocused, setIsFocused] = useState(false);
  const { ignoredPattern, inputProps: keyboardProps } = CHARACTER_SETS[characterSet];
  const isGrouped = length > MAX_UNGROUPED_LENGTH;

  function handleChangeText(text) {
    reportInteraction();
    onChangeText(text.replace(ignoredPattern, '').slice(0, length).toUpperCase());
  }

  return (
    <FieldFrame error={error}>
      <View>
        <View aria-hidden style={[styles.boxes, isGrouped && styles.narrowBoxes]}>
          {Array.from({ length }, (_, index) => (
            <CharacterBox
              key={index}
              character={value[index]}
              isActive={isFocused && index === value.length}
              isNarrow={isGrouped}
              hasError={Boolean(error)}
              style={isGrouped && index === length / 2 && styles.groupStart}
            />
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input, { color: palette.transparent }]}
          {...keyboardProps}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  narrowBoxes: { gap: spacing.xs },
  box: { flex: 1, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
  groupStart: { marginLeft: spacing.sm },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less. The opacity also hides
  // the caret, because caretHidden would disable Android's Paste menu.
  input: { opacity: 0.02 },
});
