import { useLocale } from '../../../context/LocaleContext';
import { usePin } from '../../../context/settings/PinContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import PinCreation from './PinCreation';

export default function PinChangeScreen({ navigation }) {
  const { translate } = useLocale();
  const { hasPin } = usePin();
  const showSnackbar = useSnackbar();

  function closeScreen() {
    // A first PIN needs no message, because the previous screen's row changes.
    if (hasPin) showSnackbar({ message: translate('settings.pin.changed') });
    navigation.goBack();
  }

  return <PinCreation onSaved={closeScreen} />;
}
