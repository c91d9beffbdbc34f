import { AppState, Platform } from 'react-native';

const NOTIFICATION_DELIVERY_DELAY_MS = 100;

function buildNotificationsEmitter() {
  const state = { lastResponse: null };
  return {
    state,
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
  };
}

/** iOS sets the device's level, and not from the background. Android sets the window's. */
function buildBrightness() {
  const display = { systemLevel: 0.5, windowLevel: null };
  return {
    display,
    getBrightnessAsync: async () => display.windowLevel ?? display.systemLevel,
    async setBrightnessAsync(level) {
      if (Platform.OS === 'android') display.windowLevel = level;
      else if (AppState.currentState !== 'background') display.systemLevel = level;
    },
    ...(Platform.OS === 'android' && {
      async restoreSystemBrightnessAsync() {
        display.windowLevel = null;
      },
    }),
  };
}

export function buildSystemModules() {
  const deliveredIds = new Set();
  return {
    ExpoBattery: {
      getBatteryLevelAsync: jest.fn(async () => 0.5),
      getBatteryStateAsync: jest.fn(async () => 1),
    },
    ExpoBrightness: buildBrightness(),
    ExpoLinking: { getLinkingURL: () => null },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
    },
    ExpoNotificationPresenter: {
      deliveredIds,
      dismissNotificationAsync: async (identifier) => deliveredIds.delete(identifier),
      dismissAllNotificationsAsync: async () => deliveredIds.clear(),
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: jest.fn(async (identifier, _content, trigger) => {
        // The promise resolves before the delivery: Android posts from a later broadcast's coroutine.
        if (trigger?.timestamp) return;
        setTimeout(() => deliveredIds.add(identifier), NOTIFICATION_DELIVERY_DELAY_MS);
      }),
      cancelAllScheduledNotificationsAsync: jest.fn(),
    },
    ExpoNotificationsEmitter: buildNotificationsEmitter(),
    ExpoNotificationsHandlerModule: { handleNotificationAsync: jest.fn() },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: jest.fn(async () => null),
      setValueWithKeyAsync: jest.fn(),
      deleteValueWithKeyAsync: jest.fn(),
    },
    ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
    ...(Platform.OS === 'ios' && {
      BackupExclusion: { excludeDirectory: jest.fn(async () => {}) },
    }),
    ...(Platform.OS === 'android' && {
      HomeApp: {
        isHomeApp: jest.fn(async () => false),
        openHomeSettings: jest.fn(async () => {}),
        disableHomeActivity: jest.fn(async () => {}),
        openSystemSettings: jest.fn(async () => {}),
      },
      OngoingCall: { startService: jest.fn(async () => {}) },
    }),
    ScreenPinning: {
      isPinned: jest.fn(async () => false),
      startPinning: jest.fn(),
      stopPinning: jest.fn(),
    },
  };
}
