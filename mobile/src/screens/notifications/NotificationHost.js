import { useEffect } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useNotificationPresenter } from '../../hooks/notifications/useNotificationPresenter';
import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { logWarning } from '../../utils/logWarning';

function FamilyNotifications() {
  useNotificationPresenter();
  useNotificationTaps();
  return null;
}

/** Names the channel on every device, and presents the server's notifications on family phones. */
export default function NotificationHost() {
  const { notifications } = useServices();
  const { isSenior } = useSession();
  const channelName = useLocale().translate('notifications.channelName');

  useEffect(() => {
    notifications
      .configureChannel(channelName)
      .catch((error) => logWarning('configureChannel failed', error));
  }, [notifications, channelName]);

  return !isSenior && <FamilyNotifications />;
}
