import { useState } from 'react';
import { ScreenFrame } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import PinInput from './PinInput';

/** Asks for a new PIN twice, saves it and calls onSaved. */
export default function PinCreation({ onSaved }) {
  const { translate, describeError } = useLocale();
  const { savePin } = usePin();
  const [firstPin, setFirstPin] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const step = firstPin === null ? 'choose' : 'confirm';
  const title = translate(`settings.pin.${step}Title`);
  useAnnouncement(title);

  function acceptFirstPin(pin) {
    setErrorMessage(null);
    setFirstPin(pin);
  }

  function restartWithError(message) {
    setErrorMessage(message);
    setFirstPin(null);
  }

  async function confirmPin(pin) {
    if (pin === firstPin) {
      await savePin(pin).then(onSaved, (error) => restartWithError(describeError(error)));
    } else {
      restartWithError(translate('settings.pin.mismatch'));
    }
  }

  return (
    <ScreenFrame title={title} maxWidth={Infinity}>
      <PinInput
        hint={translate(`settings.pin.${step}Hint`)}
        error={errorMessage}
        onComplete={firstPin === null ? acceptFirstPin : confirmPin}
      />
    </ScreenFrame>
  );
}
