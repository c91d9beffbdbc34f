import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';
import EmailField from '../EmailField';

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
      <EmailField
        control={control}
        label={translate('account.signIn.email')}
        hint={translate('account.signIn.emailHint')}
        autoComplete="email"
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
