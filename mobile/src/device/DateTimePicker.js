import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  convertToInstant,
  convertToWallClock,
  formatWallClockDate,
  formatWallClockTime,
  parseWallClock,
  replaceTime,
} from '../utils/calendar/wallClock';
import { getDeviceTimeZone } from './localization';

// Times are shown on a date without a clock change, so that every wall-clock time exists.
const REFERENCE_DAY_MS = Date.UTC(2024, 0, 10);

function parseValue(value, mode) {
  const wallClockMs =
    mode === 'date' ? parseWallClock(value) : replaceTime(REFERENCE_DAY_MS, value);
  return convertToInstant(wallClockMs, getDeviceTimeZone());
}

function formatValue(date, mode) {
  const wallClockMs = convertToWallClock(date, getDeviceTimeZone());
  return mode === 'date' ? formatWallClockDate(wallClockMs) : formatWallClockTime(wallClockMs);
}

function buildValueProps({ mode, value, minimumValue }) {
  const minimumDate = minimumValue ? parseValue(minimumValue, mode) : undefined;
  return { mode, value: parseValue(value, mode), minimumDate };
}

function InlinePicker(props) {
  const { mode, label, language, colorScheme, textColor, accentColor, onChange } = props;
  return (
    <NativeDateTimePicker
      {...buildValueProps(props)}
      display="spinner"
      accessibilityLabel={label}
      locale={language}
      themeVariant={colorScheme}
      textColor={textColor}
      accentColor={accentColor}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => onChange(formatValue(date, mode))}
    />
  );
}

// The library's component reopens its dialog whenever a handler changes, which resets the user's
// selection on each render of the parent. The imperative API opens it once.
function DialogPicker(props) {
  const { mode, language, confirmLabel, cancelLabel, onChange, onClose } = props;
  const handleDismiss = useEffectEvent(() => onClose());
  const handleConfirm = useEffectEvent((date) => {
    onChange(formatValue(date, mode));
    onClose();
  });
  const buildDialogOptions = useEffectEvent(() => ({
    ...buildValueProps(props),
    is24Hour: language === 'fr',
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...buildDialogOptions(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * Mount it below a field while that field is open. iOS shows an inline wheel and calls `onChange`
 * as it turns. Android opens a dialog, calls `onChange` if it is confirmed, and then `onClose`.
 *
 * @param {object} props
 * @param {'date'|'time'} props.mode
 * @param {string} props.value Wall-clock `YYYY-MM-DD` or `HH:MM`, as `onChange` also receives it.
 * @param {string} [props.minimumValue] Earliest date; for the `date` mode only.
 * @param {'en'|'fr'} props.language
 * @param {string} props.label Screen reader label of the iOS wheel.
 * @param {'light'|'dark'} props.colorScheme Styles the wheel, with `textColor` and `accentColor`.
 * @param {string} props.confirmLabel Labels the Android dialog's buttons, with `cancelLabel`.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
