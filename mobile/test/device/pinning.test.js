import './native';
import { Platform } from 'react-native';
import { pinning } from '../../src/device/system/pinning';

const { ScreenPinning } = globalThis.expo.modules;

test('reports the state with the mechanism of the platform', async () => {
  ScreenPinning.isPinned.mockResolvedValueOnce(true);
  expect(await pinning.getState()).toEqual({
    mechanism: Platform.OS === 'ios' ? 'guidedAccess' : 'screenPinning',
    isPinned: true,
  });
});

test.each(['startPinning', 'stopPinning'])(
  '%s reaches native code only on Android',
  async (methodName) => {
    await pinning[methodName]();
    expect(ScreenPinning[methodName]).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  },
);

test('a subscriber receives each change once', async () => {
  const listener = jest.fn();
  ScreenPinning.isPinned.mockResolvedValueOnce(true).mockResolvedValueOnce(true);
  const unsubscribe = pinning.subscribe(listener);
  await jest.advanceTimersByTimeAsync(10_000);
  unsubscribe();
  expect(listener.mock.calls.map(([state]) => state.isPinned)).toEqual([true, false]);
});

test('unsubscribing stops the polling', () => {
  const unsubscribe = pinning.subscribe(jest.fn());
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
