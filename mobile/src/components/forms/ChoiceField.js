import { useState } from 'react';
import ChoiceSheet from '../overlays/ChoiceSheet';
import PickerField from './PickerField';

/** A field whose value is one of options, chosen in a ChoiceSheet. */
export default function ChoiceField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
