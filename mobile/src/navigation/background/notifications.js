import { useEffect } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPresenter } from '../../hooks/notifications/useNotificationPresenter';
import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { useBackgroundNotifications } from '../../hooks/prompts/useBackgroundNotifications';
import { logWarning } from '../../utils/logWarning';

/** Names the notification channel in the user's language. */
export function NotificationChannel() {
  const { notifications } = useServices();
  const channelName = useLocale().translate('notifications.channelName');

  useEffect(() => {
    notifications
      .configureChannel(channelName)
      .catch((error) => logWarning('configureChannel failed', error));
  }, [notifications, channelName]);

  return null;
}

export function FamilyNotifications() {
  useNotificationPresenter();
  useNotificationTaps();
  return null;
}

export function SeniorNotifications() {
  useBackgroundNotifications();
  return null;
}
