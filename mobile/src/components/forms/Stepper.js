import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import IconButton from '../buttons/IconButton';
import ScaledText from '../text/ScaledText';
import FieldFrame from './FieldFrame';

/** A number between min and max, changed by step with a minus and a plus button. */
export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  ...frameProps
}) {
  const { translate } = useLocale();
  const [valueSize, handleValueLayout] = useMeasuredSize();
  const valueText = formatValue(value);
  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={translate('common.decrease', { label })}
          isRepeatable
          accessibilityValue={{ text: valueText }}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <ScaledText
          variant="subheading"
          align="center"
          availableWidth={valueSize.width}
          onLayout={handleValueLayout}
          style={styles.value}
        >
          {valueText}
        </ScaledText>
        <IconButton
          icon="add"
          label={translate('common.increase', { label })}
          isRepeatable
          accessibilityValue={{ text: valueText }}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
