import { useController } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { countCharacters } from '../../utils/text';
import TextField from './TextField';

/**
 * A TextField bound to react-hook-form. limits is the field's entry from useFieldLimits; a
 * minLength makes it required. The optional validate(value, formValues) returns true or a message.
 */
export default function FormTextField({ control, name, limits = {}, validate, ...fieldProps }) {
  const { translate } = useLocale();
  const { minLength = 0, maxLength } = limits;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: {
        required: (text) => countCharacters(text ?? '') >= minLength,
        maxLength: (text) => countCharacters(text ?? '') <= (maxLength ?? Infinity),
        ...(validate && { custom: validate }),
      },
    },
  });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      maxLength={maxLength}
      error={error && (error.message || translate(`common.validation.${error.type}`, limits))}
      {...fieldProps}
    />
  );
}
