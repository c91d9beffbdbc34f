import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';
import ScaledText from '../text/ScaledText';
import FieldFrame from './FieldFrame';

function Chip({ option, role, isChecked, onPress }) {
  const palette = usePalette();
  const colors = {
    backgroundColor: isChecked ? palette.accentText : palette.cardBackground,
    borderColor: isChecked ? palette.accentText : palette.inputBorder,
  };
  return (
    <BasePressable
      role={role}
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isChecked}
      isRepeatable
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      <ScaledText
        variant="secondary"
        weight="medium"
        align="center"
        color={isChecked ? 'cardBackground' : 'primaryText'}
      >
        {option.label}
      </ScaledText>
    </BasePressable>
  );
}

/**
 * Wrapping chips, each `{value, label, accessibilityLabel?}`.
 * With isMultiple, value is an array, and onChange receives it in the order of options.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  isMultiple = false,
  ...frameProps
}) {
  const isChecked = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  function toggleOption(toggledOption) {
    const checkedOptions = options.filter((option) =>
      option === toggledOption ? !isChecked(option) : isChecked(option),
    );
    onChange(checkedOptions.map((option) => option.value));
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            option={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isChecked={isChecked(option)}
            onPress={() => (isMultiple ? toggleOption(option) : onChange(option.value))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
