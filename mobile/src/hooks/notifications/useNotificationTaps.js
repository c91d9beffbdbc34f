import { useEffect, useEffectEvent } from 'react';
import { useHasActivity } from '../../context/ActivityContext';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useServices } from '../../context/ServicesContext';

/** Opens the destination of a tapped local notification, unless a call occupies the screen. */
export function useNotificationTaps() {
  const { notifications } = useServices();
  const { openRoute } = useAppNavigation();
  const isInCall = useHasActivity('call');

  const handleTap = useEffectEvent(({ routeName, params }) => {
    if (routeName && !isInCall) openRoute(routeName, params);
  });

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);
}
