import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import EmptyState from './EmptyState';

/** An EmptyState that explains a denied permission and opens the system's settings. */
export default function PermissionDeniedState(stateProps) {
  const { translate } = useLocale();
  const { permissions } = useServices();
  return (
    <EmptyState
      icon="lock-closed"
      tone="warning"
      action={{
        icon: 'settings',
        label: translate('common.openSystemSettings'),
        onPress: () => permissions.openSystemSettings(),
      }}
      {...stateProps}
    />
  );
}
