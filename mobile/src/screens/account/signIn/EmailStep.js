import { Button, FormTextField } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';

export default function EmailStep({ initialEmail, onCodeSent, onEnterPairingCode }) {
  const { language, translate } = useLocale();
  const { requestSignInCode } = useSession();

  async function sendCode(values) {
    const email = values.email.trim().toLowerCase();
    await requestSignInCode(email, language);
    onCodeSent(email);
  }

  const { control, formState, submitForm } = useRequestForm({
    defaultValues: { email: initialEmail },
    errorField: 'email',
    onSubmit: sendCode,
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={translate('account.signIn.email')}
        hint={translate('account.signIn.emailHint')}
        // The server validates the rest of the address.
        validate={(email) => email.includes('@') || translate('errors.invalid_email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={translate('account.signIn.sendCode')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="tinted"
        shape="compact"
        label={translate('account.signIn.havePairingCode')}
        onPress={onEnterPairingCode}
      />
    </>
  );
}
