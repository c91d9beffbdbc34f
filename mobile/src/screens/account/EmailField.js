import { FormTextField } from '../../components';
import { useLocale } from '../../context/LocaleContext';

/** Edits the `email` value of a form. */
export default function EmailField(fieldProps) {
  const { translate } = useLocale();
  return (
    <FormTextField
      name="email"
      // The server validates the rest of the address.
      validate={(email) => email.includes('@') || translate('errors.invalid_email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...fieldProps}
    />
  );
}
