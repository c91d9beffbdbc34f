import { useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { selectSettings, settingsUpdated } from '../../store/settingsSlice';

// Used when the device reports no country. The owner can change it.
const FALLBACK_COUNTRY = 'US';

/** Returns updateProfile(fields), which enrols or updates the user with the device's location. */
export function useProfile() {
  const { localization } = useServices();
  const { saveProfile } = useSession();
  const store = useStore();
  const getLanguageSetting = () => selectSettings(store.getState()).language;

  async function updateProfile(fields) {
    const { timeZone, region } = localization.getLocaleInfo();
    const languageSetting = getLanguageSetting();
    await saveProfile({ ...fields, timeZone, country: region ?? FALLBACK_COUNTRY });
    // The setting overrides the profile's language, so it is kept only if it changed in the meantime.
    if (getLanguageSetting() === languageSetting)
      store.dispatch(settingsUpdated({ language: null }));
  }

  return { updateProfile };
}
