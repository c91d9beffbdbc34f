import ChoiceGroup from '../rows/ChoiceGroup';
import BottomSheet from './BottomSheet';

/** A ChoiceGroup in a sheet that closes once an option is chosen. */
export default function ChoiceSheet({ title, options, value, onChange, onClose, ...sheetProps }) {
  function handleChange(newValue) {
    onClose();
    onChange(newValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose} {...sheetProps}>
      <ChoiceGroup label={title} options={options} value={value} onChange={handleChange} />
    </BottomSheet>
  );
}
