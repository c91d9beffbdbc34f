import { useEffect, useEffectEvent } from 'react';
import { useHasActivity } from '../../context/ActivityContext';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPresenter } from '../../hooks/notifications/useNotificationPresenter';
import { useBackgroundNotifications } from '../../hooks/prompts/useBackgroundNotifications';
import { logWarning } from '../../utils/logWarning';

/** Opens the destination of a tapped local notification, unless a call occupies the screen. */
function useNotificationTaps() {
  const { notifications } = useServices();
  const { openRoute } = useAppNavigation();
  const isInCall = useHasActivity('call');

  const handleTap = useEffectEvent(({ routeName, params }) => {
    if (routeName && !isInCall) openRoute(routeName, params);
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}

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
