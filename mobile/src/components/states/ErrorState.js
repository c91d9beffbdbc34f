import { useLocale } from '../../context/LocaleContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import EmptyState from './EmptyState';

/** The cause of error in the user's words, with Retry. */
export default function ErrorState({ error, title, onRetry }) {
  const { translate, describeError } = useLocale();
  const message = describeError(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={error.code === 'network_error' ? 'cloud-offline' : 'alert-circle'}
      tone="danger"
      title={title ?? translate('common.loadFailed')}
      message={message}
      action={{ icon: 'refresh', label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
