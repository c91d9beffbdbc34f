import { useEffect } from 'react';
import { useAppNavigation, useCurrentRoute } from '../../../context/AppNavigationContext';
import { useSession } from '../../../context/SessionContext';
import { useReceivedInvites } from '../../../hooks/plans/useReceivedInvites';

/** Opens a new invite once, without its link. It waits for Home, so that it interrupts no task. */
export default function ReceivedInviteHost() {
  const { openRoute } = useAppNavigation();
  const isOnHome = useCurrentRoute().name === 'Home';
  const { isSenior } = useSession();
  const inviteId = useReceivedInvites().unseenInvite?.id;

  useEffect(() => {
    if (inviteId && isOnHome && !isSenior) openRoute('ReceivedInvite', { inviteId });
  }, [inviteId, isOnHome, isSenior, openRoute]);

  return null;
}
