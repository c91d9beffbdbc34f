import './native';
import { AppState, Platform } from 'react-native';
import { homeApp } from '../../src/device/system/homeApp';

const { HomeApp, ScreenPinning } = globalThis.expo.modules;

if (Platform.OS === 'ios') {
  test('iOS has no home app', async () => {
    expect(await homeApp.getState()).toEqual({ isHomeApp: null });
  });

  test('releasing the role does nothing on iOS', async () => {
    await expect(homeApp.releaseHomeRole()).resolves.toBeUndefined();
  });
} else {
  test.each([
    ['requestHomeRole', 'openHomeSettings'],
    ['openSystemSettings', 'openSystemSettings'],
  ])('%s first ends screen pinning, which blocks other apps', async (name, nativeName) => {
    await homeApp[name]();

    const [unpinOrder] = ScreenPinning.stopPinning.mock.invocationCallOrder;
    expect(unpinOrder).toBeLessThan(HomeApp[nativeName].mock.invocationCallOrder[0]);
  });

  test('a listener gets the choice on the return from the system’s settings', async () => {
    const state = new Promise((resolve) => homeApp.subscribe(resolve));
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    HomeApp.isHomeApp.mockResolvedValueOnce(true);

    handleAppState('active');

    expect(await state).toEqual({ isHomeApp: true });
  });

  test('a listener is called when the role is released', async () => {
    const listener = jest.fn();
    homeApp.subscribe(listener);

    await homeApp.releaseHomeRole();

    expect(listener).toHaveBeenCalledWith({ isHomeApp: false });
  });
}
