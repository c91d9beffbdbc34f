import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useDeviceSettings } from '../settings/useDeviceSettings';

// Used when the device reports no region, or a numeric one such as 419. The owner can change it.
const FALLBACK_COUNTRY = 'US';

/** Returns updateProfile(fields), which enrols or updates the user with the device's location. */
export function useProfile() {
  const { localization } = useServices();
  const { saveProfile } = useSession();
  const { updateSettings } = useDeviceSettings();

  async function updateProfile(fields) {
    const { timeZone, region } = localization.getLocaleInfo();
    const country = region?.length === 2 ? region : FALLBACK_COUNTRY;
    await saveProfile({ ...fields, timeZone, country });
    // The device's language setting would otherwise override the one that was just saved.
    updateSettings({ language: null });
  }

  return { updateProfile };
}
