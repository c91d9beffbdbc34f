import { Platform } from 'react-native';
import ScreenPinning from '../../../modules/screen-pinning';

const POLL_INTERVAL_MS = 2000;

export const pinning = {
  /** @returns {Promise<{mechanism: 'screenPinning'|'guidedAccess', isPinned: boolean}>} */
  getState: async () => ({
    mechanism: Platform.select({ android: 'screenPinning', ios: 'guidedAccess' }),
    isPinned: await ScreenPinning.isPinned(),
  }),

  /**
   * Shows Android's pinning confirmation and resolves before the user answers it. Does nothing on
   * iOS, where only a person can start Guided Access.
   */
  async startPinning() {
    if (Platform.OS === 'android') {
      await ScreenPinning.startPinning();
    }
  },

  async stopPinning() {
    if (Platform.OS === 'android') {
      await ScreenPinning.stopPinning();
    }
  },

  /**
   * Calls `listener(state)` at the first poll and on each change. It polls because Android sends
   * pinning events only to a device administrator.
   */
  subscribe(listener) {
    let wasPinned = null;
    const intervalId = setInterval(async () => {
      const state = await pinning.getState();
      if (state.isPinned !== wasPinned) {
        wasPinned = state.isPinned;
        listener(state);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
