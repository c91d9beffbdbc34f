import { Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useRequestForm } from '../../../hooks/forms/useRequestForm';
import EmailField from '../EmailField';

export default function EmailStep({ initialEmail, onSendCode, onEnterPairingCode }) {
  const { translate } = useLocale();
  const { control, formState, submitForm } = useRequestForm({
    defaultValues: { email: initialEmail },
    errorField: 'email',
    onSubmit: ({ email }) => onSendCode(email.trim().toLowerCase()),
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
