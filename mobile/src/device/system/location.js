import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

export const location = {
  /**
   * Resolves with the approximate `{latitude, longitude}`. Rejects without the `location`
   * permission, and when location services are off.
   */
  async getCoordinates() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
