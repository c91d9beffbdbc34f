import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { radius, spacing } from '../../theme';
import BasePressable from '../buttons/BasePressable';
import Icon from '../text/Icon';
import ScaledText from '../text/ScaledText';
import FieldFrame from './FieldFrame';

/** A button that looks like a text field, shows valueText and opens a picker. */
export default function PickerField({
  label,
  valueText,
  icon = 'chevron-down',
  hint,
  error,
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { translate } = useLocale();
  const text = valueText ?? translate('common.chooseValue');
  const colors = {
    backgroundColor: palette.cardBackground,
    borderColor: error ? palette.dangerText : palette.inputBorder,
  };
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <BasePressable label={`${label}, ${text}`} style={[styles.box, colors]} {...pressableProps}>
        <ScaledText color={valueText ? 'primaryText' : 'secondaryText'} style={styles.value}>
          {text}
        </ScaledText>
        <Icon name={icon} size={22} color="accentText" />
      </BasePressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  value: { flex: 1 },
});
