import { AppState } from 'react-native';
import HomeApp from '../../../modules/home-app';
import { pinning } from './pinning';

const listeners = new Set();

/** Whether Android opens Veranda after a restart and for the Home button. */
export const homeApp = {
  /** @returns {Promise<{isHomeApp: boolean|null}>} null on iOS, which has no such role. */
  getState: async () => ({ isHomeApp: HomeApp ? await HomeApp.isHomeApp() : null }),

  /** Opens Android's list of home apps, and resolves before the user chooses. */
  async requestHomeRole() {
    // A pinned app cannot open another. Pinned mode pins again when the app returns.
    await pinning.stopPinning();
    await HomeApp.openHomeSettings();
  },

  async releaseHomeRole() {
    await HomeApp?.disableHomeActivity();
    const state = await homeApp.getState();
    listeners.forEach((listener) => listener(state));
  },

  async openSystemSettings() {
    await pinning.stopPinning();
    await HomeApp.openSystemSettings();
  },

  /** Android sends no event for this role, so it is read again on each return to the app. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active') listener(await homeApp.getState());
    });
    listeners.add(listener);
    return () => {
      subscription.remove();
      listeners.delete(listener);
    };
  },
};
