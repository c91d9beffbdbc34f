import { useCallback, useEffect } from 'react';
import { useCurrentRoute } from '../../context/AppNavigationContext';
import { ConfirmationContext } from '../../context/ConfirmationContext';
import { useLocale } from '../../context/LocaleContext';
import { useKeyedState } from '../../hooks/ui/useKeyedState';
import Button from '../buttons/Button';
import ScaledText from '../text/ScaledText';
import BottomSheet from './BottomSheet';

/** The sheet that useConfirmation() opens. */
function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}) {
  const { translate } = useLocale();
  const buttons = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        icon={icon}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="surface"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </>
  );
  return (
    <BottomSheet title={title} footer={buttons} onClose={() => onAnswer(false)}>
      {message ? <ScaledText color="secondaryText">{message}</ScaledText> : null}
    </BottomSheet>
  );
}

export default function ConfirmationProvider({ children }) {
  // A prompt, a link or a notification can open another route while a request is unanswered.
  const [request, setRequest] = useKeyedState(useCurrentRoute().name, null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [setRequest],
  );

  // A request that is replaced or unmounted before it is answered resolves to false.
  useEffect(() => () => request?.resolve(false), [request]);

  function handleAnswer(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationSheet {...request.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
