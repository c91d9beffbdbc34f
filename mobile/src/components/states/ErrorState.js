import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import EmptyState from './EmptyState';

/** The cause of error in the user's words, with Retry. The senior is shown no cause. */
export default function ErrorState({ error, title, onRetry }) {
  const { translate, describeError } = useLocale();
  const { isSenior } = useSession();
  const message = isSenior ? translate('common.tryLater') : describeError(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={error.code === 'network_error' ? 'cloud-offline' : 'alert-circle'}
      tone={isSenior ? 'accent' : 'danger'}
      title={title ?? translate('common.loadFailed')}
      message={message}
      action={{ icon: 'refresh', label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
