import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';
import { logWarning } from '../../utils/logWarning';
import { coalesceCalls } from '../../utils/taskScheduling';

// 0 turns the backlight off on some Android devices.
export const DIM_LEVEL = 0.01;
const DEFAULT_LEVEL = 0.5;
const PREVIOUS_LEVEL_KEY = 'backlightLevel';

// Android overrides only this app's window, so the override ends with the app.
const ANDROID_CONTROLS = {
  dim: () => setBrightnessAsync(DIM_LEVEL),
  restore: restoreSystemBrightnessAsync,
};

/**
 * iOS has one level for the whole device, which outlives the app, and restoreSystemBrightnessAsync
 * does nothing there. The previous level is stored before dimming, for the launch after a crash.
 */
function createIosControls(storage) {
  return {
    async dim() {
      if ((await storage.getItem(PREVIOUS_LEVEL_KEY)) === null) {
        await storage.setItem(PREVIOUS_LEVEL_KEY, String(await getBrightnessAsync()));
      }
      await setBrightnessAsync(DIM_LEVEL);
    },

    async restore() {
      const storedLevel = await storage.getItem(PREVIOUS_LEVEL_KEY);
      if (storedLevel === null) return;
      const previousLevel = Number(storedLevel) || DEFAULT_LEVEL;
      // The user may have raised the level since dim().
      await setBrightnessAsync(Math.max(previousLevel, await getBrightnessAsync()));
      // iOS can ignore the call from an inactive app, so the key stays until the app is active.
      if (AppState.currentState === 'active') await storage.removeItem(PREVIOUS_LEVEL_KEY);
    },
  };
}

/** The backlight is dim only while setDimmed(true) holds and the app is active. It never rejects. */
export function createBacklight(storage) {
  const { dim, restore } = Platform.OS === 'ios' ? createIosControls(storage) : ANDROID_CONTROLS;
  let isDimRequested = false;

  const applyLevel = coalesceCalls(() =>
    (isDimRequested && AppState.currentState === 'active' ? dim() : restore()).catch((error) =>
      logWarning('Setting the backlight failed', error),
    ),
  );

  AppState.addEventListener('change', applyLevel);
  // Restores a level that a crash or a JavaScript reload left at DIM_LEVEL.
  applyLevel();

  return {
    setDimmed(isDimmed) {
      isDimRequested = isDimmed;
      return applyLevel();
    },
  };
}
