import { Banner } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSignInProgress } from '../../../hooks/account/useSignInProgress';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import SignInLayout from './SignInLayout';

function SignOutReasonBanner({ reason }) {
  const { translate } = useLocale();
  const defaults = [{ scope: 'errors.session_revoked' }];
  return <Banner message={translate(`account.signOutReasons.${reason}`, { defaults })} />;
}

export default function SignInScreen({ navigation }) {
  const { translate } = useLocale();
  const { email, isCodeSent, signOutReason, sendCode, editEmail } = useSignInProgress();
  useAndroidBack(isCodeSent, editEmail);

  if (isCodeSent) {
    return (
      <SignInLayout title={translate('account.signIn.codeTitle')}>
        <CodeStep email={email} onSendCode={sendCode} onEditEmail={editEmail} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout title={translate('account.signIn.title')}>
      {signOutReason && <SignOutReasonBanner reason={signOutReason} />}
      <EmailStep
        initialEmail={email}
        onSendCode={sendCode}
        onEnterPairingCode={() => navigation.navigate('PairingCodeEntry')}
      />
    </SignInLayout>
  );
}
