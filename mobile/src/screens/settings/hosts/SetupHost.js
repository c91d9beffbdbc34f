import { useEffect } from 'react';
import { useAppNavigation, useCurrentRoute } from '../../../context/AppNavigationContext';
import { useSession } from '../../../context/SessionContext';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';

/** Covers the senior's Home with the checklist until the setup is complete. */
export default function SetupHost() {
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
