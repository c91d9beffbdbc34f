import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../../context/SessionContext';
import { useProfile } from '../../../hooks/account/useProfile';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { logWarning } from '../../../utils/logWarning';

/**
 * Moves a family member's language setting to the profile once online, because notifications and
 * e-mails use the profile's language. The senior's profile follows the device's reports.
 */
export default function ProfileLanguageHost() {
  const { user, isSenior } = useSession();
  const { language } = useDeviceSettings().settings;
  const { isOnline } = useSyncStatus();
  const { updateProfile } = useProfile();
  const unsavedLanguage = isSenior || language === user.language ? null : language;

  const saveLanguage = useEffectEvent(() =>
    updateProfile({ displayName: user.displayName, role: user.role, language }).catch((error) =>
      logWarning('Saving the language to the profile failed', error),
    ),
  );

  useEffect(() => {
    if (unsavedLanguage && isOnline) saveLanguage();
  }, [unsavedLanguage, isOnline]);

  return null;
}
