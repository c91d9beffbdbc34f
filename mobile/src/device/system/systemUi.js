import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Share } from 'react-native';

/** The screen stays on while at least one tag is active. */
export const keepAwake = { activateKeepAwake: activateKeepAwakeAsync, deactivateKeepAwake };

export const sharing = {
  /** Opens the share sheet. A link goes inside `text`, because Android ignores a separate URL. */
  shareText: (text) => Share.share({ message: text }),
  /** Rejects when no app can open `url`. */
  openUrl: openURL,
};

/** Keeps the native splash screen visible until the synchronous `hideSplashScreen` is called. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hideSplashScreen: SplashScreen.hide };
}
