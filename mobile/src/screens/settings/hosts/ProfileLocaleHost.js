import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../../context/SessionContext';
import { useProfile } from '../../../hooks/account/useProfile';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { logWarning } from '../../../utils/logWarning';

/**
 * Moves a family member's language setting to the profile once online, because notifications and
 * e-mails use the profile's language. It also saves a profile that has no time zone yet. The
 * senior's profile follows the device's reports.
 */
export default function ProfileLocaleHost() {
  const { user, isSenior } = useSession();
  const { language } = useDeviceSettings().settings;
  const { isOnline } = useSyncStatus();
  const { updateProfile } = useProfile();
  const unsavedLanguage = language === user.language ? null : language;
  const needsSaving = !isSenior && (unsavedLanguage !== null || user.timeZone === null);

  const saveLocale = useEffectEvent(() =>
    updateProfile({
      displayName: user.displayName,
      role: user.role,
      language: language ?? user.language,
    }).catch((error) => logWarning('Saving the locale to the profile failed', error)),
  );

  useEffect(() => {
    if (needsSaving && isOnline) saveLocale();
  }, [needsSaving, unsavedLanguage, isOnline]);

  return null;
}
