import { useState } from 'react';
import { Button, EmptyState, ScaledText, ScreenFrame, SurfaceCard } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { usePinReset } from '../../../hooks/settings/usePinReset';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import CodeForm from '../../account/signIn/CodeForm';
import SeniorPairingScreen from '../SeniorPairingScreen';
import PinChangeScreen from './PinChangeScreen';

const RESET_CODE_LENGTH = 6;

export default function PinResetScreen({ navigation }) {
  const { translate } = useLocale();
  const { group, isOwner, findMember } = useGroup();
  const { requestResetCode, verifyResetCode } = usePinReset();
  const { isAuthRejected } = useSession();
  const [step, setStep] = useState('request');
  const name =
    findMember(group?.ownerId)?.displayName ?? translate('settings.pinReset.unknownOwner');
  const recipient = isOwner ? 'self' : 'owner';

  const [sendCode, isSending] = useAsyncAction(async () => {
    await requestResetCode();
    setStep('code');
  });

  async function submitCode(code) {
    await verifyResetCode(code);
    setStep('pin');
  }

  // A reset needs a valid token, and the PIN guards the only other way to pair again.
  if (isAuthRejected) return <SeniorPairingScreen isOwnGroupOnly />;
  if (step === 'pin') return <PinChangeScreen navigation={navigation} />;
  return (
    <ScreenFrame title={translate('settings.pinReset.title')}>
      {step === 'request' ? (
        <EmptyState
          icon="mail"
          message={translate(`settings.pinReset.introduction.${recipient}`, { name })}
          action={{
            label: translate('settings.pinReset.sendCode'),
            isLoading: isSending,
            onPress: sendCode,
          }}
        >
          <Button
            variant="text"
            shape="compact"
            label={translate('settings.pinReset.haveCode')}
            onPress={() => setStep('code')}
          />
        </EmptyState>
      ) : (
        <SurfaceCard>
          <ScaledText>{translate(`settings.pinReset.codeHint.${recipient}`, { name })}</ScaledText>
          <CodeForm
            label={translate('account.signIn.code')}
            length={RESET_CODE_LENGTH}
            onSubmit={submitCode}
          />
          <Button
            variant="text"
            shape="compact"
            label={translate('account.signIn.resendCode')}
            onPress={() => setStep('request')}
          />
        </SurfaceCard>
      )}
    </ScreenFrame>
  );
}
