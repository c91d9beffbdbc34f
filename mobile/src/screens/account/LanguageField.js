import { useController } from 'react-hook-form';
import { FieldFrame, SegmentedControl } from '../../components';
import { LANGUAGE_OPTIONS } from '../../i18n';

/** Edits the `language` value of a form. */
export default function LanguageField({ control, label, onChange }) {
  const { field } = useController({ control, name: 'language' });

  function handleChange(language) {
    field.onChange(language);
    onChange?.(language);
  }

  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={LANGUAGE_OPTIONS}
        value={field.value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
