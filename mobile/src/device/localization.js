import { getCalendars, getLocales } from 'expo-localization';
import { resolveTimeZone } from '../utils/timeZones';

// Regions that have both a voice and a recognizer on iOS and Android. The first is the default.
const VOICE_REGIONS = { en: ['US', 'AU', 'GB', 'IE', 'IN', 'ZA'], fr: ['FR', 'CA'] };

/** Returns the BCP 47 tag of `language` as it is spoken in the device's region. */
export function getVoiceLocale(language) {
  const regions = VOICE_REGIONS[language];
  const [{ regionCode }] = getLocales();
  return `${language}-${regions.includes(regionCode) ? regionCode : regions[0]}`;
}

/** Returns the zone that native code uses. Hermes caches the zone of Date's local methods. */
export function getDeviceTimeZone() {
  return resolveTimeZone(getCalendars()[0].timeZone ?? 'UTC');
}

export const localization = {
  /**
   * Synchronous. `language` is the first of the device's languages that the app supports.
   * @returns {{language: 'en'|'fr', region: string|null, timeZone: string}}
   */
  getLocaleInfo() {
    const locales = getLocales();
    const [{ regionCode }] = locales;
    return {
      language:
        locales.find((locale) => locale.languageCode in VOICE_REGIONS)?.languageCode ?? 'en',
      // A numeric region such as 419 (Latin America) is not a country code.
      region: /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
      timeZone: getDeviceTimeZone(),
    };
  },
};
