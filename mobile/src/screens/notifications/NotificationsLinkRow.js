import { LinkRow } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';

/** The Family tab's row, with the number of unseen notifications. */
export default function NotificationsLinkRow(rowProps) {
  const { translate } = useLocale();
  const { notifications, hasNextPage } = useNotifications();
  const { isUnseen } = useSeenNotifications();
  const count = notifications.filter(isUnseen).length;
  const isLowerBound = hasNextPage && count === notifications.length;
  const countKey = isLowerBound ? 'notifications.minNewCount' : 'notifications.newCount';

  return <LinkRow {...rowProps} value={count > 0 ? translate(countKey, { count }) : null} />;
}
