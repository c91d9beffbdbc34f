import { useEffect, useEffectEvent } from 'react';
import { NOTIFICATION_PAGE_SIZE } from '../../api/notifications';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { logWarning } from '../../utils/logWarning';
import { getDestination, hasKnownKind } from '../../utils/notifications/notificationKinds';
import { usePersistedState } from '../sync/usePersistedState';
import { useSocketEvent } from '../sync/useSocket';
import { useNotifications } from './useNotifications';

const MAX_SEPARATE_COUNT = 3;
const MAX_HANDLED_ID_COUNT = NOTIFICATION_PAGE_SIZE * 3;

function buildContents(notifications, translate) {
  if (notifications.length > MAX_SEPARATE_COUNT) {
    return [{ ...translate('notifications.summary'), data: { routeName: 'History' } }];
  }
  return notifications.map((notification) => ({
    title: notification.title,
    body: notification.body,
    data: getDestination(notification),
  }));
}

/**
 * Raises a local notification once for each of the server's, whether it arrives over the socket or
 * is found in the list after the app was closed or offline.
 */
export function useNotificationPresenter() {
  const services = useServices();
  const { translate } = useLocale();
  const { notifications, isLoading, error } = useNotifications();
  const [handledIds, setHandledIds] = usePersistedState('handledNotificationIds', []);
  const [hasBaseline, setHasBaseline] = usePersistedState('hasNotificationBaseline', false);
  const isLoaded = !isLoading && !error;

  function markHandled(batch) {
    setHandledIds((ids) => [...ids, ...batch.map(({ id }) => id)].slice(-MAX_HANDLED_ID_COUNT));
  }

  function presentUnhandled(batch) {
    const unhandledBatch = batch.filter(hasKnownKind).filter(({ id }) => !handledIds.includes(id));
    if (unhandledBatch.length === 0) return;
    markHandled(unhandledBatch);
    for (const content of buildContents(unhandledBatch, translate)) {
      services.notifications
        .presentNotification(content)
        .catch((cause) => logWarning('presentNotification failed', cause));
    }
  }

  const handleFirstPage = useEffectEvent((batch) => {
    if (hasBaseline) {
      presentUnhandled(batch);
    } else {
      // What precedes this sign-in was not missed by this device.
      markHandled(batch);
      setHasBaseline(true);
    }
  });

  useSocketEvent('notification:created', (notification) => presentUnhandled([notification]));

  useEffect(() => {
    if (isLoaded) handleFirstPage(notifications.slice(0, NOTIFICATION_PAGE_SIZE).reverse());
  }, [isLoaded, notifications]);
}
