// Replaces the native side of the Expo libraries, so that their installed JavaScript runs in the
// adapter tests. Import it before any adapter; tests read the fakes from globalThis.expo.modules.
import { NativeModules } from 'react-native';
import { buildAudioModules } from './audioModules';
import { buildCalendarModules } from './calendarModules';
import { buildCallExpoModules, buildCallModules } from './callModules';
import { buildPhotoModules } from './photoModules';
import { buildRecognitionModules, resetRecognizerState } from './recognitionModules';
import { buildSystemModules } from './systemModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  reloadAppAsync: jest.fn(async () => {}),
}));
// The native zone differs from that of Date, which is UTC, as on Hermes after a zone change.
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'America/Toronto' }],
}));

function installNativeModule([name, members]) {
  const emitter = new globalThis.expo.EventEmitter();
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener: emitter.addListener.bind(emitter),
    removeAllListeners: emitter.removeAllListeners.bind(emitter),
    listenerCount: emitter.listenerCount.bind(emitter),
    emit: emitter.emit.bind(emitter),
    ...members,
  };
}

Object.entries({
  ...buildAudioModules(),
  ...buildCalendarModules(),
  ...buildCallExpoModules(),
  ...buildPhotoModules(),
  ...buildRecognitionModules(),
  ...buildSystemModules(),
}).forEach(installNativeModule);

['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'].forEach(
  (name) => {
    NativeModules[name] = {};
  },
);

Object.assign(NativeModules, buildCallModules());

beforeEach(() => {
  jest.clearAllMocks();
  resetRecognizerState();
  jest
    .requireMock('expo-localization')
    .getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'CA' }]);
});
