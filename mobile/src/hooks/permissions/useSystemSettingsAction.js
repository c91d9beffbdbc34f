import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';

/** Returns the Button props that open the app's page in the system's settings. */
export function useSystemSettingsAction() {
  const { translate } = useLocale();
  const { permissions } = useServices();
  return {
    label: translate('common.openSystemSettings'),
    onPress: () => permissions.openSystemSettings(),
  };
}
