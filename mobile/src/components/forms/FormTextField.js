import { useController } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { findTextViolation } from '../../utils/text';
import TextField from './TextField';

/**
 * A TextField bound to react-hook-form. limits is the field's entry from useFieldLimits; a
 * minLength makes it required. The optional validate(value, formValues) returns true or a message.
 */
export default function FormTextField({ control, name, limits = {}, validate, ...fieldProps }) {
  const { translate } = useLocale();

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: {
        required: (text) => findTextViolation(text ?? '', limits) !== 'required',
        maxLength: (text) => findTextViolation(text ?? '', limits) !== 'maxLength',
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
      maxLength={limits.maxLength}
      error={error && (error.message || translate(`common.validation.${error.type}`, limits))}
      {...fieldProps}
    />
  );
}
