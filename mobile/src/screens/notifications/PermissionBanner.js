import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';

/** Offers the notification permission for as long as it is missing. */
export default function PermissionBanner() {
  const { translate } = useLocale();
  const settingsAction = useSystemSettingsAction();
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
      action={settingsAction}
    />
  );
}
