import { Dimensions } from 'react-native';

const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Call before rendering. setup.js restores the phone's window for each test. */
export function setTabletWindow() {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
}
