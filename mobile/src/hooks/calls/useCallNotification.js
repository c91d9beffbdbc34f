import { useEffect } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { logWarning } from '../../utils/logWarning';
import { useGroup } from '../account/useGroup';
import { useIsForeground } from '../ui/useIsForeground';

const NOTIFICATION_ID = 'incoming-call';

/**
 * Shows a notification while a call rings in the background, and removes it at every other time.
 * That includes the launch, since the system can end the app during a ring.
 */
export function useCallNotification({ phase, call }) {
  const { notifications } = useServices();
  const { translate } = useLocale();
  const { findMember } = useGroup();
  const isShown = !useIsForeground() && phase === 'incoming';
  const name =
    isShown && (findMember(call.callerId)?.displayName ?? translate('calls.unknownMember'));
  const title = name && translate('calls.incoming.title', { name });
  const body = translate('calls.incoming.notificationBody');

  useEffect(() => {
    const logFailure = (error) => logWarning('Updating the call notification failed', error);
    const dismissNotification = () => {
      notifications.dismissNotification(NOTIFICATION_ID).catch(logFailure);
    };
    if (!title) return dismissNotification();
    notifications.presentNotification({ id: NOTIFICATION_ID, title, body }).catch(logFailure);
    return dismissNotification;
  }, [notifications, title, body]);
}
