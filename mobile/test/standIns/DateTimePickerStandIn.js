import { TextInput } from 'react-native';

/** Stands in for `DateTimePicker`. A `changeText` event picks that value and closes the picker. */
export default function DateTimePickerStandIn({ mode, value, label, onChange, onClose }) {
  function handleChangeText(pickedValue) {
    onChange(pickedValue);
    onClose();
  }

  return (
    <TextInput
      testID={`${mode}-picker`}
      accessibilityLabel={label}
      value={value}
      onChangeText={handleChangeText}
    />
  );
}
