import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildNotificationsQuery } from '../../api/notifications';
import { useApiClient, useSession } from '../../context/SessionContext';
import { hasKnownKind } from '../../utils/notifications/notificationKinds';
import { getLoadState } from '../sync/useAccountQuery';

/** Returns the user's latest notifications, newest first. */
export function useNotifications() {
  const query = useInfiniteQuery({
    ...buildNotificationsQuery(useApiClient()),
    enabled: useSession().status === 'signedIn',
  });
  const { data, hasNextPage } = query;
  const notifications = useMemo(
    () => data?.pages.flatMap((page) => page.items).filter(hasKnownKind) ?? [],
    [data],
  );

  return { notifications, hasNextPage, ...getLoadState(query) };
}
