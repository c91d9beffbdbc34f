import { createContext, useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAccessStatus } from '../store/sessionSlice';
import { selectSettings } from '../store/settingsSlice';
import { LayoutProvider } from './LayoutContext';
import { LocaleProvider } from './LocaleContext';
import { PaletteProvider } from './PaletteContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const GuestLanguageContext = createContext(null);

/** Applies the language, theme and font scale from the device settings and the session. */
export function PreferencesProvider({ children }) {
  const settings = useSelector(selectSettings);
  const { user } = useSession();
  const status = useSelector(selectAccessStatus);
  const systemLanguage = useServices().localization.getLocaleInfo().language;
  const [guestLanguage, setGuestLanguage] = useState(null);
  const language =
    status === 'signedIn'
      ? (settings.language ?? user.language)
      : (guestLanguage ?? settings.language ?? systemLanguage);

  return (
    <GuestLanguageContext value={setGuestLanguage}>
      <LocaleProvider language={language}>
        <PaletteProvider theme={settings.theme}>
          <LayoutProvider fontScale={settings.fontScale}>{children}</LayoutProvider>
        </PaletteProvider>
      </LocaleProvider>
    </GuestLanguageContext>
  );
}

/**
 * Returns the setter of the language used until enrolment. It is not stored, so a relative who
 * pairs a device in English does not override the senior's language.
 */
export function useSetGuestLanguage() {
  return useContext(GuestLanguageContext);
}
