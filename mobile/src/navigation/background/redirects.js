import { useEffect } from 'react';
import { useAppNavigation, useCurrentRoute } from '../../context/AppNavigationContext';
import { useSession } from '../../context/SessionContext';
import { useReceivedInvites } from '../../hooks/plans/useReceivedInvites';
import { useIncomingShare } from '../../hooks/send/useIncomingShare';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';

/** Covers the senior's Home with the checklist until the setup is complete. */
export function SetupRedirect() {
  const { isSenior } = useSession();
  const { isSetupComplete } = useDeviceSettings().settings;
  const { openRoute } = useAppNavigation();
  const { name } = useCurrentRoute();
  const needsSetup = isSenior && !isSetupComplete && name === 'Home';

  useEffect(() => {
    if (needsSetup) openRoute('Setup');
  }, [needsSetup, openRoute]);

  return null;
}

/** Opens a new invite once, without its link. It waits for Home, so that it interrupts no task. */
export function InviteRedirect() {
  const { openRoute } = useAppNavigation();
  const isOnHome = useCurrentRoute().name === 'Home';
  const { isSenior } = useSession();
  const inviteId = useReceivedInvites().unseenInvite?.id;

  useEffect(() => {
    if (inviteId && isOnHome && !isSenior) openRoute('ReceivedInvite', { inviteId });
  }, [inviteId, isOnHome, isSenior, openRoute]);

  return null;
}

/** Opens the Send screen with what another app shared. */
export function ShareRedirect() {
  const { openRoute } = useAppNavigation();
  useIncomingShare((sharedContent) => openRoute('Send', { sharedContent }));
  return null;
}
