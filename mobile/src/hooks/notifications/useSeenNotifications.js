import { useCallback } from 'react';
import { usePersistedState } from '../sync/usePersistedState';

/** markSeen(notifications) marks them, and all older ones, as seen on this device. */
export function useSeenNotifications() {
  const [seenUntilMs, setSeenUntilMs] = usePersistedState('notificationsSeenUntilMs', 0);

  const markSeen = useCallback(
    (notifications) => {
      const creationTimesMs = notifications.map(({ createdAt }) => Date.parse(createdAt));
      setSeenUntilMs((currentMs) => Math.max(currentMs, ...creationTimesMs));
    },
    [setSeenUntilMs],
  );

  return { isUnseen: ({ createdAt }) => Date.parse(createdAt) > seenUntilMs, markSeen };
}
