const english = require('./locales/en.json');

module.exports = ({ config }) => {
  // A store build embeds the address, and both platforms block cleartext HTTP in it.
  const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.EAS_BUILD_PROFILE === 'production' && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${serverUrl}"`);
  }

  // The English permission texts are also the defaults for every other language.
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...english.ios } },
  };
};
