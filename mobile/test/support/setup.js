// TZDate must load before the fake Date is installed, which cannot be subclassed.
import '@date-fns/tz';
import { AppState, Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// For renderApp. It is registered here, so that it precedes every import of the session shell.
jest.mock('../../src/navigation/ScreenStack', () => require('./ProbedScreenStack'));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('expo-video', () => require('./expoVideoMock'));

// StatusBar keeps a setImmediate handle between tests. Clearing a fake handle with the real
// clearImmediate corrupts Node's immediate queue, and the process hangs.
jest.mock('expo-status-bar', () => ({ StatusBar: () => null }));

// Jest performs no layout, so FlashList gets fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});
