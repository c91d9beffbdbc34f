import { useState } from 'react';
import { Button, EmptyState, ScaledText, ScreenFrame } from '../../../components';
import { useAppNavigation } from '../../../context/AppNavigationContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useKeyedState } from '../../../hooks/ui/useKeyedState';
import { useTimeout } from '../../../hooks/ui/useTimeout';
import { computeRemainingLockoutMs } from '../../../utils/settings/pinLockout';
import PinInput from './PinInput';

const TICK_INTERVAL_MS = 1000;

function LockoutNotice({ lockedUntilMs, action }) {
  const { translate, formatTimer } = useLocale();
  const [nowMs, setNowMs] = useState(Date.now);
  const title = translate('settings.pin.lockedTitle');
  useTimeout(() => setNowMs(Date.now()), TICK_INTERVAL_MS, nowMs);
  useAnnouncement(title);

  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      title={title}
      message={translate('settings.pin.lockedMessage')}
    >
      <ScaledText role="timer" variant="display" align="center">
        {formatTimer(computeRemainingLockoutMs(lockedUntilMs, nowMs))}
      </ScaledText>
      {action}
    </EmptyState>
  );
}

export default function PinUnlock({ lockoutTitle, hint }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { lockedUntilMs, remainingAttemptCount, verifyPin } = usePin();
  const [wasRejected, setWasRejected] = useKeyedState(lockedUntilMs, false);
  const resetButton = (
    <Button
      variant="text"
      shape="compact"
      label={translate('settings.pinReset.title')}
      onPress={() => openRoute('PinReset')}
    />
  );

  return (
    <ScreenFrame
      title={lockedUntilMs === null ? translate('settings.pin.unlockTitle') : lockoutTitle}
      maxWidth={Infinity}
    >
      {lockedUntilMs === null ? (
        <PinInput
          hint={hint}
          error={
            wasRejected ? translate('settings.pin.wrong', { count: remainingAttemptCount }) : null
          }
          action={resetButton}
          onComplete={async (pin) => setWasRejected(!(await verifyPin(pin)))}
        />
      ) : (
        <LockoutNotice lockedUntilMs={lockedUntilMs} action={resetButton} />
      )}
    </ScreenFrame>
  );
}
