import { useEffect } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useHasQueuedUploads } from '../../hooks/media/useHasQueuedUploads';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useIsForeground } from '../../hooks/ui/useIsForeground';
import { useKeepAwake } from '../../hooks/ui/useKeepAwake';
import { logWarning } from '../../utils/logWarning';

const NOTIFICATION_ID = 'queued-uploads';

function logFailure(error) {
  logWarning(`Updating notification ${NOTIFICATION_ID} failed`, error);
}

/**
 * A suspended app finishes only the transfers that have started. This keeps the screen on while
 * files are sent, and shows a notification for as long as some wait in the background.
 */
export default function UploadGuard() {
  const { notifications } = useServices();
  const { translate } = useLocale();
  const { isOnline } = useSyncStatus();
  const hasQueuedUploads = useHasQueuedUploads();
  const isForeground = useIsForeground();
  const isInterrupted = hasQueuedUploads && !isForeground;
  useKeepAwake('upload', hasQueuedUploads && isOnline);

  useEffect(() => {
    if (!isInterrupted) {
      // Also at launch, because the system can end the app while the notification shows.
      notifications.dismissNotification(NOTIFICATION_ID).catch(logFailure);
      return;
    }
    const title = translate('stories.status.interruptedTitle');
    const body = translate('stories.status.interruptedMessage');
    notifications.presentNotification({ id: NOTIFICATION_ID, title, body }).catch(logFailure);
  }, [notifications, isInterrupted, translate]);

  return null;
}
