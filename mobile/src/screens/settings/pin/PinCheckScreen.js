import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import PinUnlock from './PinUnlock';

/** Asks for the PIN on behalf of checkPin(). Closing it in any other way is a refusal. */
export default function PinCheckScreen({ navigation }) {
  const { translate } = useLocale();
  const { isLocked, passPinCheck } = usePin();
  // A PIN reset unlocks while its own screen is above this one.
  const hasPassed = useIsFocused() && !isLocked;

  useEffect(() => {
    if (!hasPassed) return;
    passPinCheck();
    navigation.goBack();
  }, [hasPassed, navigation, passPinCheck]);

  return (
    <PinUnlock
      lockoutTitle={translate('settings.pin.title')}
      hint={translate('settings.pin.checkHint')}
    />
  );
}
