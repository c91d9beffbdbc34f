import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

export default function PermissionBanner() {
  const { translate } = useLocale();
  const { permissions } = useServices();
  const { status, acceptOffer } = useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon="notifications"
        message={translate('notifications.permission.purpose')}
        action={{ label: translate('notifications.permission.accept'), onPress: acceptOffer }}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Banner
      icon="notifications-off"
      message={translate('notifications.permission.denied')}
      action={{
        label: translate('common.openSystemSettings'),
        onPress: () => permissions.openSystemSettings(),
      }}
    />
  );
}
