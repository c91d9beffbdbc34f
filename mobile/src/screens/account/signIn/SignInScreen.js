import { useState } from 'react';
import { useLocale } from '../../../context/LocaleContext';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import SignInLayout from './SignInLayout';

export default function SignInScreen({ navigation }) {
  const { translate } = useLocale();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  const editEmail = () => setProgress({ email, isCodeSent: false });
  useAndroidBack(isCodeSent, editEmail);

  return (
    <SignInLayout
      title={translate(isCodeSent ? 'account.signIn.codeTitle' : 'account.signIn.title')}
    >
      {isCodeSent ? (
        <CodeStep email={email} onEditEmail={editEmail} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
          onEnterPairingCode={() => navigation.navigate('PairingCodeEntry')}
        />
      )}
    </SignInLayout>
  );
}
