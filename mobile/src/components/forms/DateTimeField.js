import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useInputLock } from '../../context/settings/InputLockContext';
import {
  convertToDisplayDate,
  parseDisplayTime,
  parseWallClock,
} from '../../utils/calendar/wallClock';
import { capitalizeFirstLetter } from '../../utils/text';
import PickerField from './PickerField';

/**
 * A field that opens the platform's picker. value is YYYY-MM-DD for mode `date` and HH:MM for mode
 * `time`. On iOS the picker opens inline, so the field needs the full width of its form.
 */
export default function DateTimeField({
  label,
  mode,
  value,
  minimumValue,
  onChange,
  style,
  ...fieldProps
}) {
  const { DateTimePicker } = useServices();
  const { language, translate, formatDate, formatTime } = useLocale();
  const palette = usePalette();
  const { lockWindow } = useInputLock();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    mode === 'date'
      ? capitalizeFirstLetter(formatDate(convertToDisplayDate(parseWallClock(value)), 'full'))
      : formatTime(parseDisplayTime(value));

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  // Android's dialog does not report the position of the closing tap, so the whole window is
  // locked.
  function handleDialogClose() {
    lockWindow();
    setIsOpen(false);
  }

  return (
    <View style={style}>
      <PickerField
        label={label}
        valueText={valueText}
        icon={mode === 'date' ? 'calendar' : 'time'}
        aria-expanded={isOpen}
        onPress={togglePicker}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          minimumValue={minimumValue}
          label={label}
          language={language}
          colorScheme={palette.isDark ? 'dark' : 'light'}
          textColor={palette.primaryText}
          accentColor={palette.accentText}
          confirmLabel={translate('common.done')}
          cancelLabel={translate('common.cancel')}
          onChange={onChange}
          onClose={handleDialogClose}
        />
      )}
    </View>
  );
}
