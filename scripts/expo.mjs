/** Keeps the Expo CLI from contacting Expo's servers or advertising itself on the network. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
