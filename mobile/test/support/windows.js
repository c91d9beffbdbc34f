import { Dimensions } from 'react-native';

const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const SMALL_WINDOW = { width: 320, height: 640, scale: 2, fontScale: 1 };
const LANDSCAPE_WINDOW = { width: 844, height: 390, scale: 3, fontScale: 1 };

/** Call before rendering. setup.js restores the phone's window for each test. */
export function setTabletWindow() {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
}

/** Like setTabletWindow, for a phone in landscape. */
export function setLandscapeWindow() {
  Dimensions.set({ window: LANDSCAPE_WINDOW, screen: LANDSCAPE_WINDOW });
}

/** Like setTabletWindow, for the narrowest phone. */
export function setSmallWindow() {
  Dimensions.set({ window: SMALL_WINDOW, screen: SMALL_WINDOW });
}
